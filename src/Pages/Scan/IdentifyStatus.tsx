import type { ReactNode } from "react";

import { LIT_SECONDS } from "../../Commands/Operations/TestLamp";
import { failureOf, resultOf, type LampProgress } from "../../Commands/Run";
import { RESULT_LABELS, StatusLabel } from "../../Components/StatusLabels";
import { useEngine } from "../../Providers/EngineProvider";
import { useTicking } from "../../Providers/EngineState";
import { SECOND } from "../../Time/Clock";

interface IdentifyStatusProps {
  progress: LampProgress | undefined;
  /** What stands in its place once the lamp has gone out again. */
  children?: ReactNode;
}

/** Marks the lamp that has been lit for as long as that lasts, or says why it could not be. */
export function IdentifyStatus({ progress, children }: IdentifyStatusProps): ReactNode {
  const { clock } = useEngine();
  const now = useTicking(() => clock.monotonicMs());
  const failure = failureOf(progress);
  const litAt = resultOf(progress)?.found?.litAt;
  if (failure) return <StatusLabel {...RESULT_LABELS[failure.status]} word={failure.reason} />;
  if (litAt === undefined) return <StatusLabel {...RESULT_LABELS.sending} word="Lighting it…" />;
  if (now - litAt < LIT_SECONDS * SECOND)
    return <StatusLabel icon="lightbulb-on" tone="accent" word="Should be lit now" />;
  return children;
}

import type { ReactElement } from "react";

import { LIT_SECONDS } from "../../Commands/Operations/TestLamp";
import { failureOf, resultOf, type LampProgress, type Run } from "../../Commands/Run";
import { RESULT_LABELS, StatusLabel } from "../../Components/StatusLabels";
import { useEngine } from "../../Providers/EngineProvider";
import { useTicking } from "../../Providers/EngineState";
import { SECOND } from "../../Time/Clock";

export function identifyProgressOf(runs: Run[], hwId: string): LampProgress | undefined {
  return runs.find((run) => run.operation.type === "identify" && run.lamps.has(hwId))?.lamps.get(hwId);
}

/** Marks the lamp that Identify has lit for as long as that lasts, or says why it could not. */
export function IdentifyStatus({ progress }: { progress: LampProgress }): ReactElement | null {
  const { clock } = useEngine();
  const now = useTicking(() => clock.monotonicMs());
  const failure = failureOf(progress);
  const litAt = resultOf(progress)?.found?.litAt;
  if (failure) return <StatusLabel {...RESULT_LABELS[failure.status]} word={failure.reason} />;
  if (litAt === undefined) return <StatusLabel {...RESULT_LABELS.sending} word="Lighting it…" />;
  return now - litAt < LIT_SECONDS * SECOND ? (
    <StatusLabel icon="lightbulb-on" tone="accent" word="Should be lit now" />
  ) : null;
}

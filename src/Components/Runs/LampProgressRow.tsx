import type { ReactElement } from "react";

import { failureOf, resultOf, type LampProgress } from "../../Commands/Run";
import { useEngine } from "../../Providers/EngineProvider";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { HorizontalStack, VerticalStack } from "../Layout";
import { RESULT_LABELS, StatusLabel } from "../StatusLabels";

interface LampProgressRowProps {
  runId: number;
  progress: LampProgress;
  /** Offers Retry for this lamp alone, under this name. */
  retryName?: string;
}

/** One lamp's part of a run, the same for every action. */
export function LampProgressRow({ runId, progress, retryName }: LampProgressRowProps): ReactElement {
  const { queue } = useEngine();
  const { hwId } = progress.lamp;
  const failure = failureOf(progress);
  return (
    <HorizontalStack testID={`result-${hwId}`}>
      <VerticalStack>
        <StatusLabel
          {...RESULT_LABELS[
            resultOf(progress)?.status ?? (progress.stage === "sending" ? "sending" : "pending")
          ]}
        />
        {failure && <Hint>{failure.reason}</Hint>}
      </VerticalStack>
      {retryName !== undefined && failure && (
        <Button
          look="link"
          label="Retry"
          aria-label={`Retry ${retryName}`}
          onPress={() => queue.retry(runId, [hwId])}
        />
      )}
    </HorizontalStack>
  );
}

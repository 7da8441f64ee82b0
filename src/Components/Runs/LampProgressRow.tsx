import type { ReactElement } from "react";

import { failureOf, resultOf, type LampProgress } from "../../Commands/Run";
import { HorizontalStack } from "../Layout";
import { RESULT_LABELS, StatusLabel } from "../StatusLabels";
import { Hint } from "../ThemedText";

type LampProgressRowProps = { progress: LampProgress; isWholeRun?: boolean };

/** One lamp's part of a run, the same for every action. With `isWholeRun` it is the run's summary too. */
export function LampProgressRow({ progress, isWholeRun }: LampProgressRowProps): ReactElement {
  const result = resultOf(progress);
  const label = RESULT_LABELS[result?.status ?? (progress.stage === "sending" ? "sending" : "pending")];
  // What a check has found stands beside it as a finding.
  const reason =
    result?.status === "failed" && result.found?.isChecked ? undefined : failureOf(progress)?.reason;
  return (
    <HorizontalStack wrap testID={`result-${progress.lamp.hwId}`} style={{ rowGap: 0 }}>
      <StatusLabel
        {...label}
        {...(isWholeRun && result && { word: `1 ${label.word}`, testID: "run-summary" })}
      />
      <Hint>{reason}</Hint>
    </HorizontalStack>
  );
}

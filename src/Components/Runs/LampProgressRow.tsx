import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isMissed, type LampResult } from "../../Commands/RunView";
import { useEngine } from "../../Providers/EngineProvider";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { HorizontalStack, VerticalStack } from "../Layout";
import { StatusLabel, RESULT_LABELS } from "../StatusLabels";

interface LampProgressRowProps {
  runId: number;
  result: LampResult;
  /** Offers Retry for this lamp alone, under this name. */
  retryName?: string;
  /** What the lamp answered. */
  children?: ReactNode;
}

/** One lamp's part of a run, the same for every action. */
export function LampProgressRow({ runId, result, retryName, children }: LampProgressRowProps): ReactElement {
  const { queue } = useEngine();
  const { hwId } = result.lamp;
  return (
    <HorizontalStack testID={`result-${hwId}`}>
      <VerticalStack>
        <HorizontalStack wrap style={styles.parts}>
          <StatusLabel {...RESULT_LABELS[result.status]} />
          {children}
        </HorizontalStack>
        {"error" in result && <Hint>{result.error}</Hint>}
      </VerticalStack>
      {retryName !== undefined && isMissed(result) && (
        <Button
          look="link"
          label="Retry"
          aria-label={`Retry ${retryName}`}
          onPress={() => queue.retry(runId, hwId)}
        />
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({ parts: { columnGap: 14 } });

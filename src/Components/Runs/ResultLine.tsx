import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { isMissed, type LampResult } from "../../Commands/RunView";
import { useEngine } from "../../Providers/EngineProvider";
import { Button } from "../Buttons";
import { Hint } from "../Cards";
import { Line, Lines } from "../Layout";
import { Mark, RESULT_MARKS } from "../Marks";

interface ResultLineProps {
  runId: number;
  result: LampResult;
  /** Offers Retry for this lamp alone, under this name. */
  retryName?: string;
  /** What the lamp answered. */
  children?: ReactNode;
}

/** One lamp's part of a run, the same for every action. */
export function ResultLine({ runId, result, retryName, children }: ResultLineProps): ReactElement {
  const { queue } = useEngine();
  const { hwId } = result.lamp;
  return (
    <Line testID={`result-${hwId}`}>
      <Lines>
        <Line wrap style={styles.parts}>
          <Mark {...RESULT_MARKS[result.status]} />
          {children}
        </Line>
        {"error" in result && <Hint>{result.error}</Hint>}
      </Lines>
      {retryName !== undefined && isMissed(result) && (
        <Button
          look="link"
          label="Retry"
          aria-label={`Retry ${retryName}`}
          onPress={() => queue.retry(runId, hwId)}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({ parts: { columnGap: 14 } });

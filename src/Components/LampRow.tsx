import { type ReactNode, type ReactElement, memo } from "react";
import { View } from "react-native";

import { type LampProgress, failureOf } from "../Commands/Run";
import type { LampSummary } from "../Lamps/LampSummary";
import { useEngine } from "../Providers/EngineProvider";
import { explainStatus } from "../Wording/StatusText";
import { Findings } from "./Findings";
import { VerticalStack, HorizontalStack } from "./Layout";
import { Row } from "./Rows";
import { LampProgressRow } from "./Runs/LampProgressRow";
import { LampStatusLabel } from "./StatusLabels";
import { ThemedText, Hint } from "./ThemedText";

interface LampRowProps {
  testID?: string;
  name: string;
  /** Stands beside the name. */
  headline: ReactNode;
  /** Its part in the run that the page shows. */
  progress?: LampProgress;
  /** Stands beside that. */
  lastLabel?: ReactNode;
  onPress: () => void;
  children?: ReactNode;
}

/** A row that opens a lamp. */
export function LampRow(props: LampRowProps): ReactElement {
  const { testID, name, headline, progress, lastLabel, onPress, children } = props;
  return (
    <View testID={testID}>
      <Row onPress={onPress}>
        <VerticalStack>
          <HorizontalStack wrap spread>
            <ThemedText kind="row">{name}</ThemedText>
            {headline}
          </HorizontalStack>
          {children}
          {(progress ?? lastLabel) && (
            <HorizontalStack wrap spread>
              {lastLabel}
              {progress && <LampProgressRow progress={progress} />}
            </HorizontalStack>
          )}
        </VerticalStack>
      </Row>
    </View>
  );
}

interface LampStatusRowProps extends Pick<LampRowProps, "testID" | "name" | "progress"> {
  lamp: LampSummary;
  detail?: string;
  onOpen: (deviceId: string) => void;
}

/** A pole's faults, and then the state of its settings. A summary is new whenever its lamp's records are. */
export const LampStatusRow = memo(function LampStatusRow({
  lamp,
  detail,
  onOpen,
  ...row
}: LampStatusRowProps): ReactElement {
  const { store } = useEngine();
  const isFaulty = lamp.findings.length > 0;
  const status = <LampStatusLabel lamp={lamp} />;
  return (
    <LampRow
      {...row}
      headline={isFaulty ? <Findings lamp={lamp} /> : status}
      lastLabel={isFaulty && status}
      onPress={() => onOpen(lamp.device.id)}
    >
      <Hint>{explainStatus(store, lamp, failureOf(row.progress)?.reason)}</Hint>
      <Hint>{detail}</Hint>
    </LampRow>
  );
});

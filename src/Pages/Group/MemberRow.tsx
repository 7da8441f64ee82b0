import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LampResult } from "../../Commands/RunView";
import { Hint } from "../../Components/Cards";
import { Icon, Words } from "../../Components/Ink";
import { Card, layout, Line, Lines } from "../../Components/Layout";
import { Mark, STATUS_MARKS } from "../../Components/Marks";
import { Row } from "../../Components/Rows";
import { ResultLine } from "../../Components/Runs/ResultLine";
import type { StatusWord } from "../../Lamps/MemberStatus";
import type { Device } from "../../Lamps/Records";
import { SIZE, usePalette } from "../../Providers/Theme";

interface MemberRowProps {
  device: Device;
  word: StatusWord;
  explanation: string;
  runId: number | undefined;
  result: LampResult | undefined;
  onOpen: (deviceId: string) => void;
}

/** A member's standing and, under it, its part in the run that the page shows. */
export const MemberRow = memo(function MemberRow(props: MemberRowProps): ReactElement {
  const { device, word, explanation, runId, result, onOpen } = props;
  const palette = usePalette();
  return (
    <Card testID={`member-${device.hwId}`} style={layout.bare}>
      <Row onPress={() => onOpen(device.id)}>
        <Lines>
          <Line wrap spread>
            <Words kind="row">{device.name}</Words>
            <Mark {...STATUS_MARKS[word]} />
          </Line>
          <Hint>{explanation}</Hint>
        </Lines>
        <Icon name="chevron-right" />
      </Row>
      {result && runId !== undefined && (
        <View style={[styles.result, { borderTopColor: palette.page }]}>
          <ResultLine runId={runId} result={result} retryName={device.name} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  result: { paddingHorizontal: SIZE.margin, paddingVertical: 6, borderTopWidth: 1 },
});

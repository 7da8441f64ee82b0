import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LampResult } from "../../Commands/RunView";
import { Hint } from "../../Components/Cards";
import { Icon, ThemedText } from "../../Components/ThemedText";
import { Card, layout, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { StatusLabel, STATUS_LABELS } from "../../Components/StatusLabels";
import { Row } from "../../Components/Rows";
import { LampProgressRow } from "../../Components/Runs/LampProgressRow";
import type { StatusWord } from "../../Lamps/LampStatus";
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
        <VerticalStack>
          <HorizontalStack wrap spread>
            <ThemedText kind="row">{device.name}</ThemedText>
            <StatusLabel {...STATUS_LABELS[word]} />
          </HorizontalStack>
          <Hint>{explanation}</Hint>
        </VerticalStack>
        <Icon name="chevron-right" />
      </Row>
      {result && runId !== undefined && (
        <View style={[styles.result, { borderTopColor: palette.page }]}>
          <LampProgressRow runId={runId} result={result} retryName={device.name} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  result: { paddingHorizontal: SIZE.margin, paddingVertical: 6, borderTopWidth: 1 },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { LampProgress } from "../../Commands/Run";
import { SIZE, usePalette } from "../../Providers/Theme";
import { Card, layout, VerticalStack } from "../Layout";
import { Row } from "../Rows";
import { Icon } from "../ThemedText";
import { LampProgressRow } from "./LampProgressRow";

export interface LampInRun {
  runId?: number;
  progress?: LampProgress;
  /** Offers Retry for this lamp alone, under this name. */
  retryName?: string;
}

interface LampCardProps extends LampInRun {
  testID: string;
  onPress: () => void;
  children: ReactNode;
}

/** A row that opens a lamp and, under it, the lamp's part in the run that the page shows. */
export function LampCard({
  testID,
  onPress,
  runId,
  progress,
  retryName,
  children,
}: LampCardProps): ReactElement {
  const palette = usePalette();
  return (
    <Card testID={testID} style={layout.bare}>
      <Row onPress={onPress}>
        <VerticalStack>{children}</VerticalStack>
        <Icon name="chevron-right" />
      </Row>
      {progress && runId !== undefined && (
        <View style={[styles.result, { borderTopColor: palette.page }]}>
          <LampProgressRow runId={runId} progress={progress} retryName={retryName} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  result: { paddingHorizontal: SIZE.margin, paddingVertical: 4, borderTopWidth: 1 },
});

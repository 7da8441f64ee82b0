import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { Icon, Words, type IconName } from "./Ink";
import { Card, Line, Lines } from "./Layout";
import type { MarkProps } from "./Marks";

export type Fact = [label: string, value: string, tone?: Tone];

export function FactCard({
  title,
  facts,
  greyed,
}: {
  title?: string;
  facts: Fact[];
  greyed?: boolean;
}): ReactElement {
  return (
    <View style={styles.titled}>
      {title !== undefined && <Words kind="section">{title}</Words>}
      <Card>
        {facts.map(([label, value, tone]) => (
          <Line key={label} wrap spread accessible>
            <Words kind="row" tone="faint">
              {label}
            </Words>
            <Words kind="row" tone={greyed ? "faint" : tone}>
              {value}
            </Words>
          </Line>
        ))}
      </Card>
    </View>
  );
}

/** The small card under a page's title. */
export function StatusCard({ word, icon, tone, testID }: MarkProps & { testID?: string }): ReactElement {
  return (
    <Card testID={testID} style={styles.status} aria-live="polite">
      <Line>
        <Words kind="row">{word}</Words>
        <Icon name={icon} tone={tone} />
      </Line>
    </Card>
  );
}

export interface NoticeProps {
  title: string;
  text?: string;
  icon?: IconName;
  tone?: Tone;
  children?: ReactNode;
}

/** A message with a coloured left edge, in a page or as a toast. */
export function Notice({
  title,
  text,
  icon = "alert-outline",
  tone = "amber",
  children,
}: NoticeProps): ReactElement {
  return (
    <Card role="alert" style={[styles.notice, { borderLeftColor: usePalette()[tone] }]}>
      <Line>
        <Icon name={icon} tone={tone} />
        <Lines>
          <Words kind="row">{title}</Words>
        </Lines>
      </Line>
      {text !== undefined && <Words tone="faint">{text}</Words>}
      {children}
    </Card>
  );
}

export function Hint({ children, centred }: { children: ReactNode; centred?: boolean }): ReactElement {
  return (
    <Words kind="detail" tone="faint" centred={centred}>
      {children}
    </Words>
  );
}

export function ProgressBar({ done, total }: { done: number; total: number }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.inset }]}>
      <View style={{ flex: done, backgroundColor: palette.lamplight }} />
      <View style={{ flex: total - done }} />
    </View>
  );
}

const styles = StyleSheet.create({
  titled: { gap: 6 },
  status: { alignSelf: "center", paddingHorizontal: 22, maxWidth: "100%" },
  notice: { borderLeftWidth: 5 },
  track: { flexDirection: "row", height: 6, borderRadius: 3, overflow: "hidden" },
});

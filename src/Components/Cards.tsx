import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type Role } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { Card, HorizontalStack, VerticalStack } from "./Layout";
import type { StatusLabelProps } from "./StatusLabels";
import { Icon, ThemedText, type IconName } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

export type Fact = [label: string, value: string, tone?: Tone];

type FactCardProps = { title?: string; facts: (Fact | false)[]; greyed?: boolean };

export function FactCard({ title, facts, greyed }: FactCardProps): ReactElement {
  const shown = facts.filter((fact) => fact !== false);
  return (
    <View style={styles.titled}>
      {title !== undefined && <ThemedText kind="section">{title}</ThemedText>}
      <Card>
        {shown.map(([label, value, tone]) => (
          <HorizontalStack key={label} wrap spread accessible>
            <ThemedText kind="row" tone="faint">
              {label}
            </ThemedText>
            <ThemedText kind="row" tone={greyed ? "faint" : tone}>
              {value}
            </ThemedText>
          </HorizontalStack>
        ))}
      </Card>
    </View>
  );
}

/** The small card under a page's title. As a `timer`, a browser does not announce its every change. */
export function StatusCard({ testID, role, ...label }: StatusLabelProps & { role?: Role }): ReactElement {
  return (
    <Card testID={testID} style={styles.status} role={role ?? "status"}>
      <HorizontalStack>
        <ThemedText kind="row">{label.word}</ThemedText>
        <Icon name={label.icon} tone={label.tone} />
      </HorizontalStack>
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

export function spokenNotice({ title, text }: NoticeProps): string {
  return text === undefined ? title : `${title}. ${text}`;
}

/** A message with a coloured left edge, in a page or as a toast. */
export function Notice({
  title,
  text,
  icon = "alert-outline",
  tone = "amber",
  children,
}: NoticeProps): ReactElement {
  useAnnouncement(spokenNotice({ title, text }));
  return (
    <Card role="alert" style={[styles.notice, { borderLeftColor: usePalette()[tone] }]}>
      <HorizontalStack>
        <Icon name={icon} tone={tone} />
        <VerticalStack>
          <ThemedText kind="row">{title}</ThemedText>
        </VerticalStack>
      </HorizontalStack>
      {text !== undefined && <ThemedText tone="faint">{text}</ThemedText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titled: { gap: 6 },
  status: { alignSelf: "center", paddingHorizontal: 22, maxWidth: "100%" },
  notice: { borderLeftWidth: 5 },
});

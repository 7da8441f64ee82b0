import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { StatusWord } from "../Lamps/LampStatus";
import type { Mode, PowerMode, TestResult } from "../Lamps/Records";
import { MODE_NAMES, POWER_MODE_NAMES, VERDICT_NAMES } from "../Wording/Phrases";
import { usePalette, type Tone } from "../Providers/Theme";
import { Icon, OnAccentContext, ThemedText, type IconName } from "./ThemedText";
import { HorizontalStack } from "./Layout";

export interface StatusLabelProps {
  icon: IconName;
  word: string;
  tone?: Tone;
}

/** A status is always a word and an icon, never a colour alone. */
export function StatusLabel({ icon, word, tone }: StatusLabelProps): ReactElement {
  return (
    <HorizontalStack style={styles.label}>
      <Icon name={icon} tone={tone} size={18} />
      <ThemedText kind="label" tone={tone}>
        {word}
      </ThemedText>
    </HorizontalStack>
  );
}

export const STATUS_LABELS: Record<StatusWord, StatusLabelProps> = {
  Confirmed: { word: "Confirmed", icon: "check-all", tone: "good" },
  Waiting: { word: "Waiting", icon: "timer-sand", tone: "amber" },
  Unsure: { word: "Unsure", icon: "help-circle-outline", tone: "bad" },
  Custom: { word: "Custom", icon: "tune-variant", tone: "custom" },
};

export const RESULT_LABELS = {
  pending: { word: "pending", icon: "dots-horizontal", tone: "faint" },
  sending: { word: "sending", icon: "bluetooth-transfer", tone: "accent" },
  ok: { word: "ok", icon: "check", tone: "good" },
  failed: { word: "failed", icon: "close-circle-outline", tone: "bad" },
  timeout: { word: "timeout", icon: "clock-alert-outline", tone: "amber" },
  stopped: { word: "stopped", icon: "stop-circle-outline", tone: "faint" },
} satisfies Record<string, StatusLabelProps>;

export const VERDICT_LABELS: Record<TestResult["verdict"], StatusLabelProps> = {
  pass: { word: VERDICT_NAMES.pass, icon: "lightbulb-on", tone: "good" },
  fail: { word: VERDICT_NAMES.fail, icon: "lightbulb-off-outline", tone: "bad" },
  timeout: { ...RESULT_LABELS.timeout, word: VERDICT_NAMES.timeout },
};

export const MODE_ICONS: Record<Mode, IconName> = { time: "clock-outline", photo: "weather-sunset-down" };

function Badge({ unsure, ...label }: StatusLabelProps & { unsure?: boolean }): ReactElement {
  return (
    <OnAccentContext value={false}>
      <HorizontalStack style={[styles.badge, { backgroundColor: usePalette().inset }]}>
        <StatusLabel {...label} {...(unsure && { ...STATUS_LABELS.Unsure, word: `${label.word}, unsure` })} />
      </HorizontalStack>
    </OnAccentContext>
  );
}

interface ModeBadgesProps {
  mode: Mode | undefined;
  powerMode: PowerMode | undefined;
  /** What to say where there is no mode. */
  noMode: string;
  unsure?: { schedule?: unknown; powerMode?: unknown };
}

export function ModeBadges({ mode, powerMode, noMode, unsure }: ModeBadgesProps): ReactElement {
  return (
    <>
      {mode ? (
        <Badge icon={MODE_ICONS[mode]} word={MODE_NAMES[mode]} unsure={Boolean(unsure?.schedule)} />
      ) : (
        <Badge icon="calendar-blank-outline" word={noMode} tone="faint" />
      )}
      {powerMode && (
        <Badge icon="flash-outline" word={POWER_MODE_NAMES[powerMode]} unsure={Boolean(unsure?.powerMode)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { columnGap: 5, flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 14, maxWidth: "100%" },
});

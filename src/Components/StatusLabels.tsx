import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { FindingKind } from "../Lamps/LampHealth";
import type { StatusWord } from "../Lamps/LampStatus";
import type { LampSummary } from "../Lamps/LampSummary";
import type { Mode, PowerMode, Schedule, TestResult } from "../Lamps/Records";
import { usePalette, type Tone } from "../Providers/Theme";
import { MODE_NAMES, POWER_MODE_NAMES, VERDICT_NAMES } from "../Wording/Phrases";
import { scheduleHours } from "../Wording/ScheduleText";
import { HorizontalStack } from "./Layout";
import { Icon, OnAccentContext, ThemedText, type IconName } from "./ThemedText";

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
  Changed: { word: "Changed", icon: "swap-horizontal", tone: "amber" },
  Custom: { word: "Custom", icon: "tune-variant", tone: "custom" },
  "No schedule": { word: "No schedule", icon: "calendar-blank-outline", tone: "amber" },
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

export const FINDING_ICONS: Record<FindingKind, IconName> = {
  dark: "lightbulb-off-outline",
  notAnswering: "bluetooth-off",
  lowBattery: "battery-alert-variant-outline",
  batteryTooHigh: "battery-arrow-up-outline",
  wontKeepSettings: "content-save-off-outline",
  notCheckedYet: "clipboard-alert-outline",
};

/** A lamp that needs a repair is never green, although its settings may be Confirmed. */
export function lampStatusLabel({ status: { word }, findings }: LampSummary): StatusLabelProps {
  return { ...STATUS_LABELS[word], ...(word === "Confirmed" && findings.length > 0 && { tone: "faint" }) };
}

function Badge({
  unsure,
  detail,
  ...label
}: StatusLabelProps & { unsure?: boolean; detail?: string }): ReactElement {
  return (
    <OnAccentContext value={false}>
      <HorizontalStack wrap style={[styles.badge, { backgroundColor: usePalette().inset }]}>
        <StatusLabel {...label} {...(unsure && { ...STATUS_LABELS.Unsure, word: `${label.word}, unsure` })} />
        {detail !== undefined && <ThemedText kind="detail">{detail}</ThemedText>}
      </HorizontalStack>
    </OnAccentContext>
  );
}

interface ModeBadgesProps {
  schedule: Schedule | undefined;
  powerMode: PowerMode | undefined;
  /** What to say where there is no schedule. */
  noSchedule: string;
  noScheduleTone?: Tone;
  unsure?: { schedule?: unknown; powerMode?: unknown };
}

export function ModeBadges({
  schedule,
  powerMode,
  noSchedule,
  noScheduleTone = "faint",
  unsure,
}: ModeBadgesProps): ReactElement {
  return (
    <>
      {schedule ? (
        <Badge
          icon={MODE_ICONS[schedule.mode]}
          word={MODE_NAMES[schedule.mode]}
          detail={scheduleHours(schedule)}
          unsure={Boolean(unsure?.schedule)}
        />
      ) : (
        <Badge icon="calendar-blank-outline" word={noSchedule} tone={noScheduleTone} />
      )}
      {powerMode && (
        <Badge icon="flash-outline" word={POWER_MODE_NAMES[powerMode]} unsure={Boolean(unsure?.powerMode)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { columnGap: 5, flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 14, rowGap: 0, maxWidth: "100%" },
});

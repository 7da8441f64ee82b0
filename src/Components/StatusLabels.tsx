import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FindingKind } from "../Lamps/LampHealth";
import { type StatusWord, needsUpdate } from "../Lamps/LampStatus";
import type { LampSummary } from "../Lamps/LampSummary";
import type { Mode, PowerMode, Schedule, TestResult } from "../Lamps/Records";
import { usePalette, type Tone } from "../Providers/Theme";
import { MODE_NAMES, POWER_MODE_NAMES, VERDICT_NAMES, dayWithYear } from "../Wording/Phrases";
import { eveningHours } from "../Wording/ScheduleText";
import { HorizontalStack } from "./Layout";
import { Icon, OnAccentContext, ThemedText, type IconName, Hint } from "./ThemedText";

export interface StatusLabelProps {
  icon: IconName;
  word: string;
  tone?: Tone;
  detail?: string;
  testID?: string;
}

/** A status is always a word and an icon, never a colour alone. */
export function StatusLabel({ icon, word, tone, detail, testID }: StatusLabelProps): ReactElement {
  return (
    <HorizontalStack wrap style={styles.label}>
      <HorizontalStack style={styles.label}>
        <Icon name={icon} tone={tone} size={18} />
        <ThemedText kind="label" tone={tone} testID={testID}>
          {word}
        </ThemedText>
      </HorizontalStack>
      <Hint>{detail}</Hint>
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

/** A lamp that needs a visit is never green, although its settings may be Confirmed. */
export function LampStatusLabel({ lamp: { status, findings } }: { lamp: LampSummary }): ReactElement {
  const { word, asOf } = status;
  return (
    <StatusLabel
      {...STATUS_LABELS[word]}
      {...(word === "Confirmed" && findings.length > 0 && { tone: "faint" })}
      detail={asOf && !needsUpdate(status) ? `as of ${dayWithYear(asOf)}` : undefined}
    />
  );
}

function Badge({ unsure, ...label }: StatusLabelProps & { unsure?: boolean }): ReactElement {
  return (
    <OnAccentContext value={false}>
      <View style={[styles.badge, { backgroundColor: usePalette().inset }]}>
        <StatusLabel {...label} {...(unsure && { ...STATUS_LABELS.Unsure, word: `${label.word}, unsure` })} />
      </View>
    </OnAccentContext>
  );
}

interface ModeBadgesProps {
  schedule: Schedule | undefined;
  powerMode: PowerMode | undefined;
  /** What to say where there is no schedule. */
  noSchedule: string;
  unsure?: { schedule?: unknown; powerMode?: unknown };
}

export function ModeBadges({ schedule, powerMode, noSchedule, unsure }: ModeBadgesProps): ReactElement {
  return (
    <>
      {schedule ? (
        <Badge
          icon={MODE_ICONS[schedule.mode]}
          word={MODE_NAMES[schedule.mode]}
          detail={eveningHours(schedule)}
          unsure={Boolean(unsure?.schedule)}
        />
      ) : (
        <Badge {...STATUS_LABELS["No schedule"]} word={noSchedule} />
      )}
      {powerMode && (
        <Badge icon="flash-outline" word={POWER_MODE_NAMES[powerMode]} unsure={Boolean(unsure?.powerMode)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { columnGap: 5, rowGap: 0, flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 14, maxWidth: "100%" },
});

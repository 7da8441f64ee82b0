import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { StatusWord } from "../Lamps/MemberStatus";
import type { Mode, PowerMode, TestResult } from "../Lamps/Records";
import { MODE_NAMES, POWER_MODE_NAMES, VERDICT_NAMES } from "../Lamps/Wording";
import { usePalette, type Tone } from "../Providers/Theme";
import { Icon, LitContext, Words, type IconName } from "./Ink";
import { Line } from "./Layout";

export interface MarkProps {
  icon: IconName;
  word: string;
  tone?: Tone;
}

/** A status is always a word and an icon, never a colour alone. */
export function Mark({ icon, word, tone }: MarkProps): ReactElement {
  return (
    <Line style={styles.mark}>
      <Icon name={icon} tone={tone} size={18} />
      <Words kind="label" tone={tone}>
        {word}
      </Words>
    </Line>
  );
}

export const STATUS_MARKS: Record<StatusWord, MarkProps> = {
  Confirmed: { word: "Confirmed", icon: "check-all", tone: "good" },
  Waiting: { word: "Waiting", icon: "timer-sand", tone: "amber" },
  Unsure: { word: "Unsure", icon: "help-circle-outline", tone: "bad" },
  Custom: { word: "Custom", icon: "tune-variant", tone: "own" },
};

export const RESULT_MARKS = {
  pending: { word: "pending", icon: "dots-horizontal", tone: "faint" },
  sending: { word: "sending", icon: "bluetooth-transfer", tone: "glow" },
  ok: { word: "ok", icon: "check", tone: "good" },
  failed: { word: "failed", icon: "close-circle-outline", tone: "bad" },
  timeout: { word: "timeout", icon: "clock-alert-outline", tone: "amber" },
  stopped: { word: "stopped", icon: "stop-circle-outline", tone: "faint" },
} satisfies Record<string, MarkProps>;

export const VERDICT_MARKS: Record<TestResult["verdict"], MarkProps> = {
  pass: { word: VERDICT_NAMES.pass, icon: "lightbulb-on", tone: "good" },
  fail: { word: VERDICT_NAMES.fail, icon: "lightbulb-off-outline", tone: "bad" },
  timeout: { ...RESULT_MARKS.timeout, word: VERDICT_NAMES.timeout },
};

export const MODE_ICONS: Record<Mode, IconName> = { time: "clock-outline", photo: "weather-sunset-down" };

function Badge({ unsure, ...mark }: MarkProps & { unsure?: boolean }): ReactElement {
  return (
    <LitContext value={false}>
      <Line style={[styles.badge, { backgroundColor: usePalette().inset }]}>
        <Mark {...mark} {...(unsure && { ...STATUS_MARKS.Unsure, word: `${mark.word}, unsure` })} />
      </Line>
    </LitContext>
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
  mark: { columnGap: 5, flexShrink: 1 },
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 14, maxWidth: "100%" },
});

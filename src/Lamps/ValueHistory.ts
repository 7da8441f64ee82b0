// Keeps what is known of where a lamp's value came from. OverwriteRules.ts draws the conclusions.

import { earliest, latest, UNDATED } from "../Time/Dates";
import { KEPT_SENT_VALUES } from "./Limits";
import type { Observation, ValueHistory } from "./Observations";
import { checksumOfValue, sameValue, type SettingValue } from "./Values";

type Observed = Observation<SettingValue>;

export function wasSent({ sent }: Observed, value: SettingValue | null | undefined): boolean {
  return sent !== undefined && checksumOfValue(value) in sent;
}

/** Of each value its latest date, and of those the newest few. */
function newestSends(sends: [checksum: string, at: string][]): ValueHistory["sent"] {
  const byDate = ([, a]: string[], [, b]: string[]): number => (latest(a) < latest(b) ? -1 : 1);
  const oldestFirst = [...new Map(sends.sort(byDate))].sort(byDate);
  return sends.length > 0 ? Object.fromEntries(oldestFirst.slice(-KEPT_SENT_VALUES)) : undefined;
}

export function sendsWith({ sent = {} }: Observed, value: Observed["value"], at: string): Observed["sent"] {
  return newestSends(Object.entries({ ...sent, [checksumOfValue(value)]: at }));
}

/** The lamp holds `value` now, so no other that it was sent. One that is chosen counts as sent. */
export function historyAfterSight(
  observed: Observed,
  { value, at }: { value: SettingValue | null; at: string },
  { isKnown, isChosen, isFromFactory }: Record<"isKnown" | "isChosen" | "isFromFactory", boolean>,
): ValueHistory {
  const checksum = checksumOfValue(value);
  const sentAt = value === null ? undefined : (observed.sent?.[checksum] ?? (isChosen ? at : undefined));
  const { since, otherSeenAt, factoryAt } = isKnown
    ? observed
    : { since: at, otherSeenAt: observed.value === undefined ? undefined : latest(observed.at) };
  return {
    since,
    otherSeenAt,
    factoryAt: sentAt === undefined ? (isFromFactory ? at : factoryAt) : undefined,
    sent: sentAt === undefined ? undefined : { [checksum]: sentAt },
  };
}

/** Of two phones' observations. What either knows from before the lamp last held another value no longer counts. */
export function mergedHistory(later: Observed, earlier: Observed): ValueHistory {
  const isSame = sameValue(later.value, earlier.value);
  const sides = isSame ? [later, earlier] : [later];
  const otherSights = [
    ...sides.flatMap(({ otherSeenAt }) => otherSeenAt ?? []),
    ...(isSame || earlier.value === undefined ? [] : [latest(earlier.at)]),
  ];
  const from = latest(...otherSights);
  const [since = later.since, ...others] = sides.map((each) => latest(each.since)).filter((at) => at >= from);
  const held = String(checksumOfValue(later.value));
  const sends = [later, earlier].flatMap(({ sent = {} }) => Object.entries(sent));
  return {
    since: (since && earliest(since, ...others)) || undefined,
    otherSeenAt: otherSights.length > 0 ? from : undefined,
    factoryAt: sides.map(({ factoryAt }) => factoryAt).find((at) => at && at >= from),
    sent: newestSends(
      sends.filter(([checksum, at]) => (checksum === held ? at >= from : at > latest(later.at))),
    ),
  };
}

/** For data that says what a lamp holds, and whether that was changed elsewhere, but not since when. */
export function observationWithoutHistory<Value extends SettingValue>(
  { value, at }: Pick<Observation<Value>, "value" | "at">,
  chosen: { value?: Value | null; at: string },
  wasChangedElsewhere: boolean,
): Observation<Value> {
  if (sameValue(value, chosen.value))
    return { value, at, since: at, sent: sendsWith({}, value, at ?? UNDATED) };
  return wasChangedElsewhere
    ? { value, at, since: latest(at, chosen.at), otherSeenAt: chosen.at }
    : { value, at };
}

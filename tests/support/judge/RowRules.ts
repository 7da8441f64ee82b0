import type { LampLedger } from "./LampLedger";
import { JUDGED_SETTINGS } from "./LampValues";
import type { PhoneLedger } from "./PhoneLedger";
import { isToBeUpdated, type LampRow } from "./PhoneScreens";

/** The app lets a clock be 60 s off, and the phone's own may be a little off too. */
export const CLOCK_TOLERANCE_S = 80;
/** An answer is dated when it arrives. */
const TRAVEL_MS = 1000;

/** The troubles that can be behind each finding. */
const CAUSES = {
  dark: ["dark"],
  lowBattery: ["flat"],
  batteryTooHigh: ["overcharged"],
  notAnswering: ["walkedPast"],
  wontKeepSettings: ["refuse", "forget", "slow"],
  notCheckedYet: ["walkedPast", "refuse", "swapped", "cutShort"],
};

export function clockErrorS({ world }: PhoneLedger, { settled }: LampLedger) {
  const aheadOfPhoneMs = (settled.aheadOfUtcMs ?? Infinity) - world.clock.offsetMin * 60_000;
  return Math.abs(aheadOfPhoneMs - world.clockErrorMs) / 1000;
}

/** A lamp that is Confirmed, or reported done, held all that is chosen at the date shown or later. */
export function* untruthsInDate(phone: PhoneLedger, lamp: LampLedger, row: LampRow, clockSpanMs: number) {
  const date = row.word === "Confirmed" ? row.asOf : row.reportedDoneAt;
  if (!date || lamp.hasBeen("forget") || lamp.real.applyDelayMs > 0) return;
  for (const setting of JUDGED_SETTINGS) {
    const { value } = phone.wanted(lamp, setting);
    const later = lamp.spans[setting].filter(
      ({ until }) => until >= Date.parse(date) - TRAVEL_MS - clockSpanMs,
    );
    if (value && !later.some((span) => span.value === value))
      yield `done as of a date when it lacked the ${setting}`;
  }
}

export function* untruthsInConfirmed(phone: PhoneLedger, lamp: LampLedger, row: LampRow) {
  if (row.word !== "Confirmed" || !phone.isUpToDateOn(lamp)) return;
  for (const setting of JUDGED_SETTINGS) {
    const { value } = phone.wanted(lamp, setting);
    if (value && lamp.held(setting).value !== value) yield `Confirmed without the ${setting}`;
  }
  const followsClock = /^from \d/.test(phone.wanted(lamp, "schedule").value ?? "");
  if (followsClock && clockErrorS(phone, lamp) > CLOCK_TOLERANCE_S) yield "Confirmed without the time";
}

/** Findings that were measured since the lamp was last without that trouble, and that `after` no longer has. */
export function* findingsDropped(
  lamp: LampLedger,
  before: LampRow | undefined,
  after: LampRow | undefined,
  clockSpanMs: number,
) {
  for (const { kind, foundAt } of after ? (before?.findings ?? []) : []) {
    const isUnmended = Date.parse(foundAt) - clockSpanMs - TRAVEL_MS > (lamp.soundAt.get(kind) ?? Infinity);
    if (isUnmended && !after!.findings.some((each) => each.kind === kind))
      yield `lamp ${lamp.n} is off the list for ${kind} without a repair`;
  }
}

export function* untruthsInRow(phone: PhoneLedger, lamp: LampLedger, row: LampRow) {
  for (const { kind } of row.findings) if (!lamp.hasBeen(...CAUSES[kind])) yield `blamed for ${kind}`;
  if (row.word !== "Confirmed" && row.word !== "No schedule" && row.text === "")
    yield `${row.word} with no reason`;
  if (row.word === "Confirmed" && /Still needs|Has not|elsewhere|No answer|Not in range|file/.test(row.text))
    yield `Confirmed beside "${row.text}"`;
  if (/ elsewhere/.test(row.text) !== row.elsewhere.length > 0)
    yield "miscounted as changed elsewhere, or as not";
  // A member to which a leave has gone out is on the list, but follows its group no longer.
  if (!phone.isUpToDateOn(lamp) || isToBeUpdated(row) || row.isLeaving) return;

  for (const setting of JUDGED_SETTINGS) {
    const { value } = phone.wanted(lamp, setting);
    if (!value) continue;
    const differs = value !== lamp.held(setting).value;
    if (differs && !row.elsewhere.includes(setting)) yield `${row.word}, though its ${setting} differs`;
    if (!differs && row.elsewhere.includes(setting))
      yield `Changed elsewhere, though its ${setting} is the chosen one`;
  }
}

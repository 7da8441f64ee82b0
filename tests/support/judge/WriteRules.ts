import type { LampLedger, Span } from "./LampLedger";
import { JUDGED_SETTINGS, type JudgedSetting } from "./LampValues";
import type { PhoneLedger } from "./PhoneLedger";
import type { LampRow } from "./PhoneScreens";

/** It has held its present value at a time when it was in no mesh, though its group should give it one. */
function isNewOrReset(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const { value, from } = lamp.held(setting);
  const wasOutsideMesh = lamp.spans.mesh.some((span) => span.value === null && span.until > from);
  // With nothing chosen any more, it is still owed what it held before.
  const staysOwed = !!phone.wanted(lamp, "mesh").value || phone.wanted(lamp, setting).value === undefined;
  return value === null || (wasOutsideMesh && staysOwed);
}

function isOutdated(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const { value } = lamp.held(setting);
  const { value: wanted, at: chosenAt } = phone.wanted(lamp, setting);
  const at = wanted === null ? Math.max(chosenAt, lamp.boundAt) : chosenAt;
  const wasSeenBefore = lamp.spans[setting].some((span) => span.value === value && span.seenAt! <= at);
  const hasHeldChoice = wanted !== null && phone.with(lamp).heldChoiceAt[setting]! >= at;
  return Number.isNaN(at) || (!hasHeldChoice && (wasSeenBefore || lamp.firstChosenAt(setting) <= at));
}

function isLeftHalfWritten({ world }: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  return lamp.held(setting).writer === world && lamp.firstChosenAt(setting) === Infinity;
}

/** As far as this phone can know, some phone has given it the value, and it has held no other since. */
function wasSent(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const { value } = lamp.held(setting);
  const chosenUntil = phone.with(lamp).chosenUntil.get(`${setting} ${value}`);
  const isSeenOtherwise = (span: Span) =>
    span.value !== value && span.from > chosenUntil! && span.readBy.has(phone.world);
  return chosenUntil !== undefined && !lamp.spans[setting].some(isSeenOtherwise);
}

/**
 * A lamp that cannot report its settings hides a stranger's change. A phone goes by the last thing that it can know: a
 * leave that it owes, or a reset that the lamp's clock shows.
 */
function isHiddenFromPhone(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const isLeave = setting === "mesh" && !phone.wanted(lamp, "mesh").value;
  return lamp.hasBeen("unreadable") && (isLeave || lamp.hasBeen("clockUnset"));
}

/** The four cases in which a value on a lamp may be replaced. A phone may also finish a write that was cut short. */
export function mayBeWritten(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  return (
    phone.with(lamp).orders.has(setting) ||
    isNewOrReset(phone, lamp, setting) ||
    wasSent(phone, lamp, setting) ||
    isOutdated(phone, lamp, setting) ||
    isHiddenFromPhone(phone, lamp, setting) ||
    isLeftHalfWritten(phone, lamp, setting)
  );
}

/** Values that are called changed elsewhere, though the phone read them before its present choice, or wrote them. */
export function* wronglyLeft(
  phone: PhoneLedger,
  lamp: LampLedger,
  { elsewhere, unsure, isLeaving }: LampRow,
) {
  if (!phone.isUpToDateOn(lamp) || isLeaving) return;
  const { lastReadAt } = phone.with(lamp);
  for (const setting of elsewhere.includes("mesh") ? (["mesh"] as const) : JUDGED_SETTINGS) {
    const { value, at } = phone.wanted(lamp, setting);
    if (!value || !elsewhere.includes(setting) || unsure.includes(setting)) continue;
    const wasReadBefore = lamp.held(setting).from < lastReadAt && lastReadAt < at;
    if (wasReadBefore || isLeftHalfWritten(phone, lamp, setting))
      yield `its ${setting} is taken for a change made elsewhere`;
  }
}

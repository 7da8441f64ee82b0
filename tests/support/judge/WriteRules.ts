import type { LampLedger } from "./LampLedger";
import type { JudgedSetting } from "./LampValues";
import type { PhoneLedger } from "./PhoneLedger";

/** By value: the first date at which any phone had chosen it for the lamp. */
export type FirstChosen = ReadonlyMap<string | null | undefined, number>;

/** It has held its present value at a time when it was in no mesh, though its group should give it one. */
function isNewOrReset(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const { value, from } = lamp.held(setting);
  const wasOutsideMesh = lamp.spans.mesh.some((span) => span.value === null && span.until > from);
  // With nothing chosen any more, it is still owed what it held before.
  const staysOwed = !!phone.wanted(lamp, "mesh").value || phone.wanted(lamp, setting).value === undefined;
  return value === null || (wasOutsideMesh && staysOwed);
}

function isOutdated(phone: PhoneLedger, lamp: LampLedger, setting: JudgedSetting, firstChosen: FirstChosen) {
  const { value } = lamp.held(setting);
  const { value: wanted, at: chosenAt } = phone.wanted(lamp, setting);
  const at = wanted === null ? Math.max(chosenAt, lamp.boundAt) : chosenAt;
  const wasSeenBefore = lamp.spans[setting].some((span) => span.value === value && span.seenAt! <= at);
  const hasHeldChoice = wanted !== null && phone.with(lamp).heldChoiceAt[setting]! >= at;
  return Number.isNaN(at) || (!hasHeldChoice && (wasSeenBefore || firstChosen.get(value)! <= at));
}

/** The three cases in which a value on a lamp may be replaced. A phone may also finish a write that was cut short. */
export function mayBeWritten(
  phone: PhoneLedger,
  lamp: LampLedger,
  setting: JudgedSetting,
  firstChosen: FirstChosen,
) {
  const { value, writer } = lamp.held(setting);
  return (
    phone.with(lamp).orders.has(setting) ||
    isNewOrReset(phone, lamp, setting) ||
    isOutdated(phone, lamp, setting, firstChosen) ||
    (writer === phone.world && !firstChosen.has(value))
  );
}

/** It has not changed since this phone read it before the present choice, or this phone left it half written. */
export function mustBeWritten(
  phone: PhoneLedger,
  lamp: LampLedger,
  setting: JudgedSetting,
  firstChosen: FirstChosen,
) {
  const { value, from, writer } = lamp.held(setting);
  const { lastReadAt } = phone.with(lamp);
  if (!phone.wanted(lamp, setting).value) return false;
  const isOlder = from < lastReadAt && lastReadAt < phone.wanted(lamp, setting).at;
  return isOlder || (writer === phone.world && !firstChosen.has(value));
}

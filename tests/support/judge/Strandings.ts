// Law 5: once all files are traded, a value that one of the phones wrote is never left on a lamp.

import type { LampLedger } from "./LampLedger";
import { JUDGED_SETTINGS } from "./LampValues";
import type { PhoneLedger } from "./PhoneLedger";
import type { StreetJudge } from "./StreetJudge";

function settingsWrittenByPhones(judge: StreetJudge, phone: PhoneLedger, lamp: LampLedger) {
  // No rule lets a phone take a lamp, or its lighting, back from a stranger's mesh.
  const mesh = lamp.held("mesh");
  if (mesh.value !== null && !mesh.writer && mesh.value !== phone.wanted(lamp, "mesh").value) return [];
  // These do not hold what they were sent, or not when they say so.
  if (lamp.hasBeen("forget", "slow") || !phone.row(lamp) || !judge.trustsDatesOf(lamp)) return [];
  return JUDGED_SETTINGS.filter((setting) => {
    const { writer, from } = lamp.held(setting);
    // Unbind and Replace controller erase the record of a write, and no file tells the remains of half a schedule.
    const isOnRecord = from > lamp.forgottenAt && lamp.firstChosenAt(setting) < Infinity;
    return writer && isOnRecord && phone.wanted(lamp, setting).value !== undefined;
  });
}

export function* takenForChanged(judge: StreetJudge, phone: PhoneLedger, lamp: LampLedger) {
  const { elsewhere = [], unsure = [] } = phone.row(lamp) ?? {};
  for (const setting of settingsWrittenByPhones(judge, phone, lamp))
    if (elsewhere.includes(setting) && unsure.length === 0) yield `stranded: its ${setting} reads Changed`;
}

export function* leftByWalk(judge: StreetJudge, phone: PhoneLedger, lamp: LampLedger) {
  for (const setting of settingsWrittenByPhones(judge, phone, lamp))
    if (lamp.held(setting).value !== phone.wanted(lamp, setting).value)
      yield `stranded: a walk has left its ${setting}`;
}

import type { LampLedger } from "./LampLedger";
import { valuesIn, type JudgedSetting } from "./LampValues";
import { followLink } from "./Links";
import type { PhoneLedger } from "./PhoneLedger";
import { isBeingSentTo } from "./PhoneScreens";
import type { StreetJudge } from "./StreetJudge";
import { mayBeWritten } from "./WriteRules";

function* faultsInWrite(judge: StreetJudge, sender: PhoneLedger, lamp: LampLedger, setting: JudgedSetting) {
  const { link, orders } = sender.with(lamp);
  // What a phone reads from a slow lamp is not what the judge takes it to hold.
  if (judge.trustsDatesOf(lamp) && !lamp.hasBeen("slow") && !mayBeWritten(sender, lamp, setting))
    yield `its ${setting} ${lamp.held(setting).value} was replaced unasked`;
  const isShownInRun = orders.has(setting) && isBeingSentTo(sender.world, lamp.hwId);
  if (!link!.wasAnnounced && !isShownInRun) yield `its ${setting} was written, though its row did not say so`;
}

/** To be called just before the lamp gets the packet. */
export function judgeFrame(judge: StreetJudge, lamp: LampLedger, packet: Uint8Array) {
  const { now, phones, traits } = judge;
  const { fault, applyDelayMs } = lamp.real;
  const sender = phones.find((phone) => phone.isLinkedTo(lamp))!;
  followLink(sender, lamp, now);
  const dealings = sender.with(lamp);
  const link = dealings.link!;
  const obeyed = { ...lamp.real, ...lamp.settled, memory: { ...lamp.settled.memory } };
  const { command } = sender.world.street.firmware.receive(obeyed, packet, now)!;
  dealings.framesOnLastLink++;
  judge.clocks.noteEvent(sender, lamp.hwId, now);

  const isProbe = link.wasLastIgnored;
  link.wasLastIgnored = lamp.real.ignores.some((each) => each === command);
  if ([...lamp.real.ignores, ...lamp.real.refuses].some((each) => each === command)) return;
  if (command === "readSettings" || command === "readClock") {
    // A slow lamp tells what is about to be untrue.
    if (now <= lamp.appliesLastWriteAt) judge.noteChangeUnseen(lamp, [sender]);
    if (command === "readSettings" && !isProbe) link.readAt = now;
    lamp.noteRead(now);
  }
  if (/^read|Test$|logIn/.test(command) || fault === "silent" || fault === "drop") return;

  for (const setting of lamp.changesTo(valuesIn(obeyed.memory))) {
    if (!link.writes.has(setting))
      judge.complain(sender, `lamp ${lamp.n}`, faultsInWrite(judge, sender, lamp, setting));
    link.writes.add(setting);
  }
  if (traits.writesInParts && command.endsWith("Schedule")) dealings.orders.add("schedule");
  if (fault === "forget") return judge.noteChangeUnseen(lamp);

  const others = phones.filter((phone) => phone !== sender);
  judge.noteChangeUnseen(lamp, others);
  for (const setting of link.writes) delete dealings.heldChoiceAt[setting];
  lamp.noteState(obeyed, now, sender.world);
  for (const setting of link.writes) dealings.chosenUntil.set(`${setting} ${lamp.held(setting).value}`, now);
  if (applyDelayMs > 0) lamp.appliesLastWriteAt = now + applyDelayMs;
}

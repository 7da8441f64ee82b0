// Follows what each link between a phone and a lamp lets the phone know.

import type { LampLedger } from "./LampLedger";
import { JUDGED_SETTINGS } from "./LampValues";
import type { Link, PhoneLedger } from "./PhoneLedger";
import { hasUnsavedData, isOpenInARun, isToBeUpdated, lastReadBackId } from "./PhoneScreens";

function openLink(phone: PhoneLedger, lamp: LampLedger) {
  const dealings = phone.with(lamp);
  dealings.framesOnLastLink = 0;
  dealings.linkedUntil = Infinity;
  dealings.link = {
    wasAnnounced: isToBeUpdated(phone.row(lamp)) || !phone.isUpToDateOn(lamp),
    lastReadBackId: lastReadBackId(phone.world, lamp.n),
    writes: new Set(),
  };
}

function closeLink(phone: PhoneLedger, lamp: LampLedger, { readAt, ...link }: Link, now: number) {
  const dealings = phone.with(lamp);
  dealings.link = undefined;
  dealings.linkedUntil = now;
  const readBackId = lastReadBackId(phone.world, lamp.n);
  const hasTakenItIn = readBackId && readBackId !== link.lastReadBackId && !phone.row(lamp)?.unsure.length;
  if (!readAt || !hasTakenItIn || readAt <= (dealings.changedUnseenAt ?? 0)) return;

  dealings.changedUnseenAt = undefined;
  dealings.lastReadAt = now;
  for (const setting of JUDGED_SETTINGS) {
    const { value, at } = phone.wanted(lamp, setting);
    const held = lamp.held(setting);
    if (held.from < readAt) held.readBy.add(phone.world);
    if (value && value === held.value && Math.max(at, held.from) < readAt)
      dealings.heldChoiceAt[setting] = at;
  }
}

export function followLink(phone: PhoneLedger, lamp: LampLedger, now: number) {
  const { link, orders } = phone.with(lamp);
  if (phone.isLinkedTo(lamp)) return link ? undefined : openLink(phone, lamp);
  if (link) closeLink(phone, lamp, link, now);
  // The app holds no order that it does not show.
  const isShown = isToBeUpdated(phone.row(lamp)) || isOpenInARun(phone.world, lamp.hwId);
  if (!isShown && !hasUnsavedData(phone.world)) orders.clear();
}

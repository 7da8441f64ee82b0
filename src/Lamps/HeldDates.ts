// A new choice or observation is dated after all that is held for its group or lamp, whichever clock gave that.

import { isLamp, SETTINGS, type Device, type Group } from "./Records";
import { devicesByHwId, groupOf, membersOf, observationsOf, removalKey, verdictsOf, type Site } from "./Site";

type Dates = (string | undefined)[];

export function datesOfLamp(site: Site, hwId: string, device = devicesByHwId(site).get(hwId)): Dates {
  const observations = observationsOf(site, hwId);
  return [
    observations.answeredAt,
    site.removals.get(removalKey("lamp", hwId))?.at,
    ...SETTINGS.flatMap((setting) => {
      const { at, sent = {} } = observations[setting] ?? {};
      return [at, ...Object.values(sent)];
    }),
    ...Object.values(verdictsOf(site, hwId)).map((verdict) => verdict?.at),
    ...[device, device && groupOf(site, device)].flatMap((owner) => Object.values(owner?.chosenAt ?? {})),
  ];
}

export function datesOfRecord(site: Site, record: Group | Device): Dates {
  const lamps = isLamp(record) ? [record] : membersOf(site, record.id);
  return [...Object.values(record.chosenAt), ...lamps.flatMap((lamp) => datesOfLamp(site, lamp.hwId, lamp))];
}

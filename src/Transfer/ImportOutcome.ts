import { choicesOf, sameChoice, type LampContext } from "../Lamps/Choices";
import { findingsOf } from "../Lamps/LampHealth";
import { lampStatus, type StatusWord } from "../Lamps/LampStatus";
import { lampsWithNamesake } from "../Lamps/Names";
import { CHOICE_FIELDS, isLamp, type Device, type Group } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { recordsOf } from "./ImportPlan";

type OutcomeWord = StatusWord | "Reported done";

/** What an import changed. */
export interface ImportOutcome {
  added: (Group | Device)[];
  /** In a choice. */
  changed: (Group | Device)[];
  removed: (Group | Device)[];
  /** How many lamps have come to read each word. */
  newStatuses: Map<OutcomeWord, number>;
  newlyNeedVisit: Device[];
  noLongerNeedVisit: Device[];
  /** They now carry a number, since an older group has their name. */
  numberedGroups: Group[];
  /** They have come to share a name with another lamp of their group. */
  namesakes: Device[];
  /** Poles of the file whose controller this phone has on another pole, where it stays. */
  controllersInUse: Device[];
}

export function importOutcomeOf(
  before: Site,
  after: Site,
  context: LampContext,
  controllersInUse: Device[],
): ImportOutcome {
  const twinIn = (site: Site, record: Group | Device): Group | Device | undefined =>
    (isLamp(record) ? site.devices : site.groups).get(record.id);
  const hasChanged = (record: Group | Device): boolean => {
    const old = twinIn(before, record);
    if (!old) return false;
    const [was, is] = [choicesOf(before, old), choicesOf(after, record)];
    return CHOICE_FIELDS.some((field) => !sameChoice(was[field], is[field]));
  };
  const wordOf = (site: Site, device: Device): OutcomeWord => {
    const { word, reportedDoneAt } = lampStatus({ site, context }, device);
    return reportedDoneAt ? "Reported done" : word;
  };
  const toVisit = (site: Site): Set<string> =>
    new Set(
      [...site.devices.values()].flatMap((device) => (findingsOf(site, device).length > 0 ? device.id : [])),
    );
  const [wasToVisit, isToVisit] = [toVisit(before), toVisit(after)];

  const lamps = [...after.devices.values()];
  const newStatuses = new Map<OutcomeWord, number>();
  for (const device of lamps) {
    const [old, word] = [before.devices.get(device.id), wordOf(after, device)];
    if (!old || wordOf(before, old) !== word) newStatuses.set(word, (newStatuses.get(word) ?? 0) + 1);
  }
  const knownNamesakes = new Set(lampsWithNamesake(before.devices.values()).map(({ id }) => id));
  return {
    added: recordsOf(after).filter((record) => !twinIn(before, record)),
    changed: recordsOf(after).filter(hasChanged),
    removed: recordsOf(before).filter((record) => !twinIn(after, record)),
    newStatuses,
    newlyNeedVisit: lamps.filter(({ id }) => isToVisit.has(id) && !wasToVisit.has(id)),
    noLongerNeedVisit: lamps.filter(({ id }) => wasToVisit.has(id) && !isToVisit.has(id)),
    numberedGroups: [...after.groups.values()].filter(
      ({ id, name, chosenName }) => chosenName && name !== before.groups.get(id)?.name,
    ),
    namesakes: lampsWithNamesake(lamps).filter(({ id }) => !knownNamesakes.has(id)),
    controllersInUse,
  };
}

import { choicesOf, type LampContext } from "../Lamps/Choices";
import { findingsOf } from "../Lamps/LampHealth";
import { lampStatus, type StatusWord } from "../Lamps/LampStatus";
import { lampsWithNamesake } from "../Lamps/Names";
import { CHOICE_FIELDS, type Device, type Group } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import { sameValue, type SettingValue } from "../Lamps/Values";

interface Changes<Record> {
  added: Record[];
  /** In a choice. */
  changed: Record[];
  removed: Record[];
}

/** What an import changed. */
export interface ImportOutcome {
  groups: Changes<Group>;
  lamps: Changes<Device>;
  /** How many lamps have come to read each word. */
  newStatuses: Map<StatusWord | "Reported done", number>;
  newlyNeedVisit: Device[];
  noLongerNeedVisit: Device[];
  /** They now carry a number, since an older group has their name. */
  numberedGroups: Group[];
  /** They have come to share a name with another lamp of their group. */
  namesakes: Device[];
  /** Poles of the file whose controller this phone has on another pole, where it stays. */
  controllersInUse: Device[];
}

function changesOf<Record extends Group | Device>(
  before: Site,
  after: Site,
  recordsOf: (site: Site) => ReadonlyMap<string, Record>,
): Changes<Record> {
  const [old, present] = [recordsOf(before), recordsOf(after)];
  const hasChanged = (record: Record): boolean => {
    const earlier = old.get(record.id);
    if (!earlier) return false;
    const [was, is] = [choicesOf(before, earlier), choicesOf(after, record)];
    return CHOICE_FIELDS.some((field) => !sameValue(was[field] as SettingValue, is[field] as SettingValue));
  };
  return {
    added: [...present.values()].filter(({ id }) => !old.has(id)),
    changed: [...present.values()].filter(hasChanged),
    removed: [...old.values()].filter(({ id }) => !present.has(id)),
  };
}

export function importOutcomeOf(
  before: Site,
  after: Site,
  context: LampContext,
  controllersInUse: Device[],
): ImportOutcome {
  const stateOf = (
    site: Site,
    { id }: Device,
  ): { word?: StatusWord | "Reported done"; needsVisit?: boolean } => {
    const device = site.devices.get(id);
    if (!device) return {};
    const { word, reportedDoneAt } = lampStatus(site, device, context);
    return { word: reportedDoneAt ? "Reported done" : word, needsVisit: findingsOf(site, device).length > 0 };
  };
  const lamps = [...after.devices.values()].map((device) => ({
    device,
    was: stateOf(before, device),
    is: stateOf(after, device),
  }));
  const newStatuses: ImportOutcome["newStatuses"] = new Map();
  for (const { was, is } of lamps)
    if (is.word && is.word !== was.word) newStatuses.set(is.word, (newStatuses.get(is.word) ?? 0) + 1);
  const knownNamesakes = new Set(lampsWithNamesake(before.devices.values()).map(({ id }) => id));
  return {
    groups: changesOf(before, after, ({ groups }) => groups),
    lamps: changesOf(before, after, ({ devices }) => devices),
    newStatuses,
    newlyNeedVisit: lamps.flatMap(({ device, was, is }) => (is.needsVisit && !was.needsVisit ? device : [])),
    noLongerNeedVisit: lamps.flatMap(({ device, was, is }) =>
      was.needsVisit && !is.needsVisit ? device : [],
    ),
    numberedGroups: [...after.groups.values()].filter(
      ({ id, name, chosenName }) => chosenName && name !== before.groups.get(id)?.name,
    ),
    namesakes: lampsWithNamesake(after.devices.values()).filter(({ id }) => !knownNamesakes.has(id)),
    controllersInUse,
  };
}

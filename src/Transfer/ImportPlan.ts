import { controllersOf } from "../Edits/DeviceEdits";
import { RECOVERED_GROUP_NAME } from "../Edits/RepairSite";
import { choicesOf, ownerOf, sameChoice, type Choices } from "../Lamps/Choices";
import { CHOICE_FIELDS, isLamp, type ChoiceField, type Device, type Group } from "../Lamps/Records";
import { removalKey, segmentsKey, type Site } from "../Lamps/Site";
import { isTooFarAhead, latest, UNDATED } from "../Time/Dates";

export type Side = "phone" | "file";

/** One choice as the two sides have it. */
export interface Comparison {
  field: ChoiceField;
  isSame: boolean;
  onPhone: Choices[ChoiceField];
  inFile: Choices[ChoiceField];
  onPhoneAt: string;
  /** `undefined` where the file gives no date. */
  inFileAt?: string;
  /** `undefined` where the dates do not tell. */
  newer?: Side;
}

/** A group or a pole that both sides have. */
export interface Match<Record extends Group | Device = Group | Device> {
  key: string;
  onPhone: Record;
  inFile: Record;
  comparisons: Comparison[];
  /** What the user is asked about. */
  differences: Comparison[];
}

export interface ImportPlan {
  phone: Site;
  file: Site;
  matches: Match[];
  /** The matches that have differences. */
  conflicts: Match[];
  /** Only the file has them. */
  added: (Group | Device)[];
  /** The phone has them, and the file's phone has removed them. */
  removedInFile: (Group | Device)[];
  /** The file has them, and this phone has removed them. */
  removedOnPhone: (Group | Device)[];
}

export function recordsOf(site: Site): (Group | Device)[] {
  return [...site.groups.values(), ...site.devices.values()];
}

export function hasRemovals({ removedInFile, removedOnPhone }: ImportPlan): boolean {
  return removedInFile.length + removedOnPhone.length > 0;
}

export function removalKeysOf(record: Group | Device): string[] {
  return isLamp(record)
    ? controllersOf(record).map((hwId) => removalKey("lamp", hwId))
    : [removalKey("group", record.id)];
}

function neverChose(field: ChoiceField, value: Choices[ChoiceField], at: string | undefined): boolean {
  // A missing schedule never wins, since a newer choice of its mode would be left without one.
  if (field === "time" || field === "photo") return value === null;
  return !at && (field === "name" ? value === RECOVERED_GROUP_NAME : value === null && field !== "groupId");
}

function newerSide(
  { field, onPhone, inFile, onPhoneAt, inFileAt }: Comparison,
  now: number,
): Side | undefined {
  if (neverChose(field, inFile, inFileAt)) return "phone";
  if (neverChose(field, onPhone, onPhoneAt)) return "file";
  if (inFileAt === undefined || inFileAt === onPhoneAt || isTooFarAhead(onPhoneAt, now)) return undefined;
  return inFileAt > onPhoneAt ? "file" : "phone";
}

function match(site: Site, file: Site, onPhone: Group | Device, inFile: Group | Device, now: number): Match {
  const [mine, theirs] = [choicesOf(site, onPhone), choicesOf(file, inFile)];
  const comparisons = CHOICE_FIELDS.map((field) => {
    const comparison: Comparison = {
      field,
      isSame: sameChoice(mine[field], theirs[field]),
      onPhone: mine[field],
      inFile: theirs[field],
      onPhoneAt: onPhone.chosenAt[field] ?? UNDATED,
      inFileAt: inFile.chosenAt[field],
    };
    comparison.newer = newerSide(comparison, now);
    return comparison;
  });
  // A lamp's schedule that neither side has in force changes nothing at the pole.
  const isSpare = ({ field }: Comparison): boolean =>
    isLamp(onPhone) &&
    (field === "time" || field === "photo") &&
    onPhone.mode !== field &&
    inFile.mode !== field;
  const differences = comparisons.filter((each) => !each.isSame && !isSpare(each));
  return { key: segmentsKey(ownerOf(onPhone)), onPhone, inFile, comparisons, differences };
}

/** The phone's pole for each of the file's. A controller can have moved on to another pole, so ids count first. */
function pairPoles(site: Site, file: Site): Map<Device, Device> {
  const ways: ((device: Device) => string[])[] = [
    (device) => controllersOf(device).map((hwId) => `${device.id} ${hwId}`),
    ({ hwId }) => [hwId],
    controllersOf,
  ];
  const pairs = new Map<Device, Device>();
  const unpaired = new Set(site.devices.values());
  for (const keysOf of ways) {
    const byKey = new Map(
      [...unpaired].flatMap((device) => keysOf(device).map((key) => [key, device] as const)),
    );
    for (const inFile of file.devices.values()) {
      if (pairs.has(inFile)) continue;
      const onPhone = keysOf(inFile)
        .flatMap((key) => byKey.get(key) ?? [])
        .find((device) => unpaired.delete(device));
      if (onPhone) pairs.set(inFile, onPhone);
    }
  }
  return pairs;
}

/** Compares two sites, and changes neither. */
export function planImport(site: Site, file: Site, now: number): ImportPlan {
  const poles = pairPoles(site, file);
  const plan: ImportPlan = {
    phone: site,
    file,
    matches: [],
    conflicts: [],
    added: [],
    removedInFile: [],
    removedOnPhone: [],
  };
  const onlyOnPhone = new Set(recordsOf(site));
  const isEmptyPhone = onlyOnPhone.size === 0;
  for (const inFile of recordsOf(file)) {
    const onPhone = isLamp(inFile) ? poles.get(inFile) : site.groups.get(inFile.id);
    if (onPhone) {
      onlyOnPhone.delete(onPhone);
      plan.matches.push(match(site, file, onPhone, inFile, now));
    } else if (!isEmptyPhone && removalKeysOf(inFile).some((key) => site.removals.has(key)))
      plan.removedOnPhone.push(inFile);
    else plan.added.push(inFile);
  }
  plan.conflicts = plan.matches.filter(({ differences }) => differences.length > 0);
  plan.removedInFile = [...onlyOnPhone].filter(
    (record) =>
      latest(...removalKeysOf(record).map((key) => file.removals.get(key)?.at)) >
      latest(record.chosenAt.presence),
  );
  return plan;
}

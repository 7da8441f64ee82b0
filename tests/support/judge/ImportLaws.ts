import { datesFrom, hidesSchedules, removalName, type ChoiceLedger, type Entry } from "./ChoiceLedger";
import { FIELDS, isSchedule, type ChosenValues, type Field } from "./ExportedChoices";

export interface ImportRequest {
  answer: "newer" | "replace" | "skip";
  removes: boolean;
  restores: boolean;
}

interface Import extends ImportRequest {
  phone: ChoiceLedger;
  file: ChoiceLedger;
  /** The phone's choices afterwards. */
  shown: Map<string, ChosenValues>;
  /** Controllers that have changed poles, so that the judge cannot tell whose they are. */
  swapped: ReadonlySet<string>;
  /** When a user of any phone last made, bound or restored each record. */
  addedAt: Map<string, number>;
  mayMisorder: (subject: string) => boolean;
  /** Told each "id field" that Replace makes a new choice. */
  onEdit: (edit: string) => void;
  now: number;
}

/** A pole's schedule that neither side has in force raises no question. */
function differences(mine: Entry, theirs: Entry) {
  const isSpare = (field: Field) =>
    mine.values.hwId && isSchedule(field) && ![mine.values.mode, theirs.values.mode].includes(field);
  return FIELDS.filter((field) => mine.values[field] !== theirs.values[field] && !isSpare(field));
}

/** To have no schedule of a mode is no choice. */
function dateOf({ values, dates }: Entry, field: Field) {
  return isSchedule(field) && values[field] === null ? -1 : dates[field];
}

/** Laws 1 and 3, field by field. */
function merged(id: string, mine: Entry, theirs: Entry, { answer, mayMisorder, onEdit, now }: Import): Entry {
  const asked = differences(mine, theirs);
  if (answer === "skip" && asked.length > 0) return mine;
  const entry = structuredClone(mine);
  for (const field of FIELDS) {
    const isNewer = dateOf(theirs, field) > dateOf(mine, field);
    if (isNewer || (answer === "replace" && asked.includes(field))) {
      entry.values[field] = theirs.values[field];
      entry.dates[field] = isNewer ? theirs.dates[field] : now;
      if (!isNewer) onEdit(`${id} ${field}`);
    }
    if (Number.isNaN(theirs.dates[field] + mine.dates[field]) || mayMisorder(`${id} ${field}`))
      entry.dates[field] = NaN;
  }
  return entry;
}

function counterpart(ledger: ChoiceLedger, id: string, { hwId }: ChosenValues) {
  return ledger.entries.get(id) ?? (hwId ? ledger.pole(hwId) : undefined);
}

function judgeRemovals({ phone, file, shown, swapped, addedAt, removes, restores, mayMisorder }: Import) {
  const complaints: string[] = [];
  const shownNames = new Set([...shown].map(([id, values]) => removalName(id, values)));
  for (const [id, { values }] of phone.entries) {
    const name = removalName(id, values);
    const mayGo = removes && (file.removals.has(name) || swapped.has(name));
    if (!shown.has(id) && !mayGo) complaints.push(`${values.name} was removed unasked`);
    const mustGo =
      removes &&
      !swapped.has(name) &&
      ![name, `${id} presence`].some(mayMisorder) &&
      file.removals.get(name)! > (addedAt.get(name) ?? 0);
    if (shown.has(id) && mustGo) complaints.push(`the removal of ${values.name} did not travel`);
  }
  for (const [id, { values }] of file.entries) {
    const name = removalName(id, values);
    if (swapped.has(name) || counterpart(phone, id, values)) continue;
    const isWelcome = restores || phone.entries.size === 0 || !phone.removals.has(name);
    if (isWelcome !== shownNames.has(name))
      complaints.push(`${values.name} ${isWelcome ? "was not imported" : "came back unasked"}`);
  }
  return complaints;
}

/** Brings the phone's ledger up to date, and gives all in which the import broke the laws. */
export function judgeImport(made: Import) {
  const { phone, file, shown, swapped, now } = made;
  const complaints = judgeRemovals(made);
  const entries = new Map<string, Entry>();
  for (const [id, values] of shown) {
    const [mine, theirs] = [phone.entries.get(id), counterpart(file, id, values)];
    const expected = mine && theirs ? merged(id, mine, theirs, made) : (mine ?? theirs);
    const isKnown = expected && ![values, mine?.values].some((each) => swapped.has(each?.hwId ?? ""));
    const isHidden = (field: Field) => isSchedule(field) && hidesSchedules(expected!);
    const dates = datesFrom((field) => (isKnown && !isHidden(field) ? expected.dates[field] : NaN));
    for (const field of FIELDS) {
      if (!Number.isNaN(dates[field]) && values[field] !== expected!.values[field])
        complaints.push(`the ${field} of ${values.name} is ${values[field]}, not ${expected!.values[field]}`);
    }
    entries.set(id, { values, dates });
  }

  for (const [id, values] of shown)
    if (phone.removals.has(removalName(id, values))) {
      made.addedAt.set(removalName(id, values), now);
      made.onEdit(`${id} presence`);
    }
  for (const [name, at] of file.removals) if (!phone.removals.has(name)) phone.removals.set(name, at);
  for (const [id, { values }] of phone.entries)
    if (!shown.has(id) && !phone.removals.has(removalName(id, values)))
      phone.removals.set(removalName(id, values), now);
  for (const [id, values] of shown) phone.removals.delete(removalName(id, values));
  phone.entries = entries;
  return complaints;
}

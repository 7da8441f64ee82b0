import { datesFrom, removalName, type ChoiceLedger, type Entry } from "./ChoiceLedger";
import { FIELDS, type ChosenValues, type Field } from "./ExportedChoices";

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
  now: number;
}

/** A pole's schedule that neither side has in force raises no question. */
function differences(mine: Entry, theirs: Entry) {
  const isSpare = (field: Field) =>
    mine.values.hwId &&
    (field === "time" || field === "photo") &&
    ![mine.values.mode, theirs.values.mode].includes(field);
  return FIELDS.filter((field) => mine.values[field] !== theirs.values[field] && !isSpare(field));
}

/** Laws 1 and 3, field by field. */
function merged(mine: Entry, theirs: Entry, { answer, now }: Import): Entry {
  const asked = differences(mine, theirs);
  if (answer === "skip" && asked.length > 0) return mine;
  const entry = structuredClone(mine);
  for (const field of FIELDS) {
    const isNewer = theirs.dates[field] > mine.dates[field];
    if (isNewer || (answer === "replace" && asked.includes(field))) {
      entry.values[field] = theirs.values[field];
      entry.dates[field] = isNewer ? theirs.dates[field] : now;
    }
    if (Number.isNaN(theirs.dates[field] + mine.dates[field])) entry.dates[field] = NaN;
  }
  return entry;
}

function counterpart(ledger: ChoiceLedger, id: string, { hwId }: ChosenValues) {
  return ledger.entries.get(id) ?? (hwId ? ledger.pole(hwId) : undefined);
}

function judgeRemovals({ phone, file, shown, swapped, removes, restores }: Import) {
  const complaints: string[] = [];
  const shownNames = new Set([...shown].map(([id, values]) => removalName(id, values)));
  for (const [id, { values }] of phone.entries) {
    const name = removalName(id, values);
    const mayGo = removes && (file.removals.has(name) || swapped.has(name));
    if (!shown.has(id) && !mayGo) complaints.push(`${values.name} was removed unasked`);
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
    const expected = mine && theirs ? merged(mine, theirs, made) : (mine ?? theirs);
    const isKnown = expected && ![values, mine?.values].some((each) => swapped.has(each?.hwId ?? ""));
    const dates = datesFrom((field) => (isKnown ? expected.dates[field] : NaN));
    for (const field of FIELDS) {
      if (!Number.isNaN(dates[field]) && values[field] !== expected!.values[field])
        complaints.push(`the ${field} of ${values.name} is ${values[field]}, not ${expected!.values[field]}`);
    }
    entries.set(id, { values, dates });
  }

  for (const [name, at] of file.removals) if (!phone.removals.has(name)) phone.removals.set(name, at);
  for (const [id, { values }] of phone.entries)
    if (!shown.has(id)) phone.removals.set(removalName(id, values), now);
  for (const [id, values] of shown) phone.removals.delete(removalName(id, values));
  phone.entries = entries;
  return complaints;
}

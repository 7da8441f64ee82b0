import type { ChoiceLedger } from "./ChoiceLedger";
import type { Heard } from "./ClockDifferences";
import { choicesInFile, type Field } from "./ExportedChoices";
import { judgeImport, type ImportRequest } from "./ImportLaws";
import type { LampLedger } from "./LampLedger";
import { JUDGED_SETTINGS, type JudgedSetting } from "./LampValues";
import type { Dealings, PhoneLedger } from "./PhoneLedger";
import type { Screens } from "./PhoneScreens";
import { findingsDropped } from "./RowRules";
import type { StreetJudge } from "./StreetJudge";

/** An export, with what the judge knows its phone to have known. */
export interface TradedFile {
  text: string;
  exportedAt: number;
  choices: ChoiceLedger;
  heldChoiceAt: Map<LampLedger, Dealings["heldChoiceAt"]>;
  chosenUntil: Map<LampLedger, Dealings["chosenUntil"]>;
  confirmed: LampLedger[];
  rows: Screens["rows"];
  heard: Heard;
}

const FIELDS_BEHIND: Record<JudgedSetting, Field[]> = {
  schedule: ["groupId", "mode", "time", "photo"],
  powerMode: ["groupId", "powerMode"],
  mesh: ["groupId"],
};

const withoutItsDate = (text: string) => text.replace(/"exportedAt".*/, "");

function rightlyConfirmed(judge: StreetJudge, phone: PhoneLedger) {
  return judge.lamps.filter(
    (lamp) => judge.trustsDatesOf(lamp) && phone.isUpToDateOn(lamp) && phone.row(lamp)?.word === "Confirmed",
  );
}

export function exportFrom(judge: StreetJudge, phone: PhoneLedger): TradedFile {
  judge.noteWhatIsChosen(phone);
  return {
    text: phone.world.export(),
    exportedAt: judge.now,
    choices: phone.choices.copy(),
    heldChoiceAt: new Map(judge.lamps.map((lamp) => [lamp, { ...phone.with(lamp).heldChoiceAt }])),
    chosenUntil: new Map(judge.lamps.map((lamp) => [lamp, new Map(phone.with(lamp).chosenUntil)])),
    confirmed: rightlyConfirmed(judge, phone),
    rows: phone.screens.rows,
    heard: judge.clocks.heardBy(phone, judge.now),
  };
}

function learnWhatWasHeld(phone: PhoneLedger, file: TradedFile) {
  for (const [lamp, dates] of file.heldChoiceAt) {
    const known = phone.with(lamp).heldChoiceAt;
    for (const setting of JUDGED_SETTINGS) {
      const at = dates[setting];
      if (at !== undefined && phone.row(lamp)) known[setting] = Math.max(at, known[setting] ?? 0);
    }
  }
}

/** But for a value whose choice is newer than one that the user has kept with Skip. */
function learnWhatWasChosen(
  { traits }: StreetJudge,
  phone: PhoneLedger,
  file: TradedFile,
  wasSkipped: boolean,
) {
  for (const [lamp, theirs] of file.chosenUntil) {
    const owners = [
      file.choices.pole(lamp.hwId),
      file.choices.entries.get(file.choices.groupIdOf(lamp.hwId)!),
    ];
    const mine = [
      phone.choices.pole(lamp.hwId),
      phone.choices.entries.get(file.choices.groupIdOf(lamp.hwId)!),
    ];
    const isNewer = (field: Field) =>
      owners.some(
        (each, place) =>
          each?.values[field] !== mine[place]?.values[field] &&
          each?.dates[field]! > mine[place]?.dates[field]!,
      );
    const left = JUDGED_SETTINGS.filter((setting) => wasSkipped && FIELDS_BEHIND[setting].some(isNewer)).map(
      (setting) => `${setting} ${file.choices.wanted(lamp.hwId, setting, traits).value}`,
    );
    const { chosenUntil } = phone.with(lamp);
    for (const [key, at] of theirs)
      if (!left.includes(key)) chosenUntil.set(key, Math.max(at, chosenUntil.get(key) ?? 0));
  }
}

/** Law 4. These lamps have not changed since the phone read them, so every file is older or agrees. */
function* newDoubts(
  { traits }: StreetJudge,
  phone: PhoneLedger,
  confirmed: LampLedger[],
  before: ChoiceLedger,
) {
  for (const lamp of confirmed) {
    if (lamp.hasBeen("swapped") || phone.isLinkedTo(lamp)) continue;
    // A frame that another phone has sent since, with no answer, is newer and does not agree.
    if (lamp.unansweredAt > phone.with(lamp).lastReadAt) continue;
    for (const setting of JUDGED_SETTINGS)
      if (before.wanted(lamp.hwId, setting, traits).value && phone.row(lamp)?.unsure.includes(setting))
        yield `lamp ${lamp.n} went from Confirmed to Unsure`;
  }
}

/** Law 1 for observations: what the file's phone has confirmed, and still holds, is done. */
function* lostReports(judge: StreetJudge, phone: PhoneLedger, file: TradedFile) {
  const { traits } = judge;
  const addressOf = (n: number) => phone.world.observed(n).mesh?.value?.address ?? undefined;
  for (const lamp of file.confirmed.filter((each) => judge.trustsDatesOf(each))) {
    const row = phone.row(lamp);
    // Such a lamp is owed a new address, whatever the file says.
    const sharesAddress = judge.lamps.some(
      ({ n }) => n !== lamp.n && addressOf(n) !== undefined && addressOf(n) === addressOf(lamp.n),
    );
    if (!row || sharesAddress || lamp.hasBeen("forget", "slow", "refuse")) continue;
    for (const setting of JUDGED_SETTINGS) {
      const { value, from } = lamp.held(setting);
      const wanted = [file.choices, phone.choices].map(
        (side) => side.wanted(lamp.hwId, setting, traits).value,
      );
      const isDone = value && from < file.exportedAt && wanted.every((each) => each === value);
      if (
        isDone &&
        [...row.owed, ...row.elsewhere].includes(setting) &&
        !phone.with(lamp).orders.has(setting)
      )
        yield `the ${setting} of lamp ${lamp.n} is not reported done`;
    }
  }
}

function* lostFindings(judge: StreetJudge, phone: PhoneLedger, file: TradedFile) {
  for (const lamp of judge.lamps.filter((each) => judge.trustsDatesOf(each)))
    yield* findingsDropped(lamp, file.rows.get(lamp.hwId), phone.row(lamp), judge.clocks.spanMs);
}

/** Imports the file, and holds the outcome to the first four laws. */
export async function importInto(
  judge: StreetJudge,
  phone: PhoneLedger,
  file: TradedFile,
  request: ImportRequest,
) {
  const { world } = phone;
  const { answer, ...removals } = request;
  const [confirmed, before] = [rightlyConfirmed(judge, phone), phone.choices.copy()];
  judge.noteWhatIsChosen(phone);
  await world.import(file.text, answer, removals);
  const after = world.export();
  const swapped = new Set(judge.lamps.flatMap((lamp) => (lamp.hasBeen("swapped") ? lamp.hwId : [])));
  const sides = { phone: phone.choices, file: file.choices, shown: choicesInFile(after) };
  const { clocks, addedAt, now } = judge;
  // Skip takes no date of a choice, and no phone keeps anything of a lamp that it has not bound.
  if (answer !== "skip" && judge.lamps.every(({ n }) => world.device(n))) clocks.hear(phone, file.heard);
  const mayMisorder = (subject: string) => clocks.mayMisorder(subject);
  const onEdit = (edit: string) => judge.noteEdits(phone, [edit]);
  const breaches = judgeImport({ ...request, ...sides, swapped, addedAt, mayMisorder, onEdit, now });
  judge.followChoices(phone, []);
  learnWhatWasHeld(phone, file);
  learnWhatWasChosen(judge, phone, file, answer === "skip");
  if (!judge.hasAllRecords) return;

  breaches.push(
    ...newDoubts(judge, phone, confirmed, before),
    ...lostReports(judge, phone, file),
    ...lostFindings(judge, phone, file),
  );
  // An empty phone takes a whole file.
  if (answer === "newer" && world.isIdle && phone.choices.entries.size > 0) {
    await world.import(file.text, answer, removals);
    if (withoutItsDate(world.export()) !== withoutItsDate(after)) breaches.push("a second one changed more");
  }
  judge.complain(phone, "import", breaches);
}

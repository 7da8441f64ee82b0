import type { LightingValue } from "../../../src/Lamps/Records";
import type { World } from "../World";
import { ClockDifferences } from "./ClockDifferences";
import { choicesInFile } from "./ExportedChoices";
import { judgeFrame } from "./Frames";
import { LampLedger } from "./LampLedger";
import { JUDGED_SETTINGS, scheduleText, type ControllerTraits } from "./LampValues";
import { followLink } from "./Links";
import { PhoneLedger } from "./PhoneLedger";
import { hasUnsavedData, resultRowsOf, screensOf } from "./PhoneScreens";
import {
  contradictionsInResult,
  contradictionsInSummaries,
  contradictionsInTally,
  untruthsInNewResult,
} from "./ResultRules";
import { findingsDropped, untruthsInConfirmed, untruthsInDate, untruthsInRow } from "./RowRules";
import { wronglyLeft } from "./WriteRules";

/** Watches a street from outside, and collects all that a phone claims or does against the rules. */
export class StreetJudge {
  readonly complaints: string[] = [];
  readonly lamps: LampLedger[];
  readonly phones: PhoneLedger[];
  /** False once a phone has died with results that it could not store. The judge cannot tell which they were. */
  hasAllRecords = true;
  readonly clocks = new ClockDifferences();
  /** When a user of any phone last bound or restored each record. */
  readonly addedAt = new Map<string, number>();
  private readonly lastStates = new Map<PhoneLedger, unknown[]>();
  private readonly judgedResults = new WeakSet<object>();
  private readonly runStarts = new Map<string, number>();

  constructor(
    worlds: World[],
    readonly traits: ControllerTraits,
  ) {
    const { street } = worlds[0]!;
    this.lamps = [...street.lamps.values()].map((lamp, place) => new LampLedger(place + 1, lamp));
    this.phones = worlds.map((world, place) => new PhoneLedger(`phone ${place}`, world, traits));
    for (const { clockErrorMs } of worlds) this.clocks.noteError(clockErrorMs);
    const deliver = street.deliver.bind(street);
    street.deliver = (lamp, packet) => {
      judgeFrame(this, this.lamp(lamp.hwId), packet);
      return deliver(lamp, packet);
    };
  }

  get now() {
    return this.phones[0]!.world.clock.now();
  }

  lamp(hwId: string) {
    return this.lamps.find((lamp) => lamp.hwId === hwId)!;
  }

  trustsDatesOf(lamp: LampLedger) {
    return this.hasAllRecords && !this.clocks.mayMisorder(lamp.hwId);
  }

  keptText(value: LightingValue) {
    return typeof value === "string" ? value : scheduleText(value, this.traits.brightnessStep);
  }

  complain(phone: PhoneLedger, about: string, untruths: Iterable<string>) {
    for (const untruth of untruths) this.complaints.push(`${phone.name}, ${about}: ${untruth}`);
  }

  noteChangeUnseen(lamp: LampLedger, phones = this.phones) {
    for (const phone of phones) phone.with(lamp).changedUnseenAt = this.now;
  }

  /** The user's action may change the choices that start with one of `mayChange`, and no others. */
  async userChooses<T>(phone: PhoneLedger, mayChange: string[], action: () => Promise<T>) {
    const result = await action();
    this.followChoices(phone, mayChange);
    return result;
  }

  /** What could not be stored dies with the app. */
  async restart(phone: PhoneLedger) {
    const losesData = hasUnsavedData(phone.world);
    await phone.world.restart();
    if (!losesData) return;
    this.hasAllRecords = false;
    phone.choices.follow(choicesInFile(phone.world.export()), NaN);
    for (const lamp of this.lamps) this.noteChangeUnseen(lamp, [phone]);
  }

  /** To be called between any two timers. */
  look() {
    for (const lamp of this.lamps) lamp.noteTroubles(this.now);
    for (const phone of this.phones) {
      const { site, radio, street, clock, clockErrorMs, engine } = phone.world;
      const choices = [site.groups, site.devices, site.segments];
      const records = [site.observations, site.lampNotes, site.verdicts, clockErrorMs, clock.offsetMin];
      const state = [
        ...choices,
        ...records,
        radio.links.size,
        street.linkedLamps.size,
        engine.runs.getState(),
      ];
      const firstChange = state.findIndex((part, place) => part !== this.lastStates.get(phone)?.[place]);
      if (firstChange < 0) continue;
      this.lastStates.set(phone, state);
      if (firstChange < choices.length) this.followChoices(phone, [...phone.awaited], false);
      else if (firstChange < choices.length + records.length) phone.screens = screensOf(phone.world);
      for (const lamp of this.lamps) followLink(phone, lamp, this.now);
      for (const lamp of this.lamps) this.judgeRow(phone, lamp);
      this.judgeRuns(phone);
      this.complain(phone, "Home", contradictionsInTally(phone));
    }
  }

  /** Brings the phone's ledger up to date with its export. */
  followChoices(phone: PhoneLedger, mayChange: string[], isUsersDoing = true) {
    const unbound = this.lamps.filter(({ hwId }) => !phone.choices.pole(hwId));
    this.noteWhatIsChosen(phone);
    const changes = phone.choices.follow(choicesInFile(phone.world.export()), this.now);
    for (const { hwId } of unbound) if (phone.choices.pole(hwId)) this.addedAt.set(hwId, this.now);
    this.noteEdits(phone, changes);
    const unasked = changes.filter((change) => !mayChange.some((start) => change.startsWith(start)));
    this.complain(phone, "changed unasked", unasked);
    const rowsBefore = phone.screens.rows;
    phone.screens = screensOf(phone.world);
    for (const lamp of this.lamps) {
      const dealings = phone.with(lamp);
      const poleId = [...phone.choices.entries].find(([, { values }]) => values.hwId === lamp.hwId)?.[0];
      if (dealings.poleId && dealings.poleId !== poleId) lamp.forgottenAt = this.now;
      dealings.poleId = poleId;
      if (rowsBefore.has(lamp.hwId) !== (phone.row(lamp) !== undefined) && mayChange.length > 0)
        this.clocks.noteEvent(phone, lamp.hwId, this.now);
      lamp.boundAt = this.addedAt.get(lamp.hwId) ?? 0;
      if (dealings.link && isUsersDoing) dealings.link.wasAnnounced = true;
      if (!phone.row(lamp)) dealings.heldChoiceAt = {};
      for (const setting of JUDGED_SETTINGS) lamp.noteChosen(setting, phone.wanted(lamp, setting));
    }
  }

  /** Each is "id field". An edit of a group is also one for each lamp that some phone has in it. */
  noteEdits(phone: PhoneLedger, edits: string[]) {
    for (const edit of edits) {
      const [id, field] = edit.split(" ");
      const isAbout = ({ hwId }: LampLedger) =>
        this.phones.some(
          ({ choices }) =>
            choices.entries.get(id!)?.values.hwId === hwId || choices.pole(hwId)?.values.groupId === id,
        );
      const lamps = field === "name" ? [] : this.lamps.filter(isAbout);
      for (const subject of [edit, ...lamps.map(({ hwId }) => hwId)])
        this.clocks.noteEvent(phone, subject, this.now);
    }
  }

  /** To be called before the phone's choices change or leave it in a file. */
  noteWhatIsChosen(phone: PhoneLedger) {
    for (const lamp of this.lamps)
      for (const setting of JUDGED_SETTINGS)
        phone.with(lamp).chosenUntil.set(`${setting} ${phone.wanted(lamp, setting).value}`, this.now);
  }

  private judgeRow(phone: PhoneLedger, lamp: LampLedger) {
    const row = phone.row(lamp);
    if (!row) return void (phone.with(lamp).lastRow = undefined);
    const about = `lamp ${lamp.n}`;
    const dealings = phone.with(lamp);
    if (this.trustsDatesOf(lamp) && !lamp.hasBeen("swapped"))
      this.complain(phone, about, findingsDropped(lamp, dealings.lastRow, row, this.clocks.spanMs));
    dealings.lastRow = row;
    if (phone.isLinkedTo(lamp) && row.isUnanswered) lamp.unansweredAt = this.now;
    this.complain(phone, about, untruthsInConfirmed(phone, lamp, row));
    this.complain(phone, about, untruthsInRow(phone, lamp, row));
    if (!this.trustsDatesOf(lamp)) return;
    this.complain(phone, about, untruthsInDate(phone, lamp, row, this.clocks.spanMs));
    this.complain(phone, about, wronglyLeft(phone, lamp, row));
  }

  private judgeRuns(phone: PhoneLedger) {
    for (const run of phone.world.engine.runs.getState()) {
      const key = `${phone.name} ${run.id}`;
      const startedAt = this.runStarts.get(key) ?? this.now;
      this.runStarts.set(key, startedAt);
      this.complain(phone, run.operation, contradictionsInSummaries(phone, run));
      for (const { hwId, result } of resultRowsOf(run)) {
        if (!result) continue;
        const lamp = this.lamp(hwId);
        const about = `${run.operation} of lamp ${lamp.n}`;
        this.complain(phone, about, contradictionsInResult(phone, lamp, run, result));
        if (this.judgedResults.has(result)) continue;
        this.judgedResults.add(result);
        const wasTaken = this.phones.some(
          (other) => other !== phone && other.with(lamp).linkedUntil >= startedAt,
        );
        const wasReachable = lamp.troubledUntil < startedAt && !wasTaken;
        this.complain(phone, about, untruthsInNewResult(phone, lamp, run, result, wasReachable));
      }
    }
  }
}

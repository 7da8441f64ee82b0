import type { LightingValue } from "../../../src/Lamps/Records";
import type { SimulatedLamp } from "../../../src/Simulator/SimulatedLamp";
import type { World } from "../World";
import type { ChoiceLedger } from "./ChoiceLedger";
import { choicesInFile } from "./ExportedChoices";
import { judgeImport, type ImportRequest } from "./ImportLaws";
import { LampLedger } from "./LampLedger";
import {
  JUDGED_SETTINGS,
  scheduleText,
  valuesIn,
  type ControllerTraits,
  type JudgedSetting,
} from "./LampValues";
import { PhoneLedger, type Dealings } from "./PhoneLedger";
import {
  hasUnsavedData,
  isBeingSentTo,
  isInARun,
  isToBeUpdated,
  lastReadBackId,
  resultRowsOf,
  screensOf,
} from "./PhoneScreens";
import {
  contradictionsInResult,
  contradictionsInSummaries,
  contradictionsInTally,
  untruthsInNewResult,
} from "./ResultRules";
import { untruthsInConfirmed, untruthsInDate, untruthsInRow } from "./RowRules";
import { mayBeWritten, mustBeWritten } from "./WriteRules";

/** An export, with what the judge knows its phone to have known. */
export interface TradedFile {
  text: string;
  choices: ChoiceLedger;
  heldChoiceAt: Dealings["heldChoiceAt"][];
  /** The lamps that its phone rightly showed as Confirmed. */
  confirmed: LampLedger[];
  exportedAt: number;
}

const withoutItsDate = (text: string) => text.replace(/"exportedAt".*/, "");

/** Watches a street from outside, and collects all that a phone claims or does against the rules. */
export class StreetJudge {
  readonly complaints: string[] = [];
  readonly lamps: LampLedger[];
  readonly phones: PhoneLedger[];
  /** False once some phone's clock has been wrong: dates then settle nothing. */
  trustsDates = true;
  private readonly firstChosen = new Map<string, Map<string | null | undefined, number>>();
  private readonly addedAt = new Map<string, number>();
  private readonly lastStates = new Map<PhoneLedger, unknown[]>();
  private readonly judgedResults = new WeakSet<object>();
  private readonly runStarts = new Map<string, number>();
  private readonly lastLinks = new Map<LampLedger, Map<PhoneLedger, number>>();

  constructor(
    worlds: World[],
    private readonly traits: ControllerTraits,
  ) {
    const { street } = worlds[0]!;
    this.lamps = [...street.lamps.values()].map((lamp, place) => new LampLedger(place + 1, lamp));
    this.phones = worlds.map((world, place) => new PhoneLedger(`phone ${place}`, world, traits));
    for (const lamp of this.lamps) this.lastLinks.set(lamp, new Map());
    const deliver = street.deliver.bind(street);
    street.deliver = (lamp, packet) => {
      this.judgeFrame(lamp, packet);
      return deliver(lamp, packet);
    };
  }

  get now() {
    return this.phones[0]!.world.clock.now();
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
    this.trustsDates = false;
    phone.choices.follow(choicesInFile(phone.world.export()), NaN);
    for (const lamp of this.lamps) this.noteChangeUnseen(lamp, [phone]);
  }

  export(phone: PhoneLedger): TradedFile {
    const heldChoiceAt = this.lamps.map((lamp) => ({ ...phone.with(lamp).heldChoiceAt }));
    return {
      text: phone.world.export(),
      choices: phone.choices.copy(),
      heldChoiceAt,
      confirmed: this.rightlyConfirmed(phone),
      exportedAt: this.now,
    };
  }

  /** Holds the import to the four laws. */
  async import(phone: PhoneLedger, file: TradedFile, request: ImportRequest) {
    const { world } = phone;
    const { answer, ...removals } = request;
    const sure = this.rightlyConfirmed(phone);
    const before = phone.choices.copy();
    await world.import(file.text, answer, removals);
    const after = world.export();
    const swapped = new Set(this.lamps.flatMap((lamp) => (lamp.hasBeen("swapped") ? lamp.hwId : [])));
    const sides = { phone: phone.choices, file: file.choices, shown: choicesInFile(after) };
    const breaches = judgeImport({ ...request, ...sides, swapped, addedAt: this.addedAt, now: this.now });
    this.followChoices(phone, []);
    this.lamps.forEach((lamp, place) => {
      const known = phone.with(lamp).heldChoiceAt;
      for (const setting of JUDGED_SETTINGS) {
        const at = file.heldChoiceAt[place]![setting];
        if (at !== undefined && phone.row(lamp)) known[setting] = Math.max(at, known[setting] ?? 0);
      }
    });
    if (!this.trustsDates) return;

    for (const lamp of sure)
      if (
        phone
          .row(lamp)
          ?.unsure.some(
            (setting) => setting !== "clock" && before.wanted(lamp.hwId, setting, this.traits).value,
          ) &&
        !swapped.has(lamp.hwId) &&
        !phone.isLinkedTo(lamp)
      )
        breaches.push(`lamp ${lamp.n} went from Confirmed to Unsure`);
    for (const lamp of file.confirmed) {
      const row = phone.row(lamp);
      for (const setting of JUDGED_SETTINGS) {
        const { value, from } = lamp.held(setting);
        const isDone =
          from < file.exportedAt &&
          value &&
          [file.choices, phone.choices].every(
            (choices) => choices.wanted(lamp.hwId, setting, this.traits).value === value,
          );
        const isShownUndone =
          row && [...row.owed, ...row.elsewhere].includes(setting) && !row.text.includes("Shares");
        if (
          isDone &&
          isShownUndone &&
          !phone.with(lamp).orders.has(setting) &&
          !lamp.hasBeen("forget", "slow", "refuse")
        )
          breaches.push(`the ${setting} of lamp ${lamp.n} is not reported done`);
      }
    }
    if (answer === "newer" && world.isIdle && phone.choices.entries.size > 0) {
      await world.import(file.text, answer, removals);
      if (withoutItsDate(world.export()) !== withoutItsDate(after))
        breaches.push("a second one changed more");
    }
    this.complain(phone, "import", breaches);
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
      for (const lamp of this.lamps) this.followLink(phone, lamp);
      for (const lamp of this.lamps) this.judgeRow(phone, lamp);
      this.judgeRuns(phone);
      this.complain(phone, "Home", contradictionsInTally(phone));
    }
  }

  private rightlyConfirmed(phone: PhoneLedger) {
    return this.lamps.filter((lamp) => phone.isUpToDateOn(lamp) && phone.row(lamp)?.word === "Confirmed");
  }

  private firstChosenFor(lamp: LampLedger, setting: JudgedSetting) {
    const key = `${lamp.n} ${setting}`;
    if (!this.firstChosen.has(key)) this.firstChosen.set(key, new Map());
    return this.firstChosen.get(key)!;
  }

  private followChoices(phone: PhoneLedger, mayChange: string[], isUsersDoing = true) {
    const unbound = this.lamps.filter(({ hwId }) => !phone.choices.pole(hwId));
    const changes = phone.choices.follow(choicesInFile(phone.world.export()), this.now);
    for (const { hwId } of unbound) if (phone.choices.pole(hwId)) this.addedAt.set(hwId, this.now);
    const unasked = changes.filter((change) => !mayChange.some((start) => change.startsWith(start)));
    this.complain(phone, "changed unasked", unasked);
    phone.screens = screensOf(phone.world);
    for (const lamp of this.lamps) {
      const dealings = phone.with(lamp);
      lamp.boundAt = this.addedAt.get(lamp.hwId) ?? 0;
      if (dealings.link && isUsersDoing) dealings.link.wasAnnounced = true;
      if (!phone.row(lamp)) dealings.heldChoiceAt = {};
      for (const setting of JUDGED_SETTINGS) {
        const { value, at } = phone.wanted(lamp, setting);
        const known = this.firstChosenFor(lamp, setting);
        known.set(value, Math.min(at || 0, known.get(value) ?? Infinity));
      }
    }
  }

  private followLink(phone: PhoneLedger, lamp: LampLedger) {
    const dealings = phone.with(lamp);
    const { link } = dealings;
    const isLinked = phone.isLinkedTo(lamp);
    if (isLinked || link) this.lastLinks.get(lamp)!.set(phone, isLinked ? Infinity : this.now);
    if (isLinked && !link) {
      dealings.framesOnLastLink = 0;
      dealings.link = {
        wasAnnounced: isToBeUpdated(phone.row(lamp)) || !phone.isUpToDateOn(lamp),
        lastReadBackId: lastReadBackId(phone.world, lamp.n),
        writes: new Set(),
      };
    }
    if (isLinked) return;
    dealings.link = undefined;
    const readBackId = link?.readAt && lastReadBackId(phone.world, lamp.n);
    if (readBackId && readBackId !== link.lastReadBackId && !phone.row(lamp)?.unsure.length) {
      if (link.readAt! > (dealings.changedUnseenAt ?? 0)) dealings.changedUnseenAt = undefined;
      if (phone.isUpToDateOn(lamp)) this.noteReadBack(phone, lamp, link.readAt!);
    }
    // The app holds no order that it does not show.
    const isShown = isToBeUpdated(phone.row(lamp)) || isInARun(phone.world, lamp.hwId);
    const canBeRetried = phone.world.engine.runs
      .getState()
      .some((run) =>
        resultRowsOf(run).some(({ hwId, result }) => hwId === lamp.hwId && result?.status !== "ok"),
      );
    if (!isShown && !canBeRetried && !hasUnsavedData(phone.world)) dealings.orders.clear();
  }

  private noteReadBack(phone: PhoneLedger, lamp: LampLedger, readAt: number) {
    const dealings = phone.with(lamp);
    dealings.lastReadAt = this.now;
    for (const setting of JUDGED_SETTINGS) {
      const { value, at } = phone.wanted(lamp, setting);
      const held = lamp.held(setting);
      if (value && value === held.value && at < readAt && held.from < readAt)
        dealings.heldChoiceAt[setting] = at;
    }
  }

  private judgeFrame(real: SimulatedLamp, packet: Uint8Array) {
    const lamp = this.lamps.find((each) => each.real === real)!;
    const sender = this.phones.find((phone) => phone.isLinkedTo(lamp))!;
    this.followLink(sender, lamp);
    const dealings = sender.with(lamp);
    const link = dealings.link!;
    const obeyed = { ...real, ...lamp.settled, memory: { ...lamp.settled.memory } };
    const { command } = sender.world.street.firmware.receive(obeyed, packet, this.now)!;
    dealings.framesOnLastLink++;
    if (command === "readSettings" || command === "readClock") {
      // A slow lamp tells what is about to be untrue.
      if (this.now <= lamp.appliesLastWriteAt) this.noteChangeUnseen(lamp, [sender]);
      if (command === "readSettings") link.readAt = this.now;
      lamp.noteRead(this.now);
    }
    if (/^read|Test$|logIn/.test(command) || real.fault === "silent" || real.fault === "drop") return;

    for (const setting of lamp.changesTo(valuesIn(obeyed.memory))) {
      if (link.writes.has(setting)) continue;
      link.writes.add(setting);
      if (this.trustsDates && !mayBeWritten(sender, lamp, setting, this.firstChosenFor(lamp, setting)))
        this.complain(sender, `lamp ${lamp.n}`, [
          `its ${setting} ${lamp.held(setting).value} was replaced unasked`,
        ]);
      if (!link.wasAnnounced && !(dealings.orders.has(setting) && isBeingSentTo(sender.world, lamp.hwId)))
        this.complain(sender, `lamp ${lamp.n}`, [
          `its ${setting} was written, though its row did not say so`,
        ]);
    }
    if (this.traits.writesInParts && command.endsWith("Schedule")) dealings.orders.add("schedule");
    const others = this.phones.filter((phone) => phone !== sender);
    this.noteChangeUnseen(lamp, real.fault === "forget" ? this.phones : others);
    if (real.fault === "forget") return;
    for (const setting of link.writes) delete dealings.heldChoiceAt[setting];
    lamp.noteState(obeyed, this.now, sender.world);
    if (real.applyDelayMs > 0) lamp.appliesLastWriteAt = this.now + real.applyDelayMs;
  }

  private judgeRow(phone: PhoneLedger, lamp: LampLedger) {
    const row = phone.row(lamp);
    if (!row) return;
    const about = `lamp ${lamp.n}`;
    this.complain(phone, about, untruthsInConfirmed(phone, lamp, row));
    if (this.trustsDates) this.complain(phone, about, untruthsInDate(phone, lamp, row));
    this.complain(phone, about, untruthsInRow(phone, lamp, row));
    if (!this.trustsDates || !phone.isUpToDateOn(lamp)) return;
    for (const setting of JUDGED_SETTINGS) {
      const isLeft =
        row.elsewhere.includes(setting) && (setting === "mesh" || !row.elsewhere.includes("mesh"));
      if (
        isLeft &&
        !row.unsure.includes(setting) &&
        mustBeWritten(phone, lamp, setting, this.firstChosenFor(lamp, setting))
      )
        this.complain(phone, about, [`its ${setting} is taken for a change made elsewhere`]);
    }
  }

  private judgeRuns(phone: PhoneLedger) {
    for (const run of phone.world.engine.runs.getState()) {
      const key = `${phone.name} ${run.id}`;
      const startedAt = this.runStarts.get(key) ?? this.now;
      this.runStarts.set(key, startedAt);
      this.complain(phone, run.operation, contradictionsInSummaries(phone, run));
      for (const { hwId, result } of resultRowsOf(run)) {
        if (!result) continue;
        const lamp = this.lamps.find((each) => each.hwId === hwId)!;
        const about = `${run.operation} of lamp ${lamp.n}`;
        this.complain(phone, about, contradictionsInResult(phone, lamp, run, result));
        if (this.judgedResults.has(result)) continue;
        this.judgedResults.add(result);
        const wasTaken = [...this.lastLinks.get(lamp)!].some(
          ([other, at]) => other !== phone && at >= startedAt,
        );
        const wasReachable = lamp.troubledUntil < startedAt && !wasTaken;
        this.complain(phone, about, untruthsInNewResult(phone, lamp, run, result, wasReachable));
      }
    }
  }
}

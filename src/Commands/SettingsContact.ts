import { addLogEntry, closeLogEntry } from "../Edits/HistoryEdits";
import {
  recordDrift,
  recordHeld,
  recordResetIfClockShowsOne,
  recordSync,
  valuesOfReport,
} from "../Edits/ObservationEdits";
import { setOrder } from "../Edits/Orders";
import { noteWrite, recordAcknowledged, recordUnkept } from "../Edits/WriteEdits";
import { isClockWrong, isUnsettled, lampNeeds, type LampNeeds } from "../Lamps/LampNeeds";
import type { SettingsReport } from "../Lamps/LampReports";
import { addressToJoinWith } from "../Lamps/MeshAddress";
import { SETTINGS, type Device, type Setting } from "../Lamps/Records";
import { notesOf, type Site } from "../Lamps/Site";
import { sameJson, sameValue, withoutSegmentIds, type SettingValue } from "../Lamps/Values";
import type { LampProtocol } from "../Protocol/LampProtocol";
import type { SiteDraft } from "../Storage/SiteDraft";
import { localTimeOf, SECOND, watchForClockJump } from "../Time/Clock";
import { nextStep, requestFor, type ContactState } from "./ContactPlan";
import { LampContact } from "./LampContact";
import { finalFailure, type Failure } from "./LampResult";

/** A read-back can bring out more that is owed, such as after a reset, and so can a Save made meanwhile. */
const MAX_STEPS = 4 * (SETTINGS.length + 1);
/** Some controllers acknowledge a write before they apply it. */
const APPLY_MS = SECOND;

const NOT_KEPT = finalFailure("Accepted the setting but did not keep it");
const CANNOT_REPORT = finalFailure("It cannot report its settings, so they must be sent again");
const STILL_OWED: Failure = { status: "failed", reason: "Its settings changed while they were being sent" };

interface Acknowledgement {
  value: SettingValue | null;
  logId: string;
  /** Once the phone's clock has jumped, nobody knows which time the lamp was given. */
  isVoid: () => boolean;
}

interface ReadBack {
  report?: SettingsReport;
  driftS: number | null;
}

/** As far as is known. A lamp that refused is asked again all the same. */
export function canReadBack(site: Site, protocol: LampProtocol, hwId: string): boolean {
  return protocol.canReadSettings && !notesOf(site, hwId).refusesReadBack;
}

/** The lamp read its clock at some moment of the exchange, so only what lies outside that span is drift. */
function driftOf(lampTime: number, phoneTime: number, exchangeMs: number): number {
  const nearest = Math.min(phoneTime, Math.max(phoneTime - exchangeMs, lampTime));
  return Math.round((lampTime - nearest) / SECOND) || 0;
}

function valueToWrite(draft: SiteDraft, device: Device, setting: Setting): SettingValue | null | undefined {
  const needs = lampNeeds(draft, device);
  const place = setting === "mesh" && needs.mesh.chosen.value;
  return place
    ? { ...place, address: addressToJoinWith(draft.site, device) }
    : withoutSegmentIds(needs[setting].chosen.value);
}

/** A contact that writes and reads back settings, step by step as `nextStep` plans them. */
export class SettingsContact extends LampContact implements ContactState {
  readonly forced = new Set<Setting>();
  readonly skipped = new Map<Setting, Failure>();
  readonly acknowledged = new Map<Setting, Acknowledgement>();
  told: ContactState["told"];
  private readonly unkept = new Set<Setting>();

  get needs(): LampNeeds | undefined {
    const { device, setup } = this;
    return device && lampNeeds(setup.store, device);
  }

  isSettled(settings: readonly Setting[]): boolean {
    const { needs } = this;
    return !needs || !settings.some((setting) => isUnsettled(needs[setting]));
  }

  override forgetTimeouts(): boolean {
    for (const [setting, { status }] of this.skipped) if (status === "timeout") this.skipped.delete(setting);
    if (this.missed.get("readSettings")?.status === "timeout") this.told = undefined;
    return super.forgetTimeouts();
  }

  /** Sends what is owed of these settings, and ends with the lamp's own word on them. */
  async settle(scope: readonly Setting[], mustSettle = scope): Promise<void> {
    const { store, protocol } = this.setup;
    for (let steps = 0; steps < MAX_STEPS; steps++) {
      const { needs } = this;
      const step =
        needs && nextStep(needs, scope, this, canReadBack(store.site, protocol, this.connection.hwId));
      if (!step) break;
      try {
        await (step === "readBack" ? this.readBack() : this.write(step));
      } catch (error) {
        // With nothing to say against them, the acknowledgements stand.
        const wasLastStep = step === "readBack" && this.acknowledged.size > 0;
        await this.record((draft, device) => this.takeAcknowledgements(draft, device, SETTINGS));
        if (wasLastStep && this.isSettled(mustSettle)) return;
        throw error;
      }
    }
    for (const setting of mustSettle) {
      // The read-back can show that a frame whose answer was lost has arrived.
      const failure = this.skipped.get(setting);
      if (failure?.status === "failed" || !this.isSettled([setting])) this.fail(failure);
    }
    if (!this.isSettled(mustSettle)) this.fail(this.reasonForDoubt);
  }

  /** Sends what is chosen at that very moment. A `leave` goes to a member, and with `unlists` ends its membership. */
  async write(setting: Setting, leave?: { unlists: boolean }): Promise<void> {
    const { store, clock } = this.setup;
    const sending = await store.change(
      this.ifBound((draft, device) => {
        const value = leave ? null : valueToWrite(draft, device, setting);
        if (value === undefined) return undefined;
        const request = requestFor(setting, value);
        this.connection.throwIfUnusable();
        const failure = this.connection.failureToEncode(request);
        if (failure) return void this.skipped.set(setting, failure);
        const takeBack = noteWrite(draft, device.hwId, { setting, value, ...leave });
        // A value that is left half written would otherwise be taken for a change made elsewhere.
        if (this.connection.frameCountOf(request) > 1) setOrder(draft, device.hwId, setting, true);
        const logId = addLogEntry(draft, device, {
          command: request.command,
          status: "pending",
          error: null,
        });
        return { value, request, logId, takeBack };
      }),
    );
    this.forced.delete(setting);
    if (!sending) return;
    const { value, request, logId, takeBack } = sending;
    const isVoid = setting === "clock" ? watchForClockJump(clock) : () => false;
    const answer = await this.send(request, { logId, onAttempt: isVoid });
    if (!answer.failure) {
      this.acknowledged.set(setting, { value, logId, isVoid });
      if (setting === "schedule")
        await this.record((draft, { hwId }) => setOrder(draft, hwId, "clock", true));
      return;
    }
    this.skipped.set(setting, answer.failure);
    // A lossy radio looks the same as a lamp that ignores the command, so a timeout raises no finding.
    if (answer.failure.status === "timeout") return;
    this.unkept.add(setting);
    await this.record((draft, { hwId }) => {
      recordUnkept(draft, hwId, [setting]);
      if (answer.changedNothing) takeBack(draft);
    });
  }

  /** Asks what the lamp holds: all its settings if it can tell them, or else its clock. */
  async readBack(): Promise<void> {
    let answer = await this.askWhatItHolds();
    if (answer && this.contradictedBy(answer).length > 0) {
      // Should the second read fail, these are in doubt and no longer merely unverified.
      const doubted = new Map(this.acknowledged);
      this.acknowledged.clear();
      await this.connection.pause(APPLY_MS);
      answer = (await this.askWhatItHolds()) ?? answer;
      doubted.forEach((acknowledgement, setting) => this.acknowledged.set(setting, acknowledgement));
    }
    const isFirstWord = !this.told && this.acknowledged.size === 0;
    const readBack = answer;
    this.told = !readBack ? "nothing" : readBack.report ? "settings" : "clock";
    if (readBack) this.found.driftS = readBack.driftS;
    await this.record((draft, device) => {
      const lacksReadBack = this.lacksReadBack(draft.site, readBack);
      draft.editNotes(device.hwId, { refusesReadBack: lacksReadBack || undefined });
      if (!readBack) return this.takeAcknowledgements(draft, device, SETTINGS);
      if (isFirstWord && !canReadBack(draft.site, this.setup.protocol, device.hwId))
        recordResetIfClockShowsOne(draft, device, readBack.driftS);
      this.recordReadBack(draft, device, readBack);
    });
    this.acknowledged.clear();
  }

  private get reasonForDoubt(): Failure {
    if (this.told === "settings") return STILL_OWED;
    const missed = this.missed.get(this.told === "clock" ? "readSettings" : "readClock");
    return missed && (missed.status === "timeout" || this.told === "nothing") ? missed : CANNOT_REPORT;
  }

  /** It refuses the read but not every read, or has let it time out twice on this link. */
  private lacksReadBack(site: Site, readBack: ReadBack | undefined): boolean {
    const missed = this.missed.get("readSettings");
    const isShown =
      missed?.status === "timeout" ? this.askedAgain.has("readSettings") : readBack !== undefined;
    return missed !== undefined && (isShown || !!notesOf(site, this.connection.hwId).refusesReadBack);
  }

  private async askWhatItHolds(): Promise<ReadBack | undefined> {
    const { protocol, clock } = this.setup;
    const settings = protocol.canReadSettings ? await this.send({ command: "readSettings" }) : undefined;
    const answer = settings && !settings.failure ? settings : await this.send({ command: "readClock" });
    if (answer.failure) return undefined;
    const report =
      answer === settings ? this.connection.decodeReply("readSettings", answer.acknowledgements) : undefined;
    const { localTime } = report ?? this.connection.decodeReply("readClock", answer.acknowledgements);
    return {
      report,
      driftS: localTime === null ? null : driftOf(localTime, localTimeOf(clock), answer.tookMs),
    };
  }

  private contradictedBy({ report, driftS }: ReadBack): Setting[] {
    const { device } = this;
    const held = report && device && valuesOfReport(this.setup.store.site, device, report);
    return [...this.acknowledged].flatMap(([setting, { value, isVoid }]) => {
      if (setting === "clock") return isClockWrong(driftS) && !isVoid() ? setting : [];
      const isKept = !held || (setting === "mesh" ? sameJson : sameValue)(held[setting], value);
      return isKept ? [] : setting;
    });
  }

  private recordReadBack(draft: SiteDraft, device: Device, readBack: ReadBack): void {
    const { hwId } = device;
    const { report, driftS } = readBack;
    const dropped = this.contradictedBy(readBack);
    for (const setting of dropped) {
      closeLogEntry(draft, this.acknowledged.get(setting)?.logId ?? "", {
        status: "failed",
        error: NOT_KEPT.reason,
      });
      this.unkept.add(setting);
      this.skipped.set(setting, NOT_KEPT);
    }
    // A lamp that drops one write may have dropped the time too, however right its clock is.
    if (dropped.length > 0 && this.acknowledged.has("clock")) this.skipped.set("clock", NOT_KEPT);
    else if (this.acknowledged.get("clock")?.isVoid() === false) recordSync(draft, hwId);
    if (!report) this.takeAcknowledgements(draft, device, ["schedule", "powerMode", "mesh"]);
    const held = report && valuesOfReport(draft.site, device, report);
    recordHeld(draft, draft.device(device.id), { ...held, clock: recordDrift(draft, hwId, driftS) });
    recordUnkept(draft, hwId, this.unkept);
  }

  private takeAcknowledgements(draft: SiteDraft, device: Device, settings: readonly Setting[]): void {
    const canBeRead = this.told !== "clock" && canReadBack(draft.site, this.setup.protocol, device.hwId);
    const taken = [...this.acknowledged].filter(
      ([setting, { isVoid }]) => settings.includes(setting) && !isVoid(),
    );
    const values = Object.fromEntries(taken.map(([setting, { value }]) => [setting, value]));
    recordAcknowledged(draft, device, values, canBeRead);
    for (const setting of settings) this.acknowledged.delete(setting);
  }
}

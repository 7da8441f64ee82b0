import { recordReadBack } from "../Edits/Evidence/RecordReadBack";
import { recordAcknowledgement, recordRefusal, recordSending } from "../Edits/Evidence/RecordWrite";
import type { SentWrite, SettingWrite } from "../Edits/Evidence/SettingWrite";
import { addLogEntry, closeLogEntry, INTERRUPTED, type LogEnding } from "../Edits/HistoryEdits";
import { orderClockSync } from "../Edits/Orders";
import type { TestSample } from "../Lamps/LampReports";
import type { Device, Setting } from "../Lamps/Records";
import type { Site } from "../Lamps/Site";
import type { LampProtocol, ReadCommand, Replies, Request } from "../Protocol/LampProtocol";
import type { SiteDraft } from "../Storage/SiteDraft";
import type { SiteStore } from "../Storage/SiteStore";
import { localTimeOf, SECOND, watchForClockJump, type Clock } from "../Time/Clock";
import type { CommandAnswer, LampConnection } from "./LampConnection";
import { finalFailure, LampFailed, type Failure, type Found } from "./LampResult";
import { boundDevice, type LampReference } from "./Run";
import { canReadBack, requestFor } from "./SettingRequests";

const NOT_KEPT = finalFailure("Accepted the setting but did not keep it");

export interface ConnectedLampSetup {
  store: SiteStore;
  clock: Clock;
  protocol: LampProtocol;
  onSample: (sample: TestSample) => void;
}

type LampEdit<T> = (draft: SiteDraft, device: Device) => T;

function logEndingOf(ending: CommandAnswer | { error: unknown }): LogEnding {
  if (!("error" in ending))
    return ending.isRefusal ? { status: "failed", error: ending.text } : { status: "ok", error: null };
  const failure = ending.error instanceof LampFailed ? ending.error.failure : undefined;
  if (!failure || failure.status === "stopped") return { status: "failed", error: INTERRUPTED };
  return { status: failure.status, error: failure.reason };
}

function recordAnswered(draft: SiteDraft, { id }: Device, { isRefusal }: CommandAnswer): void {
  draft.editDevice(id, { lastSeenAt: draft.now });
  if (!isRefusal) draft.editFindings(id, { notAnsweringAt: undefined });
}

/**
 * The commands that one lamp gets on one connection, each logged and its answer put on record.
 * A refusal is noted in `failure` and the work goes on; a timeout or a lost link throws.
 */
export class ConnectedLamp {
  readonly found: Found = {};
  /** The first thing that went wrong. */
  failure?: Failure;
  /** Refused or not kept, so not to be sent again on this connection. */
  readonly failedSettings = new Set<Setting>();
  hasWritten = false;
  /** It has reported its settings on this connection. */
  hasReported = false;
  /** It has been asked what it holds, and has acknowledged no write since. */
  isReadBack = false;
  private unverifiedWrites: SentWrite[] = [];
  private isFirstContact = true;
  private hasClockJumpedSinceSet = (): boolean => false;

  constructor(
    readonly setup: ConnectedLampSetup,
    readonly connection: LampConnection,
    private readonly lamp: LampReference,
  ) {}

  get site(): Site {
    return this.setup.store.site;
  }

  get device(): Device | undefined {
    return boundDevice(this.site, this.lamp);
  }

  get canReadBack(): boolean {
    return canReadBack(this.site, this.setup.protocol, this.lamp.id);
  }

  fail(failure: Failure): void {
    this.failure ??= failure;
  }

  /** Does nothing for a lamp that is not bound, so a late answer never brings one back. */
  record<T>(edit: LampEdit<T>): Promise<T | undefined> {
    return this.setup.store.record(this.ifBound(edit));
  }

  /** Sends what `choose` picks from the stored site at that very moment, if anything. */
  async write(choose: LampEdit<SettingWrite | undefined>): Promise<void> {
    const sending = await this.setup.store.change(
      this.ifBound((draft, device) => {
        const chosen = choose(draft, device);
        if (!chosen) return undefined;
        this.connection.throwIfUnusable();
        const request = requestFor(chosen);
        this.connection.checkEncodable(request);
        const logId = addLogEntry(draft, device, {
          command: request.command,
          status: "pending",
          error: null,
        });
        return { request, logId, write: recordSending(draft, device, chosen) };
      }),
    );
    if (!sending) return;
    const { request, logId, write } = sending;
    if (write.setting === "clock") this.hasClockJumpedSinceSet = watchForClockJump(this.setup.clock);
    const answer = await this.connection
      .send(request, this.hasClockJumpedSinceSet)
      .catch(async (error: unknown) => {
        await this.setup.store.record((draft) => closeLogEntry(draft, logId, logEndingOf({ error })));
        throw error;
      });
    await this.setup.store.record((draft) => {
      closeLogEntry(draft, logId, logEndingOf(answer));
      const device = boundDevice(draft.site, this.lamp);
      if (!device) return;
      recordAnswered(draft, device, answer);
      if (answer.isRefusal) return recordRefusal(draft, device.id, write, answer.changedNothing);
      recordAcknowledgement(draft, device.id, write);
      // Nobody knows which attempt, and so which time, it acknowledged.
      if (write.setting === "clock" && this.hasClockJumpedSinceSet()) orderClockSync(draft, device.id);
    });
    if (answer.isRefusal) {
      this.failedSettings.add(write.setting);
      return this.fail(finalFailure(answer.text));
    }
    this.unverifiedWrites.push(write);
    [this.hasWritten, this.isReadBack, this.isFirstContact] = [true, false, false];
  }

  /** A command that changes no setting. One that repeats several times a second is logged only if it goes wrong. */
  async ask(request: Request, { isRepeated = false } = {}): Promise<CommandAnswer> {
    this.connection.throwIfUnusable();
    const log = (draft: SiteDraft, device: Device, ending: LogEnding): unknown =>
      addLogEntry(draft, device, { command: request.command, ...ending });
    const answer = await this.connection.send(request).catch(async (error: unknown) => {
      const ending = logEndingOf({ error });
      if (!isRepeated || ending.error !== INTERRUPTED)
        await this.record((draft, device) => log(draft, device, ending));
      throw error;
    });
    if (isRepeated && !answer.isRefusal) return answer;
    await this.record((draft, device) => {
      log(draft, device, logEndingOf(answer));
      recordAnswered(draft, device, answer);
    });
    return answer;
  }

  /** `undefined` if the lamp refuses. */
  async read<C extends ReadCommand>(
    command: C,
    options?: { isRepeated: boolean },
  ): Promise<Replies[C] | undefined> {
    const answer = await this.ask({ command }, options);
    if (!answer.isRefusal) return this.connection.decodeReply(command, answer.acknowledgements);
    this.fail(finalFailure(answer.text));
    return undefined;
  }

  /** Asks what the lamp holds: all its settings if it can tell them, or else its clock. */
  async readBack(): Promise<void> {
    const { protocol, clock } = this.setup;
    const settings = protocol.canReadSettings ? await this.ask({ command: "readSettings" }) : undefined;
    const answer = settings && !settings.isRefusal ? settings : await this.ask({ command: "readClock" });
    this.isReadBack = true;
    if (answer.isRefusal) return this.hasWritten ? undefined : this.fail(finalFailure(answer.text));

    const report =
      answer === settings ? this.connection.decodeReply("readSettings", answer.acknowledgements) : undefined;
    const { localTime } = report ?? this.connection.decodeReply("readClock", answer.acknowledgements);
    const driftS = localTime === null ? null : driftOf(localTime, localTimeOf(clock), answer.tookMs);
    const written = this.unverifiedWrites.filter(
      ({ setting }) => setting !== "clock" || !this.hasClockJumpedSinceSet(),
    );
    const dropped = await this.record((draft, { id }) => {
      if (settings) draft.editNotes(id, { refusesReadBack: settings.isRefusal || undefined });
      return recordReadBack(draft, id, { report, driftS, written, isFirstContact: this.isFirstContact });
    });
    [this.found.driftS, this.hasReported, this.isFirstContact, this.unverifiedWrites] = [
      driftS,
      report !== undefined,
      false,
      [],
    ];
    for (const setting of dropped ?? []) {
      this.failedSettings.add(setting);
      this.fail(NOT_KEPT);
    }
  }

  private ifBound<T>(edit: LampEdit<T>): (draft: SiteDraft) => T | undefined {
    return (draft) => {
      const device = boundDevice(draft.site, this.lamp);
      return device && edit(draft, device);
    };
  }
}

/** The lamp read its clock at some moment of the exchange, so only what lies outside that span is drift. */
function driftOf(lampTime: number, phoneTime: number, exchangeMs: number): number {
  const nearest = Math.min(phoneTime, Math.max(phoneTime - exchangeMs, lampTime));
  return Math.round((lampTime - nearest) / SECOND) || 0;
}

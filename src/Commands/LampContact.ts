import { addLogEntry, closeLogEntry, INTERRUPTED, type LogEnding } from "../Edits/HistoryEdits";
import type { TestSample } from "../Lamps/LampReports";
import type { Command, Device } from "../Lamps/Records";
import type { LampProtocol, ReadCommand, Replies, Request } from "../Protocol/LampProtocol";
import type { SiteDraft } from "../Storage/SiteDraft";
import type { SiteStore } from "../Storage/SiteStore";
import type { Clock } from "../Time/Clock";
import type { CommandAnswer, LampConnection } from "./LampConnection";
import { LampFailed, STOPPED, type Failure, type Found } from "./LampResult";
import { boundDevice, type LampReference } from "./Run";

export interface ContactSetup {
  store: SiteStore;
  clock: Clock;
  protocol: LampProtocol;
  /** By hwId, until when the app has lit each lamp, on the monotonic clock. */
  litUntil: Map<string, number>;
  /** Given for a test that the user watches. */
  onSample?: (sample: TestSample) => void;
}

interface SendOptions {
  logId?: string;
  isRepeated?: boolean;
  onAttempt?: () => unknown;
}

type LampEdit<T> = (draft: SiteDraft, device: Device) => T;

function logEndingOf(failure: Failure | undefined): LogEnding {
  if (!failure) return { status: "ok", error: null };
  return failure.status === "stopped"
    ? { status: "failed", error: INTERRUPTED }
    : { status: failure.status, error: failure.reason };
}

/**
 * The commands that one lamp gets on one link, each of them logged.
 * One that it refuses or ignores is noted in `missed`, and the work goes on. A silent lamp or a lost link throws.
 */
export class LampContact {
  /** The first thing that went wrong with what the operation is about. */
  failure?: Failure;
  readonly missed = new Map<Command, Failure>();
  /** Those that timed out before `forgetTimeouts`. */
  protected readonly askedAgain = new Set<Command>();
  private readonly heldBack: ((draft: SiteDraft) => unknown)[] = [];

  constructor(
    readonly setup: ContactSetup,
    readonly connection: LampConnection,
    private readonly lamp: LampReference,
    readonly found: Found,
  ) {}

  get device(): Device | undefined {
    return boundDevice(this.setup.store.site, this.lamp);
  }

  fail(failure: Failure | undefined): void {
    this.failure ??= failure;
  }

  /** Lets the commands that timed out be sent once more. Gives false if there are none. */
  forgetTimeouts(): boolean {
    for (const [command, { status }] of this.missed)
      if (status === "timeout" && this.missed.delete(command)) this.askedAgain.add(command);
    if (this.askedAgain.size > 0) this.failure = undefined;
    return this.askedAgain.size > 0;
  }

  /** Does nothing for a lamp that is not bound, so a late answer never brings one back. */
  ifBound<T>(edit: LampEdit<T>): (draft: SiteDraft) => T | undefined {
    return (draft) => {
      const device = boundDevice(draft.site, this.lamp);
      return device && edit(draft, device);
    };
  }

  /** Goes with the next `record`, since each edit of a large site costs a copy of what it changes. */
  recordSoon(edit: LampEdit<unknown>): void {
    this.heldBack.push(this.ifBound(edit));
  }

  record<T>(edit?: LampEdit<T>): Promise<T | undefined> {
    const earlier = this.heldBack.splice(0);
    return this.setup.store.record((draft) => {
      for (const each of earlier) each(draft);
      return edit && this.ifBound(edit)(draft);
    });
  }

  /** `logId` is the entry of a write, which is stored beforehand. A repeated read is logged only if it goes wrong. */
  async send(request: Request, { logId, isRepeated, onAttempt }: SendOptions = {}): Promise<CommandAnswer> {
    const { command } = request;
    const log = async (ending: LogEnding): Promise<void> => {
      if (!logId)
        return this.recordSoon((draft, device) => addLogEntry(draft, device, { command, ...ending }));
      this.heldBack.push((draft) => closeLogEntry(draft, logId, ending));
      await this.record();
    };
    const missedBefore = logId ? undefined : this.missed.get(command);
    if (missedBefore) return { failure: missedBefore, changedNothing: true };
    if (!logId) this.connection.throwIfUnusable();
    const answer = await this.connection.send(request, onAttempt).catch(async (error: unknown) => {
      const failure = error instanceof LampFailed ? error.failure : STOPPED;
      if (!isRepeated || failure !== STOPPED) await log(logEndingOf(failure));
      throw error;
    });
    if (answer.failure) this.missed.set(command, answer.failure);
    else if (isRepeated) return answer;
    this.recordSoon((draft, { hwId }) => {
      draft.editObservations(hwId, { answeredAt: draft.dateFor(hwId) });
      draft.editNotes(hwId, { lastFailure: undefined });
    });
    await log(logEndingOf(answer.failure));
    return answer;
  }

  /** `undefined` if the lamp refuses or ignores it. */
  async read<C extends ReadCommand>(command: C, options?: SendOptions): Promise<Replies[C] | undefined> {
    const answer = await this.send({ command }, options);
    return answer.failure ? undefined : this.connection.decodeReply(command, answer.acknowledgements);
  }
}

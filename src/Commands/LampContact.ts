import { addLogEntry, closeLogEntry, INTERRUPTED, type LogEnding } from "../Edits/HistoryEdits";
import type { TestSample } from "../Lamps/LampReports";
import type { Device } from "../Lamps/Records";
import type { LampProtocol, ReadCommand, Replies, Request } from "../Protocol/LampProtocol";
import type { SiteDraft } from "../Storage/SiteDraft";
import type { SiteStore } from "../Storage/SiteStore";
import type { Clock } from "../Time/Clock";
import type { CommandAnswer, LampConnection } from "./LampConnection";
import { finalFailure, LampFailed, type Failure, type Found } from "./LampResult";
import { boundDevice, type LampReference } from "./Run";

export interface ContactSetup {
  store: SiteStore;
  clock: Clock;
  protocol: LampProtocol;
  /** Given for a test that the user watches. */
  onSample?: (sample: TestSample) => void;
}

type LampEdit<T> = (draft: SiteDraft, device: Device) => T;

function logEndingOfError(error: unknown): LogEnding {
  const failure = error instanceof LampFailed ? error.failure : undefined;
  if (!failure || failure.status === "stopped") return { status: "failed", error: INTERRUPTED };
  return { status: failure.status, error: failure.reason };
}

/**
 * The commands that one lamp gets on one link, each of them logged.
 * A refusal is noted in `failure` and the work goes on; a timeout or a lost link throws.
 */
export class LampContact {
  /** The first thing that went wrong. */
  failure?: Failure;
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

  fail(failure: Failure): void {
    this.failure ??= failure;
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
  async send(
    request: Request,
    {
      logId,
      isRepeated,
      onAttempt,
    }: { logId?: string; isRepeated?: boolean; onAttempt?: () => unknown } = {},
  ): Promise<CommandAnswer> {
    const log = async (ending: LogEnding): Promise<void> => {
      if (!logId)
        return this.recordSoon((draft, device) =>
          addLogEntry(draft, device, { command: request.command, ...ending }),
        );
      this.heldBack.push((draft) => closeLogEntry(draft, logId, ending));
      await this.record();
    };
    if (!logId) this.connection.throwIfUnusable();
    const answer = await this.connection.send(request, onAttempt).catch(async (error: unknown) => {
      const ending = logEndingOfError(error);
      if (!isRepeated || ending.error !== INTERRUPTED) await log(ending);
      throw error;
    });
    if (isRepeated && !answer.isRefusal) return answer;
    this.recordSoon((draft, { hwId }) => {
      draft.editObservations(hwId, { answeredAt: draft.dateFor(hwId) });
      draft.editNotes(hwId, { lastFailure: undefined });
    });
    await log(answer.isRefusal ? { status: "failed", error: answer.text } : { status: "ok", error: null });
    return answer;
  }

  /** `undefined` if the lamp refuses. */
  async read<C extends ReadCommand>(
    command: C,
    options?: { isRepeated: boolean },
  ): Promise<Replies[C] | undefined> {
    const answer = await this.send({ command }, options);
    if (!answer.isRefusal) return this.connection.decodeReply(command, answer.acknowledgements);
    this.fail(finalFailure(answer.text));
    return undefined;
  }
}

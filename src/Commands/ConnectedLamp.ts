import type { Reply } from "../Bluetooth/Protocol/Replies";
import type { Request } from "../Bluetooth/Protocol/Requests";
import { sleep, type Clock } from "../Time/Clock";
import { addLogEntry, closeLogEntry, INTERRUPTED } from "../Edits/HistoryEdits";
import { messageOf } from "../Lamps/Problem";
import type { Device, LogEntry } from "../Lamps/Records";
import type { SiteDraft, Site } from "../Lamps/Site";
import type { SiteStore } from "../Storage/SiteStore";
import { noteAnswer, noteSending } from "./CommandRecording";
import type { Exchange, LampConnection } from "./LampConnection";
import { Paused, StepEnded, stopped, type Outcome } from "./LampResult";

/** A lamp to visit. One that is not bound yet has no id, and nothing about it is stored. */
export interface LampRef {
  id?: string;
  hwId: string;
}

/** The lamp's record, unless it is not bound, or no longer. */
export function boundDevice(site: Site, { id, hwId }: LampRef): Device | undefined {
  const device = id === undefined ? undefined : site.devices.get(id);
  return device?.hwId === hwId ? device : undefined;
}

export type Step = (visit: ConnectedLamp) => Promise<unknown>;

interface VisitSetup {
  store: SiteStore;
  clock: Clock;
  nextSequence: () => number;
}

interface WriteOptions {
  /** Meant for this lamp alone, so that it becomes a custom setting. */
  alone?: boolean;
  /** Stored in the same change as the acknowledgement. */
  onAcknowledged?: (draft: SiteDraft, device: Device) => void;
}

function logEnd(error: unknown): Pick<LogEntry, "status" | "error"> {
  if (!(error instanceof StepEnded && "error" in error.outcome))
    return { status: "failed", error: INTERRUPTED };
  return { status: error.outcome.status, error: error.outcome.error };
}

/** The commands that one lamp gets on one connection. */
export class ConnectedLamp {
  /** No further frame goes out, but the answer to one in the air still counts. */
  cancelled = false;
  /** Cancelled because the user has since decided something else for this lamp. */
  withdrawn = false;

  constructor(
    private readonly setup: VisitSetup,
    private readonly link: LampConnection,
    readonly lamp: LampRef,
  ) {}

  get clock(): Clock {
    return this.setup.clock;
  }

  /** A refusal does not end the visit; a timeout or a lost link does. Throws only `Paused`. */
  async carryOut(steps: Step[]): Promise<Outcome> {
    let outcome: Outcome = { status: "ok" };
    for (const step of steps) {
      try {
        await step(this);
      } catch (error) {
        if (error instanceof Paused) throw error;
        if (!(error instanceof StepEnded)) return { status: "failed", error: messageOf(error) };
        if (!("refused" in error.outcome)) return error.outcome;
        if (outcome.status === "ok") outcome = error.outcome;
      }
    }
    return outcome;
  }

  /** Sends what `choose` picks from the stored site at that very moment, if anything. */
  async write(
    choose: (draft: SiteDraft, device: Device) => Request | undefined,
    options: WriteOptions = {},
  ): Promise<Reply> {
    const ticket = await this.change((draft, device) => {
      const request = choose(draft, device);
      if (!request) return undefined;
      this.checkUsable();
      return noteSending(draft, device.id, request, options.alone ?? false);
    });
    if (!ticket) return {};
    const exchange = await this.exchange(ticket.request).catch(async (error: unknown) => {
      await this.setup.store.change((draft) => closeLogEntry(draft, ticket.logId, logEnd(error)));
      throw error;
    });
    await this.change((draft, device) => {
      noteAnswer(draft, device, ticket, exchange);
      if (exchange.answer.ok && !this.withdrawn) options.onAcknowledged?.(draft, device);
    });
    return this.replyOf(exchange);
  }

  send(request: Request): Promise<Reply> {
    return this.lamp.id === undefined ? this.poll(request) : this.write(() => request);
  }

  /** A read that repeats several times a second, so it is logged only if it goes wrong. */
  async poll(request: Request): Promise<Reply> {
    this.checkUsable();
    try {
      return this.replyOf(await this.exchange(request));
    } catch (error) {
      await this.change((draft, { id }) =>
        addLogEntry(draft, { deviceId: id, command: request.command, ...logEnd(error) }),
      );
      throw error;
    }
  }

  /** Does nothing for a lamp that is not bound, so a late answer never brings one back. */
  change<T>(edit: (draft: SiteDraft, device: Device) => T): Promise<T | undefined> {
    return this.setup.store.change((draft) => {
      const device = boundDevice(draft.site, this.lamp);
      return device && edit(draft, device);
    });
  }

  pause(ms: number): Promise<void> {
    return this.link.unlessCut(sleep(this.clock, ms));
  }

  private checkUsable(): void {
    if (this.cancelled) throw stopped();
    if (this.link.cutBy) throw this.link.cutBy;
  }

  private exchange(request: Request): Promise<Exchange> {
    return this.link.exchange(request, this.setup.nextSequence(), () => this.cancelled);
  }

  private replyOf({ answer }: Exchange): Reply {
    if (answer.ok) return answer.reply;
    throw new StepEnded({ status: "failed", error: answer.reason, refused: true });
  }
}

import type { LampTransport } from "../Bluetooth/LampTransport";
import type { SharedScan } from "../Bluetooth/SharedScan";
import type { Clock } from "../Time/Clock";
import type { SiteDraft } from "../Lamps/Site";
import type { SiteStore } from "../Storage/SiteStore";
import { ATTEMPTS, LampConnection } from "./LampConnection";
import { LinkBudget } from "./LinkBudget";
import { NO_CONNECTION, Paused, stopped, type Miss } from "./LampResult";
import { noteUnreached, noteVisited } from "./Results";
import type { Job } from "./Run";
import { ConnectedLamp } from "./ConnectedLamp";

export interface RadioSetup {
  transport: LampTransport;
  scan: SharedScan;
  store: SiteStore;
  clock: Clock;
}

/** A job from its dial to its hang-up. */
interface Call {
  job: Job;
  link: LampConnection;
  visit: ConnectedLamp;
  stage: "dialling" | "waiting" | "visiting" | "staying" | "closing";
}

/** Holds the links: one dial at a time, a few links opened ahead, and one lamp's frames at a time. */
export class ConnectionPool {
  /** By hwId. */
  readonly calls = new Map<string, Call>();
  private readonly budget = new LinkBudget();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private sequence = 0;

  constructor(
    private readonly setup: RadioSetup,
    private readonly onChange: () => void,
  ) {}

  get hasFreeLine(): boolean {
    return (
      this.calls.size < this.budget.links &&
      ![...this.calls.values()].some(({ stage }) => stage === "dialling")
    );
  }

  /** Does nothing for a lamp that has had its early dial while other links are open: it waits its turn. */
  call(job: Job): void {
    const early = this.calls.size > 0;
    if (early && job.hadEarlyDial) return;
    const { transport, store, clock } = this.setup;
    const link = new LampConnection(transport, clock, job.lamp.hwId);
    const visit = new ConnectedLamp({ store, clock, nextSequence: () => ++this.sequence }, link, job.lamp);
    const call: Call = { job, link, visit, stage: "dialling" };
    job.active = true;
    this.calls.set(job.lamp.hwId, call);
    void this.serve(call, early);
  }

  /** A frame in the air may still be answered; anything else ends now. */
  cancel(call: Call): void {
    call.visit.cancelled = true;
    if (call.stage !== "visiting") call.link.cut(stopped());
  }

  pauseAll(): void {
    for (const { link } of this.calls.values()) link.cut(new Paused());
  }

  /** The lamp's own record is already right by now, so a failure here costs only the note on why. */
  async note(edit: (draft: SiteDraft) => void): Promise<void> {
    await this.setup.store.change(edit).catch(() => undefined);
  }

  private async serve(call: Call, early: boolean): Promise<void> {
    try {
      await call.link.open(() => {
        call.stage = "waiting";
        if (early) this.budget.earlyDialWorked();
        this.onChange();
      });
      await this.takeTurn(call);
    } catch (error) {
      await this.handleUnfinished(call, error, early);
    }
    call.stage = "closing";
    await call.link.close();
    this.calls.delete(call.link.hwId);
    this.onChange();
  }

  private async takeTurn(call: Call): Promise<void> {
    const before = this.lastTurn;
    const turn = call.link.unlessCut(before).then(() => this.visit(call));
    this.lastTurn = Promise.allSettled([before, turn]).then(() => undefined);
    await turn;
  }

  private async visit(call: Call): Promise<void> {
    const { job, link, visit } = call;
    if (link.cutBy) throw link.cutBy;
    call.stage = "visiting";
    job.run.markSending(job);
    this.onChange();
    const outcome = await visit.carryOut(job.run.operation.steps);
    const stay = outcome.status === "ok" && !visit.cancelled ? job.run.operation.stay : undefined;
    call.stage = stay ? "staying" : "closing";
    await this.note((draft) => noteVisited(draft, job, outcome));
    this.budget.visitEnded();
    job.run.finish(job, outcome);
    this.onChange();
    // The result stands, however the live view ends.
    await stay?.(visit).catch(() => undefined);
  }

  /** The link never opened, broke before its turn, or was cut by the phone. */
  private async handleUnfinished({ job, visit, stage }: Call, error: unknown, early: boolean): Promise<void> {
    if (error instanceof Paused && error.obstacle) this.setup.scan.block(error.obstacle);
    if (visit.cancelled) return job.run.finish(job, { status: "stopped" });
    if (error instanceof Paused) job.heardAt = this.setup.scan.listenedMs();
    else if (early) {
      job.hadEarlyDial = true;
      if (stage === "dialling") this.budget.earlyDialFailed(this.calls.size - 1);
    } else if (++job.failedDials >= ATTEMPTS) {
      const miss: Miss = { status: "timeout", error: NO_CONNECTION };
      await this.note((draft) => noteUnreached(draft, job, miss));
      return job.run.finish(job, miss);
    }
    job.run.putBack(job);
  }
}

import { createStore } from "zustand/vanilla";

import { cleanLampText } from "../Lamps/LampReports";
import { MINUTE, SECOND, type Cancel, type Clock } from "../Time/Clock";
import { obstacleOf, type Advertisement, type LampTransport, type Obstacle } from "./LampTransport";

/** Android allows five scan starts in 30 s, so quick commands share one. */
const LINGER_MS = 10 * SECOND;
/** Android demotes a scan that has run for long to one that hears almost nothing. */
const RENEW_MS = 5 * MINUTE;
const RETRY_MS = SECOND;

type ScanStatus = "idle" | "listening" | Obstacle;
type Listener = (advertisement: Advertisement) => void;

/** The app's one scan. It runs while anybody holds it, and comes back by itself after an obstacle. */
export class SharedScan {
  readonly status = createStore<ScanStatus>(() => "idle");
  /** Counts the times that an obstacle or the background has stopped it. */
  pauses = 0;
  private readonly holders = new Set<{ onHeard: Listener }>();
  private inForeground = true;
  private mayAskPermission = false;
  private starting = false;
  private session?: { stop: () => void; since: number; cancelRenewal: Cancel };
  private listenedBefore = 0;
  private cancelLinger?: Cancel;
  private cancelRetry?: Cancel;

  constructor(
    private readonly transport: LampTransport,
    private readonly clock: Clock,
  ) {}

  get isListening(): boolean {
    return this.session !== undefined;
  }

  /** A clock that runs only while the phone really listens. */
  listenedMs(): number {
    return this.listenedBefore + (this.session ? this.clock.monotonicMs() - this.session.since : 0);
  }

  /** Only a new hold may raise the permission prompt; a retry or a return to the app never does. */
  hold(onHeard: Listener): Cancel {
    const holder = { onHeard };
    this.holders.add(holder);
    this.mayAskPermission = !this.session;
    this.startIfWanted();
    return () => {
      if (!this.holders.delete(holder) || this.holders.size > 0) return;
      this.cancelLinger?.();
      this.cancelLinger = this.clock.after(this.session ? LINGER_MS : 0, () => {
        this.cancelLinger = undefined;
        if (this.holders.size === 0) this.end("idle");
      });
    };
  }

  setForeground(inForeground: boolean): void {
    this.inForeground = inForeground;
    if (inForeground) this.startIfWanted();
    else if (this.session) this.pause("idle");
  }

  /** Also for an obstacle that a link met before the scan did. */
  block(obstacle: Obstacle): void {
    this.pause(this.isHeld ? obstacle : "idle");
    this.cancelRetry = this.clock.after(RETRY_MS, () => this.startIfWanted());
  }

  /** A scan that lingers also comes back after an obstacle, so that no notice of one outlasts it. */
  private get isHeld(): boolean {
    return this.holders.size > 0 || this.cancelLinger !== undefined;
  }

  private get isWanted(): boolean {
    return this.inForeground && this.isHeld;
  }

  private startIfWanted(): void {
    if (this.isWanted && !this.session && !this.starting) void this.start();
  }

  private async start(): Promise<void> {
    this.cancelRetry?.();
    this.starting = true;
    try {
      const stop = await this.transport.scan(
        {
          onHeard: (heard) => {
            const advertisement = { ...heard, name: cleanLampText(heard.name ?? "") || null };
            for (const holder of this.holders) holder.onHeard(advertisement);
          },
          onBlocked: (obstacle) => this.block(obstacle),
        },
        { mayAskPermission: this.mayAskPermission },
      );
      if (!this.isWanted) return stop();
      const cancelRenewal = this.clock.after(RENEW_MS, () => {
        this.end("idle");
        this.startIfWanted();
      });
      this.session = { stop, since: this.clock.monotonicMs(), cancelRenewal };
      this.status.setState("listening", true);
    } catch (error) {
      if (this.isHeld) this.block(obstacleOf(error) ?? "scanFailed");
    } finally {
      this.starting = false;
      this.mayAskPermission = false;
    }
  }

  private pause(status: ScanStatus): void {
    this.pauses++;
    this.end(status);
  }

  private end(status: ScanStatus): void {
    this.cancelRetry?.();
    this.listenedBefore = this.listenedMs();
    this.session?.cancelRenewal();
    this.session?.stop();
    this.session = undefined;
    this.status.setState(status, true);
  }
}

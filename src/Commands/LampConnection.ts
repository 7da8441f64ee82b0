import { DIAL_MS, RadioError, type LampTransport } from "../Bluetooth/LampTransport";
import { decodeAnswer, type Answer } from "../Bluetooth/Protocol/Replies";
import { encodeRequest, type Request } from "../Bluetooth/Protocol/Requests";
import { SECOND, wallTime, within, type Clock } from "../Time/Clock";
import { linkEnd, NO_ANSWER, StepEnded, stopped } from "./LampResult";

export const ACK_MS = 3 * SECOND;
export const ATTEMPTS = 3;
const DISCOVER_MS = 5 * SECOND;
const CLOSE_MS = 4 * SECOND;

export interface Exchange {
  answer: Answer;
  attempts: number;
}

/** One connection to one lamp, with the time limits of every stage. */
export class LampConnection {
  /** Why the link can no longer be used. */
  cutBy?: Error;
  private readonly whenCut: Promise<never>;
  private reject: (reason: Error) => void = () => undefined;
  private onFrame?: (frame: string) => void;
  private closing?: Promise<void>;

  constructor(
    private readonly transport: LampTransport,
    private readonly clock: Clock,
    readonly hwId: string,
  ) {
    this.whenCut = new Promise((_, reject) => (this.reject = reject));
    this.whenCut.catch(() => undefined);
  }

  async open(onDialled: () => void): Promise<void> {
    const giveUp = (): void => this.cut(linkEnd(new RadioError("unreachable")));
    let cancelTimer = this.clock.after(DIAL_MS, giveUp);
    const connected = this.transport.connect(this.hwId, {
      onDialled: () => {
        if (this.cutBy) return;
        cancelTimer();
        cancelTimer = this.clock.after(DISCOVER_MS, giveUp);
        onDialled();
      },
      onFrame: (frame) => this.onFrame?.(frame),
      onLost: (error) => this.cut(linkEnd(error)),
    });
    const failed = (error: unknown): Promise<never> => {
      this.cut(linkEnd(error));
      return this.whenCut;
    };
    await this.unlessCut(connected.catch(failed)).finally(() => cancelTimer());
  }

  /** Every attempt carries the same sequence number, so a late answer to an earlier one counts. */
  async exchange(request: Request, sequence: number, isCancelled: () => boolean): Promise<Exchange> {
    const answered = new Promise<Answer>((resolve) => {
      this.onFrame = (frame) => {
        const answer = decodeAnswer(frame, request.command, sequence);
        if (answer) resolve(answer);
      };
    });
    for (let attempts = 1; attempts <= ATTEMPTS; attempts++) {
      if (this.cutBy) throw this.cutBy;
      if (attempts > 1 && isCancelled()) throw stopped();
      // Not awaited: the reply can beat this promise, and on a dead link it may never settle.
      this.transport
        .write(this.hwId, encodeRequest(request, sequence, wallTime(this.clock)))
        .catch((error: unknown) => {
          if (!(error instanceof RadioError && error.fault === "writeFailed")) this.cut(linkEnd(error));
        });
      const answer = await within(this.clock, ACK_MS, this.unlessCut(answered));
      if (answer) return { answer, attempts };
    }
    throw new StepEnded({ status: "timeout", error: NO_ANSWER });
  }

  unlessCut<T>(promise: Promise<T>): Promise<T> {
    return Promise.race([promise, this.whenCut]);
  }

  /** Ends whatever waits on the link and hangs up at once. The first reason stands. */
  cut(reason: Error): void {
    this.cutBy ??= reason;
    this.reject(this.cutBy);
    this.closing ??= within(this.clock, CLOSE_MS, this.transport.disconnect(this.hwId));
  }

  async close(): Promise<void> {
    this.cut(stopped());
    await this.closing;
  }
}

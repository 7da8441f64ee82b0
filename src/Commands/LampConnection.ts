import { RadioError, type LampTransport } from "../Bluetooth/LampTransport";
import { cleanLampText } from "../Lamps/LampReports";
import { messageOf } from "../Lamps/Problem";
import type {
  FrameAnswer,
  LampProtocol,
  LinkProtocol,
  ReadCommand,
  Replies,
  Request,
} from "../Protocol/LampProtocol";
import { localTimeOf, SECOND, sleep, within, type Clock } from "../Time/Clock";
import {
  finalFailure,
  fromTransportError,
  ignoredFailure,
  LampFailed,
  NO_ANSWER,
  NO_CONNECTION,
  PausedByPhone,
  STOPPED,
  type Failure,
} from "./LampResult";

export const ACK_MS = 3 * SECOND;
export const ATTEMPTS = 3;
const DISCOVER_MS = 5 * SECOND;
const CLOSE_MS = 4 * SECOND;
const LATE_REPLY_MARGIN_MS = 500;

export interface ConnectionSetup {
  transport: LampTransport;
  protocol: LampProtocol;
  clock: Clock;
  nextSequence: () => number;
}

export type CommandAnswer =
  | { failure?: undefined; acknowledgements: string[]; tookMs: number }
  /** The lamp refused or ignored it. `changedNothing`: it refused the first frame that it was sent. */
  | { failure: Failure; changedNothing: boolean };

type FrameExchange = FrameAnswer & { frame: string; attempts: number };

function refusalText(text: string): string {
  return cleanLampText(text) || "Refused by the lamp";
}

/** One connection to one lamp, with the time limits of every stage and one command open at a time. */
export class LampConnection {
  /** Why the link can no longer be used. */
  cutBy?: Error;
  isCancelled = false;
  /** To a command, with an acknowledgement or a refusal. */
  hasAnswered = false;
  private linkProtocol: LinkProtocol;
  private readonly whenCut: Promise<never>;
  private reject: (reason: Error) => void = () => undefined;
  /** Set while a command is open. */
  private onFrame?: (frame: string) => void;
  private lateRepliesUntil = 0;
  private answeredRead?: Request;
  private closing?: Promise<void>;

  constructor(
    private readonly setup: ConnectionSetup,
    readonly hwId: string,
  ) {
    this.linkProtocol = setup.protocol;
    this.whenCut = new Promise((_, reject) => (this.reject = reject));
    this.whenCut.catch(() => undefined);
  }

  async open(dialLimitMs: number, onDialled: () => void): Promise<void> {
    const { clock, transport } = this.setup;
    const giveUp = (): void => this.cut(new LampFailed(NO_CONNECTION));
    let cancelTimer = clock.after(dialLimitMs, giveUp);
    const connected = transport.connect(this.hwId, {
      onDialled: () => {
        if (this.cutBy) return;
        cancelTimer();
        cancelTimer = clock.after(DISCOVER_MS, giveUp);
        onDialled();
      },
      onFrame: (frame) => this.onFrame?.(frame),
      onLost: (error) => this.cut(fromTransportError(error)),
    });
    const failed = (error: unknown): Promise<never> => {
      this.cut(fromTransportError(error));
      return this.whenCut;
    };
    await this.unlessCut(connected.catch(failed)).finally(() => cancelTimer());
  }

  /** Comes first on every link. A refusal cuts the link, since the lamp would take no command. */
  async logIn(): Promise<void> {
    const { protocol } = this.setup;
    if (!protocol.logIn) return;
    this.linkProtocol = await protocol.logIn(async (frameOf) => {
      await this.letLateRepliesPass();
      this.throwIfUnusable();
      const answer = await this.exchangeFrame(frameOf).finally(() => (this.onFrame = undefined));
      if (answer && !answer.isRefusal) return answer.frame;
      this.cut(
        new LampFailed(answer ? finalFailure(`Login refused: ${refusalText(answer.text)}`) : NO_ANSWER),
      );
      return this.whenCut;
    });
  }

  /** To be called before anything is put on record about sending `request`. */
  failureToEncode(request: Request): Failure | undefined {
    try {
      return void this.framesOf(request, 0);
    } catch (error) {
      return finalFailure(`This controller cannot take that value: ${messageOf(error)}`);
    }
  }

  frameCountOf(request: Request): number {
    return this.framesOf(request, 0).length;
  }

  decodeReply<C extends ReadCommand>(command: C, acknowledgements: string[]): Replies[C] {
    return this.linkProtocol.decodeReply(command, acknowledgements);
  }

  /** Sends each of the command's frames. A timeout cuts the link, unless the lamp still answers a read. */
  async send(request: Request, onAttempt?: () => unknown): Promise<CommandAnswer> {
    const { clock } = this.setup;
    await this.letLateRepliesPass();
    this.throwIfUnusable();
    const startedAt = clock.monotonicMs();
    const frameCount = this.frameCountOf(request);
    const acknowledgements: string[] = [];
    try {
      for (let index = 0; index < frameCount; index++) {
        if (index > 0) await this.letLateRepliesPass();
        const answer = await this.exchangeFrame(
          (sequence) => this.framesOf(request, sequence)[index] ?? "",
          onAttempt,
        );
        if (!answer) await this.cutUnlessItAnswers(request);
        this.hasAnswered = true;
        if (!answer) return { failure: ignoredFailure(request.command), changedNothing: false };
        if (answer.isRefusal) {
          const changedNothing = index === 0 && answer.attempts === 1;
          return { failure: finalFailure(refusalText(answer.text)), changedNothing };
        }
        acknowledgements.push(answer.frame);
      }
      if (request.command.startsWith("read")) this.answeredRead = request;
      return { acknowledgements, tookMs: clock.monotonicMs() - startedAt };
    } finally {
      this.onFrame = undefined;
    }
  }

  pause(ms: number): Promise<void> {
    this.throwIfUnusable();
    return this.unlessCut(sleep(this.setup.clock, ms));
  }

  throwIfUnusable(): void {
    if (this.isCancelled) this.cut(new LampFailed(STOPPED));
    if (this.cutBy) throw this.cutBy;
  }

  /** An open command may finish, without retries, so that no schedule is left half written. Nothing follows it. */
  cancel(): void {
    this.isCancelled = true;
    if (!this.onFrame) this.cut(new LampFailed(STOPPED));
  }

  /** Ends whatever waits on the link and hangs up at once. The first reason stands. */
  cut(reason: Error): void {
    this.cutBy ??= reason;
    this.reject(this.cutBy);
    this.closing ??= within(this.setup.clock, CLOSE_MS, this.setup.transport.disconnect(this.hwId));
  }

  async close(): Promise<void> {
    this.cut(new LampFailed(STOPPED));
    await this.closing;
  }

  private framesOf(request: Request, sequence: number): string[] {
    return this.linkProtocol.framesOf(request, sequence, localTimeOf(this.setup.clock));
  }

  /** One other read, sent once, tells a lamp that lacks a command from one that is gone. What it says is not used. */
  private async cutUnlessItAnswers({ command }: Request): Promise<void> {
    const reads: (Request | undefined)[] = [this.answeredRead, { command: "readClock" }];
    const read = reads.find((each) => each && each.command !== command) ?? { command: "readData" };
    const frameOf = (sequence: number): string => this.framesOf(read, sequence)[0] ?? "";
    const answer =
      !this.isCancelled && (await this.exchangeFrame(frameOf, undefined, 1).catch(() => undefined));
    if (!answer) {
      this.cut(new LampFailed(NO_ANSWER));
      throw this.cutBy instanceof PausedByPhone ? this.cutBy : new LampFailed(NO_ANSWER);
    }
    // That may have been the first of the command's own answers, with the others as late.
    if (!this.setup.protocol.hasSequenceNumbers)
      this.lateRepliesUntil = this.setup.clock.monotonicMs() + ATTEMPTS * ACK_MS + LATE_REPLY_MARGIN_MS;
  }

  /** Every attempt carries the same sequence number, so a late answer to an earlier one counts. */
  private async exchangeFrame(
    frameOf: (sequence: number) => string,
    onAttempt?: () => unknown,
    attempts = ATTEMPTS,
  ): Promise<FrameExchange | undefined> {
    const { clock, protocol, nextSequence } = this.setup;
    const sequence = nextSequence();
    const sent: string[] = [];
    const answered = new Promise<FrameExchange>((resolve) => {
      this.onFrame = (frame) => {
        const answer = sent.map((each) => this.linkProtocol.answerTo(each, frame)).find(Boolean);
        if (answer) resolve({ ...answer, frame, attempts: sent.length });
      };
    });
    const firstSentAt = clock.monotonicMs();
    while (sent.length < attempts) {
      if (sent.length > 0 || this.cutBy) this.throwIfUnusable();
      const sentAt = clock.monotonicMs();
      // Made anew, so that a repeated clock frame carries the time of the repeat.
      const frame = frameOf(sequence);
      sent.push(frame);
      onAttempt?.();
      this.write(frame);
      const answer = await within(clock, ACK_MS, this.unlessCut(answered));
      if (!answer) continue;
      // If this answered the first attempt, the last one's answer is as late again.
      if (sent.length > 1 && !protocol.hasSequenceNumbers)
        this.lateRepliesUntil = sentAt + (clock.monotonicMs() - firstSentAt) + LATE_REPLY_MARGIN_MS;
      return answer;
    }
    return undefined;
  }

  /** Not awaited: the reply can beat the write's promise, and on a dead link that may never settle. */
  private write(frame: string): void {
    this.setup.transport.write(this.hwId, frame).catch((error: unknown) => {
      if (!(error instanceof RadioError && error.fault === "writeFailed"))
        this.cut(fromTransportError(error));
    });
  }

  private async letLateRepliesPass(): Promise<void> {
    const left = this.lateRepliesUntil - this.setup.clock.monotonicMs();
    if (left > 0) await this.unlessCut(sleep(this.setup.clock, left));
  }

  private unlessCut<T>(promise: Promise<T>): Promise<T> {
    return Promise.race([promise, this.whenCut]);
  }
}

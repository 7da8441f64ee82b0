import { obstacleOf, type Obstacle } from "../Bluetooth/LampTransport";
import type { BatteryFigures, LampDefaults, Measurements } from "../Lamps/LampReports";
import type { Command, TestResult, WalkOutcome } from "../Lamps/Records";
import { COMMAND_NAMES } from "../Wording/Phrases";

/** Why a lamp's part of a run is not ok. */
export interface Failure {
  status: "failed" | "timeout" | "stopped";
  reason: string;
  /** Trying again would give the same, so a walk leaves the lamp. */
  isFinal?: boolean;
}

/** What a lamp told in the course of a run. */
export interface Found {
  /** To any command, also with a refusal. */
  hasAnswered?: boolean;
  driftS?: number | null;
  defaults?: LampDefaults;
  reading?: Measurements;
  battery?: BatteryFigures;
  /** Of a test that ran to its end. */
  verdict?: TestResult["verdict"];
  checkStartedAt?: string;
  /** A check has run to its end, whichever parts the lamp refused or ignored. */
  isChecked?: boolean;
  /** When it acknowledged the command to light, on the monotonic clock. */
  litAt?: number;
}

/** How one lamp's part of a run ended. */
export type LampResult = ({ status: "ok" } | Failure) & { found?: Found };

export const NOT_HEARD: Failure = { status: "timeout", reason: "Not in range or powered off" };
export const NO_CONNECTION: Failure = { status: "timeout", reason: "Heard, but it would not connect" };
export const NO_ANSWER: Failure = { status: "timeout", reason: "No answer from the lamp" };
const CONNECTION_LOST: Failure = { status: "failed", reason: "Connection lost — retry" };
export const STOPPED: Failure = { status: "stopped", reason: "Not done before Stop" };

export function finalFailure(reason: string): Failure {
  return { status: "failed", reason, isFinal: true };
}

/** For a command that timed out on a link that still works. A walk asks once more on that link, and no further. */
export function ignoredFailure(command: Command): Failure {
  return { status: "timeout", reason: `No answer to: ${COMMAND_NAMES[command]}`, isFinal: true };
}

/** Only a link that the lamp left unanswered makes it silent: a fault of the phone, or a refused login, does not. */
export function walkOutcomeOf(result: LampResult, hasAnswered: boolean): WalkOutcome {
  if (result.found?.isChecked) return "checked";
  if (hasAnswered || result.status === "ok") return "answered";
  return [NO_CONNECTION, NO_ANSWER, CONNECTION_LOST].some(({ reason }) => reason === result.reason)
    ? "silent"
    : "heard";
}

/** Ends the work on a lamp early. */
export class LampFailed extends Error {
  constructor(readonly failure: Failure) {
    super(failure.reason);
  }
}

/** The phone cut the link. The lamp is not to blame, and gets its turn again. */
export class PausedByPhone extends Error {
  constructor(readonly obstacle?: Obstacle) {
    super("paused");
  }
}

export function fromTransportError(error: unknown): PausedByPhone | LampFailed {
  const obstacle = obstacleOf(error);
  return obstacle ? new PausedByPhone(obstacle) : new LampFailed(CONNECTION_LOST);
}

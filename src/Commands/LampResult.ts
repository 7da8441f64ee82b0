import { obstacleOf, type Obstacle } from "../Bluetooth/LampTransport";

export const NOT_HEARD = "Not in range or powered off";
export const NO_CONNECTION = "Heard, but it would not connect";
export const NO_ANSWER = "No answer from the lamp";
const CONNECTION_LOST = "Connection lost — retry";

/** How one lamp's part of a run ended. */
export type Outcome =
  { status: "ok" | "stopped" } | { status: "failed" | "timeout"; error: string; refused?: boolean };

export type Miss = Extract<Outcome, { error: string }>;

/** Ends a step early, with its outcome. */
export class StepEnded extends Error {
  constructor(readonly outcome: Outcome) {
    super(outcome.status);
  }
}

/** The phone cut the link. The lamp is not to blame, and is visited again later. */
export class Paused extends Error {
  constructor(readonly obstacle?: Obstacle) {
    super("paused");
  }
}

export function stopped(): StepEnded {
  return new StepEnded({ status: "stopped" });
}

/** What a transport's error means for a visit. */
export function linkEnd(error: unknown): Paused | StepEnded {
  const obstacle = obstacleOf(error);
  return obstacle ? new Paused(obstacle) : new StepEnded({ status: "failed", error: CONNECTION_LOST });
}

import type { Command, Device } from "../Lamps/Records";
import type { SiteDraft, Owner, Site } from "../Lamps/Site";
import type { Step } from "./ConnectedLamp";

export type RunKind =
  | "schedule"
  | "powerMode"
  | "syncClock"
  | "readClock"
  | "readData"
  | "test"
  | "catchUp"
  | "walk"
  | "join"
  | "leave"
  | "unbind"
  | "inspect"
  | "identify";

/** What a run does at each lamp. */
export interface Operation {
  kind: RunKind;
  /** Whose page shows the run. A lamp that is not bound yet goes by its hwId. */
  owner: Owner;
  steps: Step[];
  /** The command that the log names when a lamp is never reached. */
  command: Command | ((site: Site, device: Device) => Command);
  /** Tells a double tap from a second, different request. */
  value?: unknown;
  /** Besides its own kind, the kinds whose unsent work on the same lamps this replaces. */
  supersedes?: RunKind[];
  /** A lamp that stops being due is dropped before its turn. */
  isDue?: (site: Site, device: Device) => boolean;
  /** Stored with the result of a lamp that was never reached. */
  onUnreached?: (draft: SiteDraft, device: Device) => void;
  /** Keeps the link after an ok, for a live view, until it returns or the user moves on. */
  stay?: Step;
}

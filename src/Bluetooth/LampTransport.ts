import { SECOND } from "../Time/Clock";

/** A caller gives up a dial by this time at the latest. */
export const LONGEST_DIAL_MS = 12 * SECOND;

const OBSTACLES = ["bluetoothOff", "permissionDenied", "locationOff", "unsupported", "scanFailed"] as const;

/** Something on the phone that stops all Bluetooth work. No lamp is to blame for it. */
export type Obstacle = (typeof OBSTACLES)[number];

export type RadioFault = Obstacle | "unreachable" | "linkLost" | "writeFailed";

export class RadioError extends Error {
  constructor(readonly fault: RadioFault) {
    super(fault);
  }
}

export function isObstacle(value: string): value is Obstacle {
  return OBSTACLES.some((obstacle) => obstacle === value);
}

export function obstacleOf(error: unknown): Obstacle | undefined {
  return error instanceof RadioError && isObstacle(error.fault) ? error.fault : undefined;
}

export interface Advertisement {
  /** As the protocol reads it from the advertisement, the same on every phone. */
  hwId: string;
  name: string | null;
  /** `null` where the phone heard it but measured no signal. */
  rssi: number | null;
}

export interface ScanListener {
  onHeard(advertisement: Advertisement): void;
  /** The scan has ended by itself. */
  onBlocked(obstacle: Obstacle): void;
}

export interface LinkListener {
  /** The dial is through and discovery begins, so the next lamp may be dialled. */
  onDialled(): void;
  /** One whole reply frame with a good checksum, in hex. */
  onFrame(frame: string): void;
  onLost(error: RadioError): void;
}

/** Every rejection is a `RadioError`. Callers keep to one scan and one dial at a time. */
export interface LampTransport {
  /** Resolves, once the phone is listening, with the function that stops it. */
  scan(listener: ScanListener, options: { mayAskPermission: boolean }): Promise<() => void>;
  /** Resolves when a lamp that a scan has heard is ready for frames. */
  connect(hwId: string, listener: LinkListener): Promise<void>;
  /** Sends one frame, in hex. The reply may come before this resolves. */
  write(hwId: string, frame: string): Promise<void>;
  /** Closes the link or gives up the dial. Safe at any time; never rejects. */
  disconnect(hwId: string): Promise<void>;
}

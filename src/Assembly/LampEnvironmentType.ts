import type { ComponentType } from "react";

import type { LampTransport } from "../Bluetooth/LampTransport";
import type { Engine } from "../Commands/Engine";
import type { LampProtocol } from "../Protocol/LampProtocol";

/** What differs between a build for real lamps and a simulated one. */
export interface LampEnvironment {
  protocol: LampProtocol;
  transport: LampTransport;
  /** Keeps simulated lamps' records apart from real ones'. */
  storagePrefix: string;
  /** Shown above every screen. */
  Banner?: ComponentType<{ engine: Engine | undefined }>;
}

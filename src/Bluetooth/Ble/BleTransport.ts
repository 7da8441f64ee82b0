import { BleManager } from "react-native-ble-plx";

import type { LampProtocol } from "../../Protocol/LampProtocol";
import type { Clock } from "../../Time/Clock";
import { RadioError, type LampTransport, type LinkListener, type ScanListener } from "../LampTransport";
import { BleLink } from "./BleLink";
import { BleScanner } from "./BleScanner";
import { hasPermission } from "./Permission";

/** Real Bluetooth, through react-native-ble-plx. */
export class BleTransport implements LampTransport {
  private scanner?: BleScanner;
  private readonly links = new Map<string, BleLink>();

  constructor(
    private readonly protocol: LampProtocol,
    private readonly clock: Clock,
  ) {}

  async scan(listener: ScanListener, options: { mayAskPermission: boolean }): Promise<() => void> {
    if (!(await hasPermission(options.mayAskPermission))) throw new RadioError("permissionDenied");
    // Making the manager raises the iOS prompt, so it waits for the first use.
    this.scanner ??= new BleScanner(new BleManager(), this.protocol, this.clock);
    return this.scanner.start(listener);
  }

  async connect(hwId: string, listener: LinkListener): Promise<void> {
    // An id that the OS did not give can crash it.
    const osId = this.scanner?.osIdOf(hwId);
    if (!this.scanner || !osId) throw new RadioError("unreachable");
    const link = new BleLink(this.scanner.manager, this.protocol, this.clock, osId, listener);
    this.links.set(hwId, link);
    await link.open(() => (this.links.get(hwId) ?? link) !== link);
  }

  async write(hwId: string, frame: string): Promise<void> {
    const link = this.links.get(hwId);
    if (!link) throw new RadioError("linkLost");
    await link.write(frame);
  }

  async disconnect(hwId: string): Promise<void> {
    const link = this.links.get(hwId);
    this.links.delete(hwId);
    await link?.close();
  }
}

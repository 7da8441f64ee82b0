import { BleError, BleErrorCode, type BleManager, type Subscription } from "react-native-ble-plx";

import type { LampProtocol } from "../../Protocol/LampProtocol";
import { sleep, type Clock } from "../../Time/Clock";
import { LONGEST_DIAL_MS, RadioError, type LinkListener } from "../LampTransport";
import { fromBase64, toBase64 } from "./Base64";
import { toRadioError } from "./Faults";

const REDIAL_MS = 50;

/** One connection, from its dial to its close. Nothing that the OS says after the close reaches the listener. */
export class BleLink {
  private readonly subscriptions: Subscription[] = [];
  private closed = false;

  constructor(
    private readonly manager: BleManager,
    private readonly protocol: LampProtocol,
    private readonly clock: Clock,
    private readonly osId: string,
    private readonly listener: LinkListener,
  ) {}

  /** `isSuperseded` tells whether a newer link to the same lamp exists, which a late cancel would break. */
  async open(isSuperseded: () => boolean): Promise<void> {
    try {
      await this.dial();
      this.checkOpen();
      this.listener.onDialled();
      await this.manager.discoverAllServicesAndCharacteristicsForDevice(this.osId);
      this.checkOpen();
    } catch (error) {
      // Also after an earlier close: the lamp may have answered the dial just as it was given up.
      if (!isSuperseded()) await this.close();
      throw await toRadioError(this.manager, error, "unreachable");
    }
    const { serviceUuid, replyUuid } = this.protocol;
    const onPacket = this.protocol.joinPackets((frame) => this.listener.onFrame(frame));
    this.subscriptions.push(
      this.manager.onDeviceDisconnected(this.osId, () => void this.checkLost()),
      this.manager.monitorCharacteristicForDevice(this.osId, serviceUuid, replyUuid, (error, reply) => {
        if (this.closed) return;
        if (reply) onPacket(fromBase64(reply.value));
        else void this.reportLost(error);
      }),
    );
  }

  async write(frame: string): Promise<void> {
    const { serviceUuid, requestUuid, writesWithResponse } = this.protocol;
    const write = `writeCharacteristic${writesWithResponse ? "With" : "Without"}ResponseForDevice` as const;
    try {
      for (const packet of this.protocol.packetsOf(frame))
        await this.manager[write](this.osId, serviceUuid, requestUuid, toBase64(packet));
    } catch (error) {
      throw await toRadioError(this.manager, error, "linkLost");
    }
  }

  async close(): Promise<void> {
    this.closed = true;
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
    // It rejects when the link is already down.
    await this.manager.cancelDeviceConnection(this.osId).catch(() => undefined);
  }

  /**
   * Android calls a lamp connected until the last link's queued disconnect has run, and no event tells when.
   * Until then ble-plx tries to cancel that link again, and fails the dial as "not connected".
   */
  private async dial(): Promise<void> {
    for (;;) {
      try {
        return void (await this.manager.connectToDevice(this.osId, { timeout: LONGEST_DIAL_MS }));
      } catch (error) {
        if (!(error instanceof BleError && error.errorCode === BleErrorCode.DeviceNotConnected)) throw error;
      }
      await sleep(this.clock, REDIAL_MS);
      this.checkOpen();
    }
  }

  private checkOpen(): void {
    if (this.closed) throw new RadioError("unreachable");
  }

  /** A disconnect event can be a late one about an earlier link to this lamp. */
  private async checkLost(): Promise<void> {
    if (!(await this.manager.isDeviceConnected(this.osId).catch(() => false))) await this.reportLost(null);
  }

  private async reportLost(cause: unknown): Promise<void> {
    const error = await toRadioError(this.manager, cause, "linkLost");
    if (this.closed) return;
    this.closed = true;
    this.listener.onLost(error);
  }
}

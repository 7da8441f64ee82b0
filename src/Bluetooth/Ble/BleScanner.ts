import { Platform } from "react-native";
import { ScanMode, State, type BleManager, type Device } from "react-native-ble-plx";

import type { AdvertisedData, LampProtocol } from "../../Protocol/LampProtocol";
import { SECOND, sleep, within, type Clock } from "../../Time/Clock";
import { obstacleOf, RadioError, type Obstacle, type ScanListener } from "../LampTransport";
import { fromBase64 } from "./Base64";
import { obstacleOfState, toRadioError } from "./Faults";

/** Android refuses a sixth start in 30 s. */
const MAX_STARTS = 5;
const STARTS_WINDOW_MS = 31 * SECOND;
/** A refused start resolves all the same, and its error follows as an event. */
const REFUSAL_WAIT_MS = 250;

function advertisedDataOf(device: Device): AdvertisedData {
  const serviceData = Object.entries(device.serviceData ?? {});
  return {
    manufacturerData: fromBase64(device.manufacturerData),
    name: device.localName ?? device.name,
    serviceData: Object.fromEntries(serviceData.map(([uuid, data]) => [uuid, fromBase64(data)])),
    serviceUuids: device.serviceUUIDs ?? [],
    // On iOS the library puts JSON in their place.
    rawBytes: Platform.OS === "android" ? fromBase64(device.rawScanRecord) : undefined,
    systemId: device.id,
  };
}

/** Scans, and remembers the id by which this phone's OS knows each controller. */
export class BleScanner {
  private readonly osIds = new Map<string, string>();
  private starts: number[] = [];

  constructor(
    readonly manager: BleManager,
    private readonly protocol: LampProtocol,
    private readonly clock: Clock,
  ) {}

  osIdOf(hwId: string): string | undefined {
    return this.osIds.get(hwId);
  }

  async start(listener: ScanListener): Promise<() => void> {
    const oldest = this.starts.at(-MAX_STARTS) ?? -Infinity;
    const wait = oldest + STARTS_WINDOW_MS - this.clock.monotonicMs();
    if (wait > 0 && Platform.OS === "android") await sleep(this.clock, wait);
    const obstacle = obstacleOfState(await this.knownState());
    if (obstacle) throw new RadioError(obstacle);
    const startsBefore = this.starts;
    this.starts = [...startsBefore, this.clock.monotonicMs()].slice(-MAX_STARTS);
    return this.listen(listener).catch((error: unknown) => {
      // Android does not count a start that it refuses for Location.
      if (obstacleOf(error) === "locationOff") this.starts = startsBefore;
      throw error;
    });
  }

  /** iOS starts in Unknown, and stays there while its permission prompt is open. */
  private knownState(): Promise<State> {
    return new Promise((resolve) => {
      const watch = this.manager.onStateChange((state) => {
        if (state === State.Unknown) return;
        watch.remove();
        resolve(state);
      }, true);
    });
  }

  private async listen(listener: ScanListener): Promise<() => void> {
    let phase: "starting" | "listening" | "stopped" = "starting";
    let blockedBy: Obstacle | undefined;
    let settle: () => void;
    const firstSign = new Promise<void>((resolve) => (settle = resolve));

    const stop = (): void => {
      if (phase === "stopped") return;
      phase = "stopped";
      stateWatch.remove();
      this.manager.stopDeviceScan().catch(() => undefined);
    };
    const block = (obstacle: Obstacle | undefined): void => {
      if (!obstacle || phase === "stopped") return;
      const wasListening = phase === "listening";
      blockedBy = obstacle;
      stop();
      settle();
      if (wasListening) listener.onBlocked(obstacle);
    };
    const fail = async (error: unknown): Promise<void> =>
      block(obstacleOf(await toRadioError(this.manager, error, "scanFailed")) ?? "scanFailed");

    const stateWatch = this.manager.onStateChange((state) => block(obstacleOfState(state)));
    await this.manager
      .startDeviceScan(
        [this.protocol.serviceUuid],
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (error, device) => {
          if (!device) return void fail(error);
          settle();
          this.hear(device, listener);
        },
      )
      .catch(fail);
    await within(this.clock, REFUSAL_WAIT_MS, firstSign);
    if (blockedBy) throw new RadioError(blockedBy);
    phase = "listening";
    return stop;
  }

  private hear(device: Device, listener: ScanListener): void {
    const advertised = advertisedDataOf(device);
    const hwId = this.protocol.hwIdOf(advertised);
    if (!hwId) return;
    this.osIds.set(hwId, device.id);
    // iOS gives 127 for a signal that it could not measure.
    const rssi = device.rssi !== null && device.rssi < 0 ? device.rssi : null;
    listener.onHeard({ hwId, name: advertised.name, rssi });
  }
}

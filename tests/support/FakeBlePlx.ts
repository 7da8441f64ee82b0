import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from "react-native";
import { BleManager } from "react-native-ble-plx";

import type { RadioError } from "../../src/Bluetooth/LampTransport";
import { sleep, type Clock } from "../../src/Time/Clock";
import type { RadioLink, SimulatedRadio } from "../../src/Simulator/SimulatedRadio";

export type OS = "android" | "ios";

/** What the controllers offer, written out so that the app's own table is checked too. */
const STAND_IN_GATT = {
  service: "7b1e0001-5c3a-4f6d-9a42-d08c61e5b7a3",
  request: "7b1e0002-5c3a-4f6d-9a42-d08c61e5b7a3",
  reply: "7b1e0003-5c3a-4f6d-9a42-d08c61e5b7a3",
  takesWritesWithResponse: true,
};
export const MODBUS_GATT = {
  service: "0000ffd0-0000-1000-8000-00805f9b34fb",
  request: "0000ffd1-0000-1000-8000-00805f9b34fb",
  reply: "0000fff1-0000-1000-8000-00805f9b34fb",
  takesWritesWithResponse: false,
};

const EVENTS = ["ScanEvent", "ReadEvent", "StateChangeEvent", "DisconnectionEvent", "RestoreStateEvent"];
const LOW_LATENCY = 2;

const nativeError = (errorCode: number) => new Error(JSON.stringify({ errorCode }));
const emit = (event: string, value: unknown) => DeviceEventEmitter.emit(event, value);

interface Connection extends RadioLink {
  connected?: boolean;
  abort(error: Error): void;
  monitor?: { transactionId: string; readyAt: number; fail(error: Error): void };
}

/** The native side of react-native-ble-plx over the simulated radio, with each system's known quirks. */
export class FakeBlePlx {
  /** What a real system would have punished. A test expects none. */
  readonly abuses: string[] = [];
  readonly quirks = {
    unknownForMs: 0,
    locationOff: false,
    monitorReadyMs: 0,
    /** How long the system takes to notice a dead link. */
    noticeLossMs: 0,
    /** Dials that end in GATT 133. */
    failDials: 0,
    /** A dial that is given up goes through all the same. */
    unstoppableDial: false,
    /** On Android, how long a failed dial's disconnect holds up the queue in which the next dial waits. */
    queueHeldAfterFailureMs: 0,
    /** Writes that fail with 401 and leave the link up. */
    failWrites: 0,
    /** Turns one notification into those that the app gets. */
    notifications: (packet: Uint8Array) => [packet],
  };
  prompts = 0;
  scanStarts: number[] = [];
  private createdAt?: number;
  private queueFreeAt = 0;
  private stopScan?: () => void;
  private readonly knownIds = new Map<string, string>();
  private readonly connections = new Map<string, Connection>();
  /** Cancelled links whose disconnect has not run yet. Android still calls them connected. */
  private readonly closingIds = new Set<string>();

  constructor(
    private readonly os: OS,
    private readonly radio: SimulatedRadio,
    private readonly clock: Clock,
    apiLevel = 34,
    private readonly gatt = STAND_IN_GATT,
  ) {
    radio.timings.dialBlocksDisconnect = os === "android";
    Object.defineProperties(Platform, {
      OS: { value: os, configurable: true },
      Version: { value: apiLevel, configurable: true },
    });
    Object.assign(
      NativeModules.BlePlx,
      this.module,
      Object.fromEntries(EVENTS.map((event) => [event, event])),
    );
    const granted = () => radio.street.phone.permission === "granted";
    jest.spyOn(PermissionsAndroid, "check").mockImplementation(async () => granted());
    jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async (permissions) => {
      this.prompts++;
      return Object.fromEntries(permissions.map((name) => [name, granted() ? "granted" : "denied"])) as never;
    });
    let state = this.state;
    radio.street.revision.subscribe(() => {
      if (state === this.state) return;
      state = this.state;
      // After the links have broken, as on Android.
      clock.after(30, () => emit("StateChangeEvent", state));
    });
  }

  /** The manager is a singleton, so each test must leave none behind. */
  static async reset() {
    await (BleManager as unknown as { sharedInstance: BleManager | null }).sharedInstance?.destroy();
  }

  get isScanning() {
    return this.stopScan !== undefined;
  }

  get wasCreated() {
    return this.createdAt !== undefined;
  }

  /** No id is the lamp's MAC, so one that was not heard from this system stands out. */
  idOf(hwId: string) {
    return this.os === "ios" ? `5F2A0000-0000-4000-8000-${hwId.replaceAll(":", "")}` : `7E${hwId.slice(2)}`;
  }

  private get state() {
    if (this.clock.now() < (this.createdAt ?? Infinity) + this.quirks.unknownForMs) return "Unknown";
    const { bluetooth, permission } = this.radio.street.phone;
    if (this.os === "ios" && permission === "denied") return "Unauthorized";
    return bluetooth === "on" ? "PoweredOn" : "PoweredOff";
  }

  private errorFor(otherwise: number) {
    return nativeError(
      this.os === "ios"
        ? ({ Unknown: 103, Unauthorized: 101, PoweredOff: 102 }[this.state as string] ?? otherwise)
        : otherwise,
    );
  }

  private connectionOf(id: string) {
    const connection = this.connections.get(id);
    if (!connection?.connected) throw this.errorFor(205);
    return connection;
  }

  private end(id: string, connection: Connection, error: Error) {
    if (this.connections.get(id) === connection) this.connections.delete(id);
    connection.connected = false;
    connection.abort(error);
    connection.monitor?.fail(error);
    emit("DisconnectionEvent", [null, { id }]);
  }

  private scanRefusal() {
    const recent = this.scanStarts.filter((at) => at > this.clock.now() - 30_000);
    if (this.state !== "PoweredOn") return this.errorFor(102);
    if (this.os === "android" && this.quirks.locationOff) return nativeError(601);
    if (this.os !== "android" || recent.length < 5) return undefined;
    this.abuses.push("A sixth scan in 30 s");
    return nativeError(600);
  }

  private readonly module = {
    createClient: () => {
      this.createdAt = this.clock.now();
      this.clock.after(this.quirks.unknownForMs, () => emit("StateChangeEvent", this.state));
    },
    destroyClient: async () => this.stopScan?.(),
    state: async () => this.state,

    startDeviceScan: async (uuids: string[], options: { allowDuplicates?: boolean; scanMode?: number }) => {
      if (this.stopScan) this.abuses.push("A second scan without a stop");
      if (uuids?.[0] !== this.gatt.service) this.abuses.push("A scan without the service filter");
      if (this.os === "android" && options.scanMode !== LOW_LATENCY) this.abuses.push("A low-power scan");
      const refusal = this.scanRefusal();
      if (refusal) return void this.clock.after(5, () => emit("ScanEvent", [refusal.message, null]));
      this.scanStarts.push(this.clock.now());
      const reported = new Set<string>();
      this.stopScan = this.radio.listen(({ address: hwId, name, rssi, manufacturerData: data, ...rest }) => {
        if (
          this.state !== "PoweredOn" ||
          (this.os === "ios" && !options.allowDuplicates && reported.has(hwId))
        )
          return;
        reported.add(hwId);
        this.knownIds.set(this.idOf(hwId), hwId);
        // iOS is known to append a byte.
        const manufacturerData = Buffer.from([...data, ...(this.os === "ios" ? [0] : [])]).toString("base64");
        const serviceData = Object.fromEntries(
          Object.entries(rest.serviceData ?? {}).map(([uuid, bytes]) => [
            uuid,
            Buffer.from(bytes).toString("base64"),
          ]),
        );
        emit("ScanEvent", [
          null,
          { id: this.idOf(hwId), name: null, localName: name, rssi, manufacturerData, serviceData },
        ]);
      });
    },
    stopDeviceScan: async () => {
      this.stopScan?.();
      this.stopScan = undefined;
    },

    connectToDevice: (id: string, options?: { timeout?: number }) =>
      new Promise((resolve, reject) => {
        const hwId = this.knownIds.get(id);
        if (!hwId) this.abuses.push(`A dial to the foreign id ${id}`);
        if (!hwId || this.connections.has(id)) return reject(nativeError(hwId ? 203 : 204));
        if ([...this.connections.values()].some(({ connected }) => !connected))
          this.abuses.push("Two dials at once");
        const connection: Connection = {
          address: hwId,
          abort: reject,
          onBroken: (fault) =>
            this.clock.after(fault === "linkLost" ? this.quirks.noticeLossMs : 0, () =>
              this.end(id, connection, this.errorFor(201)),
            ),
          onPacket: (packet) => {
            const { monitor } = connection;
            if (!monitor || this.clock.now() < monitor.readyAt) return;
            for (const each of this.quirks.notifications(packet))
              emit("ReadEvent", [
                null,
                { value: Buffer.from(each).toString("base64") },
                monitor.transactionId,
              ]);
          },
        };
        if (this.quirks.failDials-- > 0) {
          this.queueFreeAt = this.clock.now() + this.quirks.queueHeldAfterFailureMs;
          return void this.clock.after(100, () => this.end(id, connection, nativeError(201)));
        }
        this.connections.set(id, connection);
        const cancelTimer = this.clock.after(options?.timeout ?? 3_600_000, () => {
          if (this.quirks.unstoppableDial) return;
          void this.radio.hangUp(connection);
          this.end(id, connection, nativeError(this.os === "android" ? 2 : 3));
        });
        sleep(this.clock, Math.max(0, this.queueFreeAt - this.clock.now()))
          .then(() => this.radio.dial(connection))
          .then(() => ((connection.connected = true), resolve({ id })))
          .catch(
            () => this.connections.get(id) === connection && this.end(id, connection, this.errorFor(201)),
          )
          .finally(cancelTimer);
      }),
    cancelDeviceConnection: async (id: string) => {
      if (!this.knownIds.has(id)) this.abuses.push(`A cancel for the foreign id ${id}`);
      const connection = this.connections.get(id);
      const wasConnected = connection?.connected;
      if (!connection || (this.quirks.unstoppableDial && !wasConnected))
        throw nativeError(this.os === "ios" ? 2 : 205);
      this.connections.delete(id);
      if (wasConnected) this.closingIds.add(id);
      const hungUp = this.radio.hangUp(connection).then(() => {
        if (wasConnected) this.closingIds.delete(id);
        this.end(id, connection, nativeError(2));
      });
      // Android resolves at once, while the real disconnect is still to come.
      if (this.os === "android") return { id };
      await hungUp;
      if (!wasConnected) throw nativeError(2);
      return { id };
    },
    isDeviceConnected: async (id: string) =>
      this.connections.get(id)?.connected ?? (this.os === "android" && this.closingIds.has(id)),

    discoverAllServicesAndCharacteristicsForDevice: async (id: string) => {
      await this.radio.discover(this.connectionOf(id)).catch(() => Promise.reject(this.errorFor(201)));
      return { id };
    },
    servicesForDevice: async () => [{ uuid: this.gatt.service }],
    monitorCharacteristicForDevice: (
      id: string,
      service: string,
      characteristic: string,
      transactionId: string,
    ) =>
      new Promise((_, fail) => {
        if (service !== this.gatt.service) throw nativeError(302);
        if (characteristic !== this.gatt.reply) throw nativeError(404);
        this.connectionOf(id).monitor = {
          transactionId,
          fail,
          readyAt: this.clock.now() + this.quirks.monitorReadyMs,
        };
      }),
    cancelTransaction: async (transactionId: string) => {
      for (const { monitor } of this.connections.values())
        if (monitor?.transactionId === transactionId) monitor.fail(nativeError(2));
    },
    writeCharacteristicForDevice: async (
      id: string,
      service: string,
      characteristic: string,
      value: string,
      withResponse: boolean,
    ) => {
      if (service !== this.gatt.service) throw nativeError(302);
      if (characteristic !== this.gatt.request) throw nativeError(404);
      if (withResponse !== this.gatt.takesWritesWithResponse || this.quirks.failWrites-- > 0)
        throw nativeError(401);
      await this.radio
        .send(this.connectionOf(id), Buffer.from(value, "base64"))
        .catch(async (error: RadioError) => {
          if (error.fault === "linkLost") await sleep(this.clock, this.quirks.noticeLossMs);
          throw this.errorFor(201);
        });
      return { value };
    },
  };
}

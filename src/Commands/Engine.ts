import type { StoreApi } from "zustand/vanilla";

import type { LampTransport } from "../Bluetooth/LampTransport";
import { SharedScan } from "../Bluetooth/SharedScan";
import { closeInterruptedEntries } from "../Edits/HistoryEdits";
import { orderSyncsAfterClockCorrection } from "../Edits/Orders";
import { repairSite } from "../Edits/RepairSite";
import type { LampProtocol } from "../Protocol/LampProtocol";
import { loadSite } from "../Storage/LoadSite";
import { SiteStore, type StoreSetup } from "../Storage/SiteStore";
import { MINUTE, type Clock } from "../Time/Clock";
import { FileActions } from "./Actions/FileActions";
import { LampActions } from "./Actions/LampActions";
import { SiteActions } from "./Actions/SiteActions";
import { WalkActions } from "./Actions/WalkActions";
import { CommandQueue } from "./CommandQueue";
import { ConnectionPool } from "./ConnectionPool";
import { OperationRunner, type LiveSample } from "./OperationRunner";
import type { Run } from "./Run";
import { RunList } from "./RunList";

interface EngineSetup extends StoreSetup {
  transport: LampTransport;
  protocol: LampProtocol;
}

/** The whole app but its screens. */
export interface Engine {
  clock: Clock;
  protocol: LampProtocol;
  store: SiteStore;
  scan: SharedScan;
  queue: CommandQueue;
  runs: StoreApi<Run[]>;
  liveSample: StoreApi<LiveSample | undefined>;
  lampActions: LampActions;
  walkActions: WalkActions;
  siteActions: SiteActions;
  fileActions: FileActions;
  isLinked(hwId: string): boolean;
  /** The background closes the links and pauses every run. */
  setForeground(isInForeground: boolean): void;
}

export async function openEngine(setup: EngineSetup): Promise<Engine> {
  const { transport, protocol, clock } = setup;
  const loaded = await loadSite(setup.storage, setup.keys);
  const store = new SiteStore(setup, loaded);
  await store.record((draft) => {
    repairSite(draft, loaded.damagedParts);
    closeInterruptedEntries(draft);
  });
  const watchPhoneClock = (): Promise<void> => {
    clock.after(MINUTE, watchPhoneClock);
    return store.record(orderSyncsAfterClockCorrection);
  };
  await watchPhoneClock();

  const scan = new SharedScan(transport, clock);
  const runs = new RunList();
  const pool = new ConnectionPool({ transport, protocol, clock });
  const runner = new OperationRunner({ runs, pool, scan, store, protocol, clock });
  const queue = new CommandQueue({ runs, pool, runner, scan, store, clock });
  return {
    clock,
    protocol,
    store,
    scan,
    queue,
    runs: runs.state,
    liveSample: runner.liveSample,
    lampActions: new LampActions(store, queue),
    walkActions: new WalkActions({ store, queue, runs, protocol, clock }),
    siteActions: new SiteActions(store, queue),
    fileActions: new FileActions({ store, queue, clock, hwIdFormat: protocol.hwIdFormat }),
    isLinked: (hwId) => pool.has(hwId),
    setForeground(isInForeground) {
      scan.setForeground(isInForeground);
      if (isInForeground) void store.record(orderSyncsAfterClockCorrection);
      else pool.pauseAll();
    },
  };
}

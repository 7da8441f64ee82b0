import type { StoreApi } from "zustand/vanilla";

import type { LampTransport } from "../Bluetooth/LampTransport";
import { SharedScan } from "../Bluetooth/SharedScan";
import { recordUnchecked } from "../Edits/HealthEdits";
import { closeInterruptedEntries } from "../Edits/HistoryEdits";
import { orderSyncsAfterClockCorrection } from "../Edits/Orders";
import { repairSite } from "../Edits/RepairSite";
import type { LampProtocol } from "../Protocol/LampProtocol";
import { loadSite } from "../Storage/LoadSite";
import { upgradeHistories } from "../Storage/Migration/UpgradeHistory";
import { SiteStore, type StoreSetup } from "../Storage/SiteStore";
import { MINUTE, type Clock } from "../Time/Clock";
import { FileActions } from "./Actions/FileActions";
import { LampActions } from "./Actions/LampActions";
import { SiteActions } from "./Actions/SiteActions";
import { WalkActions } from "./Actions/WalkActions";
import { CommandQueue } from "./CommandQueue";
import { ConnectionPool } from "./ConnectionPool";
import { LiveTest, type LiveSample } from "./LiveTest";
import type { Run } from "./Run";
import { RunList } from "./RunList";

interface EngineSetup extends Omit<StoreSetup, "keptSchedule"> {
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
  const loaded = await loadSite(setup.storage, setup.keys, clock);
  const store = new SiteStore(
    { ...setup, keptSchedule: (schedule) => protocol.keptSchedule?.(schedule) ?? schedule },
    loaded,
  );
  await store.record((draft) => {
    upgradeHistories(draft);
    repairSite(draft, loaded.damagedParts);
    closeInterruptedEntries(draft);
    for (const [hwId, { awaitsCheck }] of [...draft.site.lampNotes])
      if (awaitsCheck) recordUnchecked(draft, hwId);
  });

  const scan = new SharedScan(transport, clock);
  const runs = new RunList();
  const pool = new ConnectionPool({ transport, protocol, clock });
  const liveTest = new LiveTest(clock);
  const queue = new CommandQueue({ runs, pool, liveTest, scan, store, protocol, clock, litUntil: new Map() });

  let utcOffsetMin = clock.utcOffsetMin();
  const followPhoneClock = (): Promise<void> => {
    if (utcOffsetMin !== clock.utcOffsetMin()) queue.followSite();
    utcOffsetMin = clock.utcOffsetMin();
    return store.record(orderSyncsAfterClockCorrection);
  };
  const watchPhoneClock = (): Promise<void> => {
    clock.after(MINUTE, watchPhoneClock);
    return followPhoneClock();
  };
  await watchPhoneClock();

  return {
    clock,
    protocol,
    store,
    scan,
    queue,
    runs: runs.state,
    liveSample: liveTest.lastSample,
    lampActions: new LampActions(store, queue),
    walkActions: new WalkActions({ store, queue, runs, pool, scan, protocol }),
    siteActions: new SiteActions(store, queue),
    fileActions: new FileActions(store, protocol.hwIdFormat),
    isLinked: (hwId) => pool.has(hwId),
    setForeground(isInForeground) {
      scan.setForeground(isInForeground);
      if (isInForeground) void followPhoneClock();
      else pool.pauseAll();
    },
  };
}

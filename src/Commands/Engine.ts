import type { LampTransport } from "../Bluetooth/LampTransport";
import { SharedScan } from "../Bluetooth/SharedScan";
import type { Clock } from "../Time/Clock";
import { closeInterruptedEntries } from "../Edits/HistoryEdits";
import { SiteStore, type StoreSetup } from "../Storage/SiteStore";
import { CommandQueue } from "./CommandQueue";
import { LampActions } from "./LampActions";
import { SiteActions } from "./SiteActions";

interface EngineSetup extends StoreSetup {
  transport: LampTransport;
}

/** The whole app but its screens. */
export interface Engine {
  clock: Clock;
  store: SiteStore;
  scan: SharedScan;
  queue: CommandQueue;
  lampActions: LampActions;
  siteActions: SiteActions;
}

export async function openEngine(setup: EngineSetup): Promise<Engine> {
  const { transport, clock } = setup;
  const store = await SiteStore.open(setup);
  // A phone too full to store this must still open, so that its site can be exported.
  await store.change(closeInterruptedEntries).catch(() => undefined);
  const scan = new SharedScan(transport, clock);
  const queue = new CommandQueue({ transport, scan, store, clock });
  return {
    clock,
    store,
    scan,
    queue,
    lampActions: new LampActions(store, queue, clock),
    siteActions: new SiteActions(store, queue, clock),
  };
}

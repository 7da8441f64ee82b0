import type { TestSample } from "../Bluetooth/Protocol/Replies";
import type { Clock } from "../Time/Clock";
import { wantClockSync, wantPowerMode, wantSchedule } from "../Edits/GroupEdits";
import type { LampDefaults } from "../Edits/HistoryEdits";
import { Problem } from "../Lamps/Problem";
import type { PowerMode } from "../Lamps/Records";
import { totalProblem, type Schedule } from "../Lamps/Schedule";
import { lampsOf, type Owner } from "../Lamps/Site";
import type { SiteStore } from "../Storage/SiteStore";
import type { CommandQueue } from "./CommandQueue";
import type { Operation } from "./Operation";
import { identifyErrand, testErrand } from "./Operations/TestLamp";
import { inspectErrand, readClockErrand, readDataErrand } from "./Operations/ReadLamp";
import { catchUpErrand, powerModeErrand, scheduleErrand, syncClockErrand } from "./Operations/UpdateLamp";

/** What can be asked of a group's lamps or of one lamp. Each action gives the id of its run. */
export class LampActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
    private readonly clock: Clock,
  ) {}

  /** A group stores the schedule at once, and `spare` as its other mode's. A lamp stores only on its ack. */
  async saveSchedule(owner: Owner, schedule: Schedule, spare?: Schedule): Promise<number> {
    const problem = totalProblem(schedule) ?? (spare && totalProblem(spare));
    if (problem) throw new Problem(problem);
    if (owner.type === "group")
      await this.store.change((draft) => wantSchedule(draft, owner.id, schedule, spare));
    return this.run(scheduleErrand(owner, schedule));
  }

  async setPowerMode(owner: Owner, powerMode: PowerMode): Promise<number> {
    if (owner.type === "group") await this.store.change((draft) => wantPowerMode(draft, owner.id, powerMode));
    return this.run(powerModeErrand(owner, powerMode));
  }

  async syncClock(owner: Owner): Promise<number> {
    if (owner.type === "group") await this.store.change((draft) => wantClockSync(draft, owner.id));
    return this.run(syncClockErrand(owner));
  }

  readClock(owner: Owner): number {
    return this.run(readClockErrand(owner));
  }

  readData(owner: Owner): number {
    return this.run(readDataErrand(owner));
  }

  test(owner: Owner, onSample?: (sample: TestSample) => void): number {
    return this.run(testErrand(owner, onSample));
  }

  sendToTheRest(groupId: string): number {
    return this.run(catchUpErrand("catchUp", { type: "group", id: groupId }, this.clock));
  }

  updateAsIWalk(groupId: string): number {
    return this.run(catchUpErrand("walk", { type: "group", id: groupId }, this.clock));
  }

  inspect(hwId: string, onRead: (defaults: LampDefaults) => void): number {
    return this.queue.start(inspectErrand(hwId, onRead), [{ hwId }]);
  }

  identify(hwId: string): number {
    return this.queue.start(identifyErrand(hwId), [{ hwId }]);
  }

  private run(operation: Operation): number {
    const { site } = this.store;
    const lamps = lampsOf(site, operation.owner).filter((device) => operation.isDue?.(site, device) ?? true);
    return this.queue.start(operation, lamps);
  }
}

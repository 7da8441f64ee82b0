import { wantPowerMode, wantSchedule } from "../../Edits/GroupEdits";
import { orderAllOfGroup, orderClockSync } from "../../Edits/Orders";
import { Problem } from "../../Lamps/Problem";
import type { PowerMode, Schedule } from "../../Lamps/Records";
import { devicesByHwId, membersOf } from "../../Lamps/Site";
import { controllerTarget, groupTarget, lampsOf, lampTarget, type GroupOrLamp } from "../../Lamps/Target";
import type { SiteStore } from "../../Storage/SiteStore";
import { totalProblem } from "../../Wording/ScheduleText";
import type { CommandQueue } from "../CommandQueue";

interface GroupScheduleOptions {
  /** The other mode's schedule, which the group stores and does not send. */
  spare?: Schedule;
  /** Further groups that get the schedule and its mode. */
  alsoGroupIds?: string[];
}

/** What can be asked of a group's lamps or of one lamp. Each action gives the id of its run. */
export class LampActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
  ) {}

  /** Groups store the schedule at once, all or none of them. A lamp stores it only once it holds it. */
  async saveSchedule(
    target: GroupOrLamp,
    schedule: Schedule,
    { spare, alsoGroupIds = [] }: GroupScheduleOptions = {},
  ): Promise<number> {
    const problem = totalProblem(schedule) ?? (spare && totalProblem(spare));
    if (problem) throw new Problem(problem);
    if (target.kind === "lamp")
      return this.queue.start({ type: "writeSchedule", valueForLampAlone: schedule }, [target]);
    await this.store.change((draft) => {
      wantSchedule(draft, target.id, schedule, spare);
      for (const groupId of alsoGroupIds) wantSchedule(draft, groupId, schedule);
    });
    return this.queue.start({ type: "writeSchedule" }, [target, ...alsoGroupIds.map(groupTarget)]);
  }

  async setPowerMode(target: GroupOrLamp, powerMode: PowerMode): Promise<number> {
    if (target.kind === "lamp")
      return this.queue.start({ type: "writePowerMode", valueForLampAlone: powerMode }, [target]);
    await this.store.change((draft) => wantPowerMode(draft, target.id, powerMode));
    return this.queue.start({ type: "writePowerMode" }, [target]);
  }

  /** Ends the member's own settings, and sends what it is then owed. */
  async returnToGroupSettings(deviceId: string): Promise<number> {
    await this.store.change((draft) => orderAllOfGroup(draft, deviceId));
    const target = lampTarget(deviceId);
    this.queue.withdraw(lampsOf(this.store.site, [target]));
    return this.queue.start({ type: "join" }, [target]);
  }

  /** A group's members are owed the time from now on, so that a walk finishes the job. */
  async syncClock(target: GroupOrLamp): Promise<number> {
    if (target.kind === "group")
      await this.store.change((draft) =>
        membersOf(draft.site, target.id).forEach(({ id }) => orderClockSync(draft, id)),
      );
    this.queue.withdraw(
      lampsOf(this.store.site, [target]),
      ({ operation }) => operation.type === "readClock",
    );
    return this.queue.start({ type: "syncClock" }, [target]);
  }

  readClock(target: GroupOrLamp): number {
    return this.queue.start({ type: "readClock" }, [target]);
  }

  readData(target: GroupOrLamp): number {
    return this.queue.start({ type: "readData", withDefaults: target.kind === "lamp" }, [target]);
  }

  test(target: GroupOrLamp): number {
    return this.queue.start({ type: "test", isLive: target.kind === "lamp" }, [target]);
  }

  /** Reads the version of a controller that is not bound yet. */
  inspect(hwId: string): number {
    return this.queue.start({ type: "inspect" }, [controllerTarget(hwId)], [{ hwId }]);
  }

  /** Lights a lamp, bound or not, so that the installer sees which pole it is. */
  identify(hwId: string): number {
    const device = devicesByHwId(this.store.site).get(hwId);
    return this.queue.start(
      { type: "identify" },
      [device ? lampTarget(device.id) : controllerTarget(hwId)],
      [device ?? { hwId }],
    );
  }
}

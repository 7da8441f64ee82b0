import { choose } from "../../Edits/ChoiceEdits";
import { returnToGroup } from "../../Edits/DeviceEdits";
import {
  chooseForGroup,
  chooseForLamp,
  keepAsOwn,
  saveForGroups,
  undoLastSave,
} from "../../Edits/LightingEdits";
import { orderEverything, setOrder } from "../../Edits/Orders";
import { lampStatus } from "../../Lamps/LampStatus";
import { Problem } from "../../Lamps/Problem";
import { isLamp, type LightingValue, type PowerMode, type Schedule } from "../../Lamps/Records";
import { devicesByHwId, membersOf } from "../../Lamps/Site";
import {
  controllerTarget,
  groupTarget,
  lampsOf,
  lampTarget,
  type GroupOrLamp,
  type Target,
} from "../../Lamps/Target";
import { isSchedule, settingOf } from "../../Lamps/Values";
import type { SiteStore } from "../../Storage/SiteStore";
import { totalProblem } from "../../Wording/ScheduleText";
import type { CommandQueue } from "../CommandQueue";

export interface ChoiceOptions {
  /** Further groups that get the same. */
  alsoGroupIds?: string[];
  /** "Keep their own": members with a setting of their own, or in another mesh, are left as they are. */
  keepsOwn?: boolean;
}

const WRITES = { schedule: "writeSchedule", powerMode: "writePowerMode" } as const;

/** What can be asked of a group's lamps or of one lamp. A choice is stored at once. Each action gives the id of its run. */
export class LampActions {
  constructor(
    private readonly store: SiteStore,
    private readonly queue: CommandQueue,
  ) {}

  /** `spare` is the other mode's schedule, which the target stores and does not send. */
  async saveSchedule(
    target: GroupOrLamp,
    schedule: Schedule,
    { spare, ...options }: ChoiceOptions & { spare?: Schedule } = {},
  ): Promise<number> {
    const problem = totalProblem(schedule) ?? (spare && totalProblem(spare));
    if (problem) throw new Problem(problem);
    return this.chooseAndWrite(target, schedule, options, spare);
  }

  setPowerMode(target: GroupOrLamp, powerMode: PowerMode, options: ChoiceOptions = {}): Promise<number> {
    return this.chooseAndWrite(target, powerMode, options);
  }

  /** Gives every group of this group's last Save all that the Save replaced. */
  async undoLastSave(groupId: string): Promise<number> {
    const { groupIds, lamps } = await this.store.change((draft) => undoLastSave(draft, groupId));
    return this.queue.start(WRITES.schedule, groupIds.map(groupTarget), lamps);
  }

  /** Sends all that is chosen to those of the lamps that were changed or moved elsewhere. */
  async restore(target: Target, among = [target]): Promise<number> {
    const lamps = await this.store.change((draft) => {
      const changed = lampsOf(draft.site, among).filter(
        (device) => lampStatus(draft, device).elsewhere.length > 0,
      );
      for (const device of changed) orderEverything(draft, device);
      return changed;
    });
    return this.queue.start("update", [target], lamps);
  }

  keepAsOwn(deviceId: string): Promise<void> {
    return this.store.change((draft) => keepAsOwn(draft, draft.device(deviceId)));
  }

  /** Ends the member's own settings, and sends it all of its group's. */
  async returnToGroupSettings(deviceId: string): Promise<number> {
    await this.store.change((draft) => returnToGroup(draft, deviceId));
    this.queue.withdraw(lampsOf(this.store.site, [lampTarget(deviceId)]));
    return this.update(deviceId);
  }

  /** "Update this lamp". */
  update(deviceId: string): number {
    return this.queue.start("update", [lampTarget(deviceId)]);
  }

  /** "Check this pole". It starts no round, but counts in one. */
  check(deviceId: string): number {
    return this.queue.start("check", [lampTarget(deviceId)]);
  }

  /** A group's members are owed the time from now on, so that a walk finishes the job. */
  async syncClock(target: GroupOrLamp): Promise<number> {
    if (target.kind === "group")
      await this.store.change((draft) =>
        membersOf(draft.site, target.id).forEach(({ hwId }) => setOrder(draft, hwId, "clock", true)),
      );
    this.queue.withdraw(lampsOf(this.store.site, [target]), "readClock");
    return this.queue.start("syncClock", [target]);
  }

  readClock(target: GroupOrLamp): number {
    return this.queue.start("readClock", [target]);
  }

  readData(target: GroupOrLamp): number {
    return this.queue.start("readData", [target]);
  }

  test(target: GroupOrLamp): number {
    return this.queue.start("test", [target]);
  }

  /** Reads the version and battery of a controller that is not bound yet, and lights it. */
  inspect(hwId: string): number {
    return this.queue.start("inspect", [controllerTarget(hwId)], [{ hwId }]);
  }

  /** Lights a lamp, bound or not, so that the installer sees which pole it is. */
  identify(hwId: string): number {
    const device = devicesByHwId(this.store.site).get(hwId);
    return this.queue.start(
      "identify",
      [device ? lampTarget(device.id) : controllerTarget(hwId)],
      [device ?? { hwId }],
    );
  }

  /** Stored for all of its groups or for none. */
  private async chooseAndWrite(
    target: GroupOrLamp,
    value: LightingValue,
    { alsoGroupIds = [], keepsOwn = false }: ChoiceOptions,
    spare?: Schedule,
  ): Promise<number> {
    const lamps = await this.store.change((draft) => {
      const owner = target.kind === "group" ? draft.group(target.id) : draft.device(target.id);
      const groupIds = [target.id, ...alsoGroupIds];
      const toWrite = isLamp(owner)
        ? chooseForLamp(draft, owner, value)
        : isSchedule(value)
          ? saveForGroups(draft, groupIds, value, keepsOwn)
          : groupIds.flatMap((id) => chooseForGroup(draft, id, value, keepsOwn));
      if (spare) choose(draft, owner, { [spare.mode]: spare });
      return toWrite;
    });
    return this.queue.start(WRITES[settingOf(value)], [target, ...alsoGroupIds.map(groupTarget)], lamps);
  }
}

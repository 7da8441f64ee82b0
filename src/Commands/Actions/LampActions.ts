import { choose } from "../../Edits/ChoiceEdits";
import { returnToGroup } from "../../Edits/DeviceEdits";
import { chooseForGroup, chooseForLamp, noteSave, type GroupChoice } from "../../Edits/LightingEdits";
import { setOrder } from "../../Edits/Orders";
import { undoOfLastSave } from "../../Lamps/EarlierSchedules";
import { Problem } from "../../Lamps/Problem";
import { isLamp, type Device, type LightingValue, type PowerMode, type Schedule } from "../../Lamps/Records";
import { devicesByHwId, membersOf } from "../../Lamps/Site";
import { controllerTarget, groupTarget, lampsOf, lampTarget, type GroupOrLamp } from "../../Lamps/Target";
import { isPowerMode, settingOf } from "../../Lamps/Values";
import type { SiteDraft } from "../../Storage/SiteDraft";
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

function chooseForGroups(draft: SiteDraft, choices: GroupChoice[], keepsOwn: boolean): Device[] {
  noteSave(
    draft,
    choices.flatMap(({ groupId, value }) => (isPowerMode(value) ? [] : { groupId, value })),
  );
  return choices.flatMap((choice) => chooseForGroup(draft, choice, keepsOwn));
}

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

  /** Gives every group of this group's last Save the schedule that it had before. */
  async undoLastSave(groupId: string, { keepsOwn = false }: ChoiceOptions = {}): Promise<number> {
    const { targets, lamps } = await this.store.change((draft) => {
      const choices = undoOfLastSave(draft.site, groupId).map(({ group, schedule }) => ({
        groupId: group.id,
        value: schedule,
      }));
      if (choices.length === 0) throw new Problem("There is no Save to undo.");
      return {
        targets: choices.map((choice) => groupTarget(choice.groupId)),
        lamps: chooseForGroups(draft, choices, keepsOwn),
      };
    });
    return this.queue.start(WRITES.schedule, targets, lamps);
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

  /** "Check this pole". It counts towards no round. */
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
      const choices = [target.id, ...alsoGroupIds].map((groupId) => ({ groupId, value }));
      const toWrite = isLamp(owner)
        ? chooseForLamp(draft, owner, value)
        : chooseForGroups(draft, choices, keepsOwn);
      if (spare) choose(draft, owner, { [spare.mode]: spare });
      return toWrite;
    });
    return this.queue.start(WRITES[settingOf(value)], [target, ...alsoGroupIds.map(groupTarget)], lamps);
  }
}

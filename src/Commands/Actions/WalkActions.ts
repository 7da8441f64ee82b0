import { orderEverythingAgain } from "../../Edits/Orders";
import { finishRound, startOrWidenRound } from "../../Edits/RoundEdits";
import { lampStatus } from "../../Lamps/LampStatus";
import { SETTINGS, type Device } from "../../Lamps/Records";
import { awaitsCheck, openRoundOf } from "../../Lamps/Round";
import { notesOf } from "../../Lamps/Site";
import { includesLamp, lampsOf, type GroupOrSite, type Target } from "../../Lamps/Target";
import type { LampProtocol } from "../../Protocol/LampProtocol";
import type { SiteStore } from "../../Storage/SiteStore";
import { phoneTimeOf, SECOND, type Clock } from "../../Time/Clock";
import type { CommandQueue } from "../CommandQueue";
import { VERDICT_SECONDS } from "../Operations/TestLamp";
import type { RunList } from "../RunList";
import { canReadBack, intendedWrite } from "../SettingRequests";

interface WalkSetup {
  store: SiteStore;
  queue: CommandQueue;
  runs: RunList;
  protocol: LampProtocol;
  clock: Clock;
}

/** Finishing a street: catching up, once or on a walk, and the maintenance round. */
export class WalkActions {
  constructor(private readonly setup: WalkSetup) {}

  sendToTheRest(targets: Target[]): number {
    return this.setup.queue.start({ type: "catchUp" }, targets);
  }

  updateAsIWalk(targets: Target[]): number {
    return this.setup.queue.walk({ type: "catchUp" }, targets);
  }

  /** Starts the round, or goes on with the stored one. */
  async checkAsIWalk(target: GroupOrSite): Promise<number> {
    const targets = await this.setup.store.change((draft) => startOrWidenRound(draft, target));
    return this.setup.queue.walk({ type: "check" }, targets);
  }

  /** Ends the round. The lamps that it has not checked are put down as not answering, unless one is answering just now. */
  async finishRound(): Promise<void> {
    const { store, queue, runs, clock } = this.setup;
    const checks = runs.running.filter(({ operation }) => operation.type === "check");
    const isBeingChecked = ({ hwId, lastSeenAt }: Device): boolean =>
      checks.some(({ lamps }) => lamps.get(hwId)?.stage === "sending") &&
      clock.now() - Date.parse(lastSeenAt ?? "") <= (VERDICT_SECONDS + 1) * SECOND;
    const answering = new Set(
      openRoundOf(store.site)
        ?.unchecked.filter(isBeingChecked)
        .map(({ id }) => id),
    );
    for (const { id } of checks) queue.stop(id);
    await store.change((draft) => finishRound(draft, ({ id }) => answering.has(id)));
  }

  /** The lamps that cannot report their settings, and that this work would have to overwrite unseen. */
  lampsThatCannotBeRead(targets: Target[], purpose: "update" | "check"): Device[] {
    const { store, protocol, clock } = this.setup;
    const { site } = store;
    const roundTargets = openRoundOf(site)?.targets ?? [];
    return lampsOf(site, targets).filter((device) => {
      if (canReadBack(site, protocol, device.id)) return false;
      const isToBeChecked =
        purpose === "check" && (awaitsCheck(site, device) || !includesLamp(roundTargets, device));
      const { owed, unsure } = lampStatus(site, device, phoneTimeOf(clock));
      return SETTINGS.some((setting) => {
        const { isOrdered, doubt } = notesOf(site, device.id)[setting];
        if (setting === "clock" || isOrdered) return false;
        if (!intendedWrite(site, device, setting)) return unsure.some((each) => each.setting === setting);
        return isToBeChecked || (owed.includes(setting) && doubt !== "unanswered");
      });
    });
  }

  /** The user's say for those lamps. It is stored, so it is asked for once. */
  allowSendingAgain(devices: Device[]): Promise<void> {
    return this.setup.store.change((draft) =>
      devices.forEach(({ id }) => orderEverythingAgain(draft, draft.device(id))),
    );
  }
}

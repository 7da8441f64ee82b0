import { closeRound, noteWalkOutcome, recordWalkedPast } from "../../Edits/HealthEdits";
import { orderEverything } from "../../Edits/Orders";
import { isUnsettled, lampNeeds } from "../../Lamps/LampNeeds";
import { sortByName } from "../../Lamps/Names";
import { mayBeSentUnread } from "../../Lamps/OverwriteRules";
import { SETTINGS, type Device, type WalkOutcome } from "../../Lamps/Records";
import { countsAsChecked, likelyWalkedPast, roundOf, walkNoteOf } from "../../Lamps/Round";
import { devicesByHwId, notesOf, verdictsOf } from "../../Lamps/Site";
import { includesLamp, lampsOf, type GroupOrSite, type Target } from "../../Lamps/Target";
import type { LampProtocol } from "../../Protocol/LampProtocol";
import type { SiteStore } from "../../Storage/SiteStore";
import type { CommandQueue } from "../CommandQueue";
import type { ConnectionPool } from "../ConnectionPool";
import { isActiveWalk, type Run } from "../Run";
import type { RunList } from "../RunList";
import { canReadBack } from "../SettingsContact";

interface WalkSetup {
  store: SiteStore;
  queue: CommandQueue;
  runs: RunList;
  pool: ConnectionPool;
  protocol: LampProtocol;
}

/** What Finish asks. */
export interface FinishQuestion {
  target: GroupOrSite;
  /** In the order of their names. A lamp whose check is under way is not among them. */
  unchecked: Device[];
  likelyWalkedPastIds: string[];
  /** The date of each one's last check, so that one checked while the question is open is not blamed. */
  checkedAt: ReadonlyMap<string, string | undefined>;
}

/** Finishing a street on foot: updating its lamps, or checking them. */
export class WalkActions {
  constructor(private readonly setup: WalkSetup) {
    setup.queue.onWalkOutcome = (...outcome) => this.countTowardsRound(...outcome);
  }

  updateAsIWalk(targets: Target[]): number {
    return this.setup.queue.walk("update", targets);
  }

  /** It skips the lamps that count as checked, unless they all do. */
  async checkAsIWalk(target: GroupOrSite): Promise<number> {
    if (this.isAllChecked([target]))
      await this.setup.store.record((draft) => closeRound(draft, lampsOf(draft.site, [target])));
    return this.setup.queue.walk("check", [target]);
  }

  finishQuestion(target: GroupOrSite): FinishQuestion {
    const { site, context } = this.setup.store;
    const lamps = lampsOf(site, [target]);
    const isAnswering = ({ hwId }: Device): boolean =>
      this.checkingWalks().some((walk) => walk.lamps.get(hwId)?.stage === "sending") &&
      this.setup.pool.hasAnswered(hwId);
    const unchecked = sortByName(
      roundOf(site, lamps, context.now).unchecked.filter((lamp) => !isAnswering(lamp)),
    );
    const likely = new Set(likelyWalkedPast(site, lamps, context.now));
    return {
      target,
      unchecked,
      likelyWalkedPastIds: unchecked.flatMap((device) => (likely.has(device) ? device.id : [])),
      checkedAt: new Map(unchecked.map(({ id, hwId }) => [id, verdictsOf(site, hwId).check?.at])),
    };
  }

  /** Only the lamps that the user walked past become Not answering. A check under way goes on to its end. */
  async finishRound({ target, checkedAt }: FinishQuestion, walkedPastIds: string[]): Promise<void> {
    const { store, queue } = this.setup;
    const lamps = lampsOf(store.site, [target]);
    for (const walk of this.checkingWalks())
      if (lamps.some((device) => includesLamp(walk.targets, device))) queue.endWalk(walk);
    await store.change((draft) => {
      for (const { id, hwId } of walkedPastIds.flatMap((each) => draft.site.devices.get(each) ?? []))
        if (verdictsOf(draft.site, hwId).check?.at === checkedAt.get(id)) recordWalkedPast(draft, hwId);
      closeRound(draft, lampsOf(draft.site, [target]));
    });
  }

  /** The lamps that cannot report their settings, and that this work would have to overwrite unseen. */
  lampsThatCannotBeRead(targets: Target[], purpose: "update" | "check"): Device[] {
    const { store, protocol } = this.setup;
    const { site, context } = store;
    return lampsOf(site, targets).filter((device) => {
      if (canReadBack(site, protocol, device.hwId)) return false;
      const isToBeChecked =
        purpose === "check" && (targets[0]?.kind === "lamp" || !countsAsChecked(site, device, context.now));
      const needs = lampNeeds(site, device, context);
      return SETTINGS.some(
        (setting) =>
          setting !== "clock" &&
          !mayBeSentUnread(needs, setting) &&
          (isUnsettled(needs[setting]) ||
            (isToBeChecked && needs[setting].state === "held" && needs[setting].chosen.value)),
      );
    });
  }

  /** The user's say for those lamps. It is stored, so it is asked for once. */
  allowSendingAgain(devices: Device[]): Promise<void> {
    return this.setup.store.change((draft) =>
      devices.forEach(({ id }) => orderEverything(draft, draft.device(id))),
    );
  }

  private checkingWalks(): Run[] {
    return this.setup.runs.all.filter((run) => run.operation === "check" && isActiveWalk(run));
  }

  private isAllChecked(targets: Target[]): boolean {
    const { site, context } = this.setup.store;
    const lamps = lampsOf(site, targets);
    // The first test spares a long street the second, which reads dates.
    return (
      lamps.every(({ hwId }) => notesOf(site, hwId).walk) &&
      lamps.every((device) => countsAsChecked(site, device, context.now))
    );
  }

  /** A walk that leaves no lamp unchecked finishes itself. */
  private async countTowardsRound(
    { operation, targets }: Run,
    hwId: string,
    outcome: WalkOutcome,
  ): Promise<void> {
    const { store, queue } = this.setup;
    if (operation !== "check" || (outcome === "heard" && walkNoteOf(store.site, hwId, store.context.now)))
      return;
    await store.record(
      (draft) => devicesByHwId(draft.site).has(hwId) && noteWalkOutcome(draft, hwId, outcome),
    );
    if (outcome !== "checked" || !this.isAllChecked(targets)) return;
    for (const walk of this.checkingWalks()) queue.endWalk(walk, { servesHeard: true });
    await store.record((draft) => closeRound(draft, lampsOf(draft.site, targets)));
  }
}

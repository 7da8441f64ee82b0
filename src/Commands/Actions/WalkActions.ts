import { createStore } from "zustand/vanilla";

import type { SharedScan } from "../../Bluetooth/SharedScan";
import { recordUnchecked, recordWalkedPast } from "../../Edits/HealthEdits";
import { orderEverything } from "../../Edits/Orders";
import { walkRound, closeRound, noteWalkOutcome } from "../../Edits/RoundEdits";
import { isUnsettled, lampNeeds } from "../../Lamps/LampNeeds";
import { type MapIndex, indexOf } from "../../Lamps/Maps";
import { sortByName } from "../../Lamps/Names";
import { mayBeSentUnread } from "../../Lamps/OverwriteRules";
import { SETTINGS, type Device, type LampNotes, type WalkOutcome } from "../../Lamps/Records";
import {
  countsAsChecked,
  likelyWalkedPast,
  openRounds,
  roundOf,
  type RoundProgress,
} from "../../Lamps/Round";
import { devicesByHwId, verdictsOf, type Site } from "../../Lamps/Site";
import {
  groupTarget,
  includesLamp,
  lampsOf,
  sameTarget,
  WHOLE_SITE,
  type GroupOrSite,
  type Target,
} from "../../Lamps/Target";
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
  scan: SharedScan;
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

const AWAITING_CHECK: MapIndex<LampNotes, string[]> = {
  partOf: (notes) => notes?.awaitsCheck,
  build: (notes) => [...notes].flatMap(([hwId, { awaitsCheck }]) => (awaitsCheck ? hwId : [])),
};

/** Finishing a street on foot: updating its lamps, or checking them. */
export class WalkActions {
  /** By the id of the page's target: how its round ended, until the next run starts. */
  readonly endedRounds = createStore<Record<string, RoundProgress>>(() => ({}));

  constructor(private readonly setup: WalkSetup) {
    setup.queue.onWalkOutcome = (...outcome) => this.countTowardsRound(...outcome);
    setup.runs.state.subscribe(([newest], before) => {
      if (newest && before.every(({ id }) => id < newest.id)) this.endedRounds.setState({}, true);
      this.listChecksCutShort();
    });
  }

  updateAsIWalk(targets: Target[]): number {
    return this.setup.queue.walk("update", targets);
  }

  async checkAsIWalk(target: GroupOrSite): Promise<number> {
    await this.setup.store.record((draft) => walkRound(draft, target));
    return this.setup.queue.walk("check", [target]);
  }

  finishQuestion(target: GroupOrSite): FinishQuestion {
    const { site, context } = this.setup.store;
    const unchecked = sortByName(
      roundOf(site, target, context.now).unchecked.filter((lamp) => !this.isAnsweringWalk(lamp)),
    );
    const likely = new Set(likelyWalkedPast(site, target, context.now));
    return {
      target,
      unchecked,
      likelyWalkedPastIds: unchecked.flatMap((device) => (likely.has(device) ? device.id : [])),
      checkedAt: new Map(unchecked.map(({ id, hwId }) => [id, verdictsOf(site, hwId).check?.at])),
    };
  }

  /** Only the lamps that the user walked past become Not answering. A check under way goes on to its end. */
  async finishRound({ target, checkedAt }: FinishQuestion, walkedPastIds: string[]): Promise<void> {
    const { store } = this.setup;
    await store.change((draft) => {
      for (const { id, hwId } of walkedPastIds.flatMap((each) => draft.site.devices.get(each) ?? []))
        if (verdictsOf(draft.site, hwId).check?.at === checkedAt.get(id)) recordWalkedPast(draft, hwId);
      for (const device of roundOf(draft.site, target, draft.context.now).unchecked)
        if (this.isAnsweringWalk(device)) draft.editNotes(device.hwId, { awaitsCheck: true });
    });
    await this.endRound(target);
  }

  /** For a pole that gave Check this pole no answer. */
  listAsNotAnswering({ hwId }: Device): Promise<void> {
    return this.setup.store.change((draft) => recordWalkedPast(draft, hwId));
  }

  /** The lamps that cannot report their settings, and that this work would have to overwrite unseen. */
  lampsThatCannotBeRead(targets: Target[], purpose: "update" | "check"): Device[] {
    const { store, protocol } = this.setup;
    const { site, context } = store;
    return lampsOf(site, targets).filter((device) => {
      if (canReadBack(site, protocol, device.hwId)) return false;
      const isToBeChecked =
        purpose === "check" && (targets[0]?.kind === "lamp" || !countsAsChecked(site, device, context.now));
      const needs = lampNeeds({ site, context }, device);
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

  private get walk(): Run | undefined {
    return this.setup.runs.all.find((run) => run.operation === "check" && isActiveWalk(run));
  }

  private isAnsweringWalk({ hwId }: Device): boolean {
    return this.walk?.lamps.get(hwId)?.stage === "sending" && this.setup.pool.hasAnswered(hwId);
  }

  /** A group's end leaves the walk, and the round, of the site and of other groups. */
  private async endRound(target: GroupOrSite, options?: { servesHeard: boolean }): Promise<void> {
    const { store, queue } = this.setup;
    const { walk } = this;
    const others = walk?.targets.filter((each) => target.kind !== "site" && !sameTarget(each, target)) ?? [];
    if (walk) queue.narrowWalk(walk, others, options);
    this.endedRounds.setState({ [target.id]: roundOf(store.site, target, store.context.now) });
    await store.record((draft) => closeRound(draft, target));
  }

  private listChecksCutShort(): void {
    const { store, runs } = this.setup;
    const cutShort = ({ lampNotes }: Site): string[] =>
      indexOf(lampNotes, AWAITING_CHECK).filter(
        (hwId) =>
          !runs.all.some(
            ({ operation, lamps }) =>
              operation === "check" && (lamps.get(hwId)?.stage ?? "ended") !== "ended",
          ),
      );
    if (cutShort(store.site).length > 0)
      void store.record((draft) => cutShort(draft.site).forEach((hwId) => recordUnchecked(draft, hwId)));
  }

  /** A check that leaves no lamp of a round unchecked finishes it. */
  private async countTowardsRound({ operation }: Run, hwId: string, outcome: WalkOutcome): Promise<void> {
    const { store, scan } = this.setup;
    const device = devicesByHwId(store.site).get(hwId);
    if (operation !== "check" || !device) return;
    const rounds = openRounds(store.site, store.context.now);
    const pages = [...(device.groupId ? [groupTarget(device.groupId)] : []), WHOLE_SITE].filter(
      ({ id }) => id in rounds,
    );
    const isOnWalk = this.walk && includesLamp(this.walk.targets, device);
    const stretch = isOnWalk ? `${rounds[pages[0]?.id ?? ""]?.walkedAt} ${scan.pauses}` : undefined;
    await store.record(
      (draft) => draft.site.devices.has(device.id) && noteWalkOutcome(draft, hwId, outcome, stretch),
    );
    for (const page of outcome === "checked" ? pages : [])
      if (roundOf(store.site, page, store.context.now).unchecked.length === 0)
        await this.endRound(page, { servesHeard: true });
  }
}

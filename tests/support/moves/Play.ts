import { groupTarget, WHOLE_SITE } from "../../../src/Lamps/Target";
import type { LampSetup } from "../../../src/Simulator/SimulatedLamp";
import { exportFrom, importInto, type TradedFile } from "../judge/FileTrade";
import type { ControllerTraits } from "../judge/LampValues";
import type { PhoneLedger } from "../judge/PhoneLedger";
import { isToBeUpdated } from "../judge/PhoneScreens";
import { takenForChanged, leftByWalk } from "../judge/Strandings";
import { StreetJudge } from "../judge/StreetJudge";
import { EVENING, range, seededRandom } from "../samples";
import { World, type Controllers } from "../World";
import { allowSendingAgain } from "./Actions";
import type { Moves } from "./Scene";

export const LAMPS = 4;
/** So that no two choices have one date. */
const LEAST_GAP_MS = 20;
const TAKE_THE_NEWER = { answer: "newer", removes: true, restores: false } as const;

export interface Variant extends ControllerTraits {
  controllers: Controllers;
  phones: number;
  moves: Moves;
  /** How far each phone's clock is ahead from the start. */
  clockErrorsMs?: number[];
}

export interface Step {
  name: string;
  phone: number;
  n: number;
  groupPlace: number;
  isForGroup: boolean;
  /** Seeds the move's own choices. */
  choice: number;
  thenMs: number;
}

/** One street, played move by move under the judge's eyes. It throws at the first complaint. */
export class Play {
  private readonly files: TradedFile[] = [];
  private lastActor?: PhoneLedger;

  private constructor(
    private readonly variant: Variant,
    private readonly judge: StreetJudge,
  ) {}

  /** Every phone starts from the first one's file: a group of all lamps, with a schedule, and an empty one. */
  static async open(variant: Variant, oddity: Partial<LampSetup>) {
    const first = await World.withGroup(LAMPS, { controllers: variant.controllers });
    await first.edits.createGroup("Harbour");
    await first.save(EVENING);
    await first.restart();
    first.set(2, oddity);
    const worlds = [first];
    for (const n of range(variant.phones - 1)) worlds.push(await first.secondPhone(String(n).repeat(8)));
    worlds.forEach((world, place) => (world.clockErrorMs = variant.clockErrorsMs?.[place] ?? 0));
    const judge = new StreetJudge(worlds, variant);
    const play = new Play(variant, judge);
    await judge.userChooses(judge.phones[0]!, ["new"], async () => undefined);
    play.files.push(exportFrom(judge, judge.phones[0]!));
    for (const phone of judge.phones.slice(1)) await importInto(judge, phone, play.files[0]!, TAKE_THE_NEWER);
    await play.watch(LEAST_GAP_MS + judge.clocks.spanMs);
    return play;
  }

  async step({ name, phone: place, n, groupPlace, isForGroup, choice, thenMs }: Step) {
    const { judge, files } = this;
    const phone = judge.phones[place]!;
    const { world } = phone;
    if (this.variant.clockErrorsMs && !/Import|export/i.test(name) && choice % 20 > 0)
      await this.handOverTo(phone);
    const groupId = [...world.site.groups.keys()][groupPlace];
    const group = groupId ? groupTarget(groupId) : undefined;
    const pole = world.device(n) && world.alone(n);
    const random = seededRandom(choice);
    const pick = <T>(choices: readonly T[]) => choices[Math.floor(random() * choices.length)]!;
    const lamp = judge.lamps[n - 1]!;
    const scene = { judge, phone, world, lamp, pole, group, target: isForGroup ? group : pole, pick, files };
    try {
      await this.variant.moves[name]!(scene);
    } catch (error) {
      if (!/disk full|already a group|no Save to undo/.test(String(error))) throw error;
    }
    await this.watch(LEAST_GAP_MS + thenMs);
  }

  /** With every trouble over, the phones trade files until they agree, and each walks a round. */
  async settle(walker: number) {
    const { phones, lamps } = this.judge;
    const { world: first } = phones[0]!;
    first.street.setPhone({ bluetooth: "on" });
    for (const { n } of lamps) first.set(n, { fault: null, reachable: true, refuses: [], ignores: [] });
    for (const { world } of phones) {
      world.storage.beforeWrite = () => undefined;
      world.engine.setForeground(true);
    }
    await this.watchUntilIdle();
    if (phones.length > 1) await this.tradeFiles();
    await this.walkOnce(phones[walker % phones.length]!);

    for (const phone of phones) {
      const { world } = phone;
      await this.watch(this.variant.clockErrorsMs ? this.judge.clocks.spanMs : 0);
      await this.walkRound(phone);
      // The first round may have found a lamp that cannot be read, or that an earlier one must give way to.
      const hasClash = lamps.some((lamp) => phone.row(lamp)?.text.includes("Shares its mesh address"));
      if (hasClash || lamps.some((lamp) => lamp.hasBeen("unreadable"))) await this.walkRound(phone);
      const bound = lamps.filter((lamp) => phone.row(lamp));
      const unsettled = bound.filter((lamp) => isToBeUpdated(phone.row(lamp)) && !lamp.hasBeen("slow"));
      expect(
        unsettled.map((lamp) => `${phone.name}, lamp ${lamp.n} is unsettled: ${phone.row(lamp)!.text}`),
      ).toEqual([]);
      expect(
        bound.map((lamp) => [lamp.n, phone.row(lamp)!.findings.some(({ kind }) => kind === "dark")]),
      ).toEqual(bound.map(({ n, real }) => [n, real.zeroCurrent]));
      expect(bound.flatMap(({ n }) => world.log(n)).filter(({ status }) => status === "pending")).toEqual([]);
      const places = bound
        .filter(
          (lamp) => lamp.held("mesh").value && lamp.held("mesh").value === phone.wanted(lamp, "mesh").value,
        )
        .map(({ settled: { memory } }) => `${memory.meshId} ${memory.meshAddress}`);
      expect(places).toEqual([...new Set(places)]);
      const leftInMesh = bound
        .filter((lamp) => !lamp.hasBeen("slow"))
        .filter(
          (lamp) =>
            !phone.wanted(lamp, "mesh").value &&
            lamp.held("mesh").value &&
            lamp.held("mesh").writer === world,
        );
      if (phones.length === 1)
        expect(leftInMesh.map(({ n }) => `${phone.name} has left lamp ${n} in its mesh`)).toEqual([]);
    }
  }

  /** Mostly, more time passes between two phones' doings than their clocks differ. A file is imported at once. */
  private async handOverTo(phone: PhoneLedger) {
    const last = this.lastActor;
    this.lastActor = phone;
    if (!last || last === phone) return;
    await this.watch(30_000, () => last.world.isIdle);
    last.world.engine.queue.stopAll();
    await this.watch(this.judge.clocks.spanMs + 10_000);
  }

  private async walkOnce(walker: PhoneLedger) {
    const { judge } = this;
    for (const phone of judge.phones)
      for (const lamp of judge.lamps)
        judge.complain(phone, `lamp ${lamp.n}`, takenForChanged(judge, phone, lamp));
    // The first walk may find a lamp that cannot be read, for which the app asks before the next.
    for (let walks = judge.lamps.some((lamp) => lamp.hasBeen("unreadable")) ? 2 : 1; walks > 0; walks--) {
      await allowSendingAgain({ judge, phone: walker, world: walker.world }, "update");
      walker.world.walks.updateAsIWalk([WHOLE_SITE]);
      await this.watchUntilIdle();
    }
    for (const lamp of judge.lamps) judge.complain(walker, `lamp ${lamp.n}`, leftByWalk(judge, walker, lamp));
    await this.watch(LEAST_GAP_MS);
  }

  private async walkRound(phone: PhoneLedger) {
    const { world } = phone;
    await world.finish(WHOLE_SITE, []);
    await allowSendingAgain({ judge: this.judge, phone, world }, "check");
    await world.walks.checkAsIWalk(WHOLE_SITE);
    await this.watchUntilIdle();
  }

  /** Law 2: the phones have had the same files in different orders. */
  private async tradeFiles() {
    const { judge } = this;
    const files = judge.phones.map((phone) => exportFrom(judge, phone));
    for (const [place, phone] of judge.phones.entries()) {
      for (const file of [...files.slice(place + 1), ...files.slice(0, place)])
        await importInto(judge, phone, file, TAKE_THE_NEWER);
      await this.watch(LEAST_GAP_MS);
    }
    if (!judge.hasAllRecords) return;
    for (const lamp of judge.lamps.filter((each) => !each.hasBeen("swapped"))) {
      const poles = judge.phones.flatMap(({ choices }) => choices.pole(lamp.hwId)?.values ?? []);
      expect(poles).toEqual(poles.map(() => poles[0]));
    }
    for (const [id, { values }] of judge.phones[0]!.choices.entries) {
      const groups = judge.phones.flatMap(({ choices }) => choices.entries.get(id) ?? []);
      if (values.hwId || groups.some(({ dates }) => Number.isNaN(dates.time))) continue;
      expect(groups.map((group) => group.values)).toEqual(groups.map(() => values));
    }
  }

  private async watchUntilIdle() {
    const isIdle = () => this.judge.phones.every(({ world }) => world.isIdle);
    await this.watch(400_000, isIdle);
    expect(isIdle()).toBe(true);
  }

  private async watch(ms: number, isDone = () => false) {
    const { judge } = this;
    await judge.phones[0]!.world.clock.advance(ms, () => {
      judge.look();
      return judge.complaints.length > 0 || isDone();
    });
    if (judge.complaints.length > 0) throw new Error(judge.complaints.join("\n"));
  }
}

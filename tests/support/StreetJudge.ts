import { resultOf, type Run } from "../../src/Commands/Run";
import { heldValue, sameValue, wantedValue } from "../../src/Lamps/LightingValues";
import {
  LIGHTING_SETTINGS,
  type Command,
  type LightingSetting,
  type LightingValue,
} from "../../src/Lamps/Records";
import { groupOf } from "../../src/Lamps/Site";
import { range } from "./samples";
import type { World } from "./World";

/** Values that no phone of a test ever chooses. */
export const STRANGERS_VALUES = {
  schedule: { mode: "time", startMinute: 33, segments: [{ durationMin: 33, brightness: 33 }] },
  powerMode: "intelligent",
} satisfies Record<LightingSetting, LightingValue>;

const WRITES: Partial<Record<Command, LightingSetting | "other">> = {
  timeSchedule: "schedule",
  photoSchedule: "schedule",
  powerMode: "powerMode",
  setClock: "other",
  meshAdd: "other",
  meshLeave: "other",
};

/** What one phone can be expected to know of one lamp. */
interface Knowledge {
  /** When the lamp last changed without this phone being told, if it has not read it since. */
  changedUnseenAt?: number;
  linkedSince?: number;
  lastReadBackId?: string;
  framesOnThisLink: number;
  /** The settings that its user has asked to have overwritten, or that the rules let it overwrite. */
  mayOverwrite: Set<LightingSetting>;
}

/** Watches a street from outside, and collects all that a phone claims or does against what the lamps hold. */
export class StreetJudge {
  readonly complaints: string[] = [];
  private lastState: unknown[] = [];
  private readonly knowledge = new Map<World, Knowledge[]>();

  constructor(
    private readonly phones: World[],
    private readonly lamps: number,
    private readonly meshIdOf: (groupId: string) => number,
  ) {
    for (const phone of phones) {
      this.knowledge.set(
        phone,
        range(lamps).map(() => ({ framesOnThisLink: 0, mayOverwrite: new Set() })),
      );
      this.watchRuns(phone);
    }
    const { street } = phones[0]!;
    const deliver = street.deliver.bind(street);
    street.deliver = (lamp, packet) => {
      const n = range(lamps).find((each) => phones[0]!.hwId(each) === lamp.hwId)!;
      const sender = phones.find((phone) => [...phone.radio.links.values()].includes(lamp))!;
      const before = LIGHTING_SETTINGS.map((setting) => this.realValue(n, setting));
      const reply = deliver(lamp, packet);
      this.judgeFrame(sender, n, WRITES[street.frames().at(-1)!.command], before, lamp.fault === "forget");
      return reply;
    };
  }

  /** To be called again after each restart. */
  watchRuns(phone: World) {
    phone.engine.runs.subscribe((runs, before) => {
      for (const run of runs) {
        for (const n of range(this.lamps)) {
          const was = before.find(({ id }) => id === run.id)?.lamps.get(phone.hwId(n));
          if (was?.stage === "sending" && run.lamps.get(phone.hwId(n))?.stage === "ended")
            this.judgeResult(phone, n, run);
        }
      }
    });
  }

  noteChangeUnseen(n: number, phones = this.phones) {
    for (const phone of phones) this.of(phone, n).changedUnseenAt = phone.clock.monotonicMs();
  }

  noteUsersSay(phone: World, n: number, settings: readonly LightingSetting[] = LIGHTING_SETTINGS) {
    for (const setting of settings) this.of(phone, n).mayOverwrite.add(setting);
  }

  /** To be called between any two timers. */
  look() {
    const state = this.phones.flatMap((phone) => [
      phone.site,
      phone.radio.links.size,
      phone.street.revision.getState(),
      phone.clockErrorMs,
      phone.clock.offsetMin,
      phone.engine.runs.getState(),
    ]);
    if (state.every((part, place) => part === this.lastState[place])) return;
    this.lastState = state;
    for (const phone of this.phones) {
      for (const n of range(this.lamps)) {
        this.followLink(phone, n);
        if (phone.device(n) && this.of(phone, n).changedUnseenAt === undefined) this.judgeRecord(phone, n);
      }
    }
  }

  private of(phone: World, n: number) {
    return this.knowledge.get(phone)![n - 1]!;
  }

  private realValue(n: number, setting: LightingSetting) {
    return setting === "schedule"
      ? this.phones[0]!.holds(n)
      : (this.phones[0]!.lamp(n).powerMode ?? undefined);
  }

  private complain(phone: World, n: number, what: string) {
    this.complaints.push(`phone ${this.phones.indexOf(phone)}, lamp ${n}: ${what}`);
  }

  private followLink(phone: World, n: number) {
    const known = this.of(phone, n);
    const isLinked = [...phone.radio.links.values()].some(({ hwId }) => hwId === phone.hwId(n));
    const readBackId =
      phone.device(n) &&
      phone.log(n).find(({ command, status }) => command === "readSettings" && status === "ok")?.id;
    if (
      readBackId !== known.lastReadBackId &&
      known.linkedSince !== undefined &&
      known.linkedSince > (known.changedUnseenAt ?? Infinity)
    )
      known.changedUnseenAt = undefined;
    known.lastReadBackId = readBackId;
    if (isLinked && known.linkedSince === undefined) {
      Object.assign(known, { linkedSince: phone.clock.monotonicMs(), framesOnThisLink: 0 });
      for (const setting of LIGHTING_SETTINGS)
        if (this.hasNoReasonToSpare(phone, n, setting)) known.mayOverwrite.add(setting);
    }
    if (!isLinked) known.linkedSince = undefined;
    if (isLinked || !phone.device(n) || known.changedUnseenAt !== undefined || phone.isIdle === false) return;
    // A say is used up once the phone knows that the lamp has what was asked for.
    for (const setting of LIGHTING_SETTINGS)
      if (!phone.notes(n)[setting].isOrdered) known.mayOverwrite.delete(setting);
  }

  /** It has nothing on record, or has the stranger's value on record as an ordinary one. */
  private hasNoReasonToSpare(phone: World, n: number, setting: LightingSetting) {
    if (!phone.device(n)) return true;
    const { checkedAt, own, alsoExpected } = phone.notes(n)[setting];
    const onRecord = heldValue(phone.site, phone.device(n), setting);
    const isOrdinary =
      [onRecord, alsoExpected?.value].some((value) => sameValue(value, STRANGERS_VALUES[setting])) &&
      !sameValue(own?.value, STRANGERS_VALUES[setting]);
    return (onRecord === undefined && checkedAt === undefined) || isOrdinary;
  }

  private judgeFrame(
    sender: World,
    n: number,
    written: LightingSetting | "other" | undefined,
    before: (LightingValue | undefined)[],
    forgets: boolean,
  ) {
    const known = this.of(sender, n);
    known.framesOnThisLink++;
    if (!written) return;
    this.noteChangeUnseen(
      n,
      this.phones.filter((phone) => phone !== sender),
    );
    if (forgets) known.changedUnseenAt = Math.max(known.changedUnseenAt ?? 0, known.linkedSince! - 1);
    LIGHTING_SETTINGS.forEach((setting, place) => {
      const isLost =
        sameValue(before[place], STRANGERS_VALUES[setting]) &&
        !sameValue(this.realValue(n, setting), before[place]);
      if (isLost && !known.mayOverwrite.has(setting) && sender.controllers.protocol.canReadSettings)
        this.complain(sender, n, `a ${setting} changed elsewhere was overwritten unasked`);
    });
  }

  private judgeRecord(phone: World, n: number) {
    const device = phone.device(n);
    const real = phone.lamp(n);
    const group = groupOf(phone.site, device);
    const isConfirmed = group !== undefined && phone.status(n).word === "Confirmed";
    for (const setting of LIGHTING_SETTINGS) {
      const onRecord = phone.notes(n)[setting].doubt ? undefined : heldValue(phone.site, device, setting);
      if (onRecord && !sameValue(onRecord, this.realValue(n, setting)))
        this.complain(phone, n, `a wrong ${setting} is on record`);
      const wanted = wantedValue(phone.site, group, setting);
      if (isConfirmed && wanted && !sameValue(wanted, this.realValue(n, setting)))
        this.complain(phone, n, `Confirmed without the ${setting}`);
    }
    if (!isConfirmed) return;
    const followsClock = group.mode === "time" && wantedValue(phone.site, group, "schedule") !== undefined;
    if (followsClock && Math.abs(real.clockOffsetS - phone.clockErrorMs / 1000) > 80)
      this.complain(phone, n, "Confirmed without the time");
    if (real.meshId !== this.meshIdOf(group.id) || real.meshAddress !== device.meshAddress)
      this.complain(phone, n, "Confirmed outside the mesh");
  }

  private judgeResult(phone: World, n: number, { operation, lamps }: Run) {
    this.followLink(phone, n);
    const result = resultOf(lamps.get(phone.hwId(n)))!;
    const { zeroCurrent, batteryV } = phone.street.lamps.get(phone.hwId(n))!;
    const wrong = (what: string) =>
      this.complain(phone, n, `${operation.type} is ${result.status}, but ${what}`);
    const { verdict = "timeout", batteryV: foundV = batteryV } = result.found ?? {};
    if (verdict !== "timeout" && (verdict === "fail") !== zeroCurrent) wrong(`its verdict is ${verdict}`);
    if (Math.abs(foundV! - batteryV) > 0.06) wrong(`it found ${foundV} V`);
    if (result.status !== "ok") return;
    if (this.of(phone, n).framesOnThisLink === 0) wrong("the lamp got no frame");
    if (verdict === "fail" || (operation.type === "test" && verdict !== "pass"))
      wrong("the lamp did not pass");
    if (operation.type === "identify" && !phone.lamp(n).lit) wrong("the lamp is not lit");
    const device = phone.device(n);
    if (operation.type === "unbind" && device) wrong("the lamp is still bound");
    if (!device || this.of(phone, n).changedUnseenAt !== undefined) return;

    if (operation.type === "writeSchedule" || operation.type === "writePowerMode") {
      const setting = operation.type === "writeSchedule" ? "schedule" : "powerMode";
      const value =
        operation.valueForLampAlone ?? wantedValue(phone.site, groupOf(phone.site, device), setting);
      if (!value || !sameValue(value, this.realValue(n, setting))) wrong("the lamp does not hold the value");
    }
    if (operation.type === "leave" && device.groupId !== null) wrong("the lamp is still on the list");
    if (
      operation.type === "syncClock" &&
      Math.abs(phone.lamp(n).clockOffsetS - phone.clockErrorMs / 1000) > 80
    )
      wrong("its clock is wrong");
    if (["catchUp", "join"].includes(operation.type) && ["Unsure", "Waiting"].includes(phone.status(n).word))
      wrong("it is still owed something");
  }
}

import type { SimulatedLamp } from "../../../src/Simulator/SimulatedLamp";
import type { World } from "../World";
import type { Wanted } from "./ChoiceLedger";
import { JUDGED_SETTINGS, valuesIn, type JudgedSetting, type Values } from "./LampValues";

/** One value of one setting, for as long as the lamp held it. */
export interface Span {
  value: string | null;
  from: number;
  until: number;
  /** Without one, the factory or a stranger. */
  writer?: World;
  /** When a phone first read it. */
  seenAt?: number;
  readBy: Set<World>;
}

/** All that has really happened to one lamp. A slow lamp counts as holding what it is about to apply. */
export class LampLedger {
  readonly spans = {} as Record<JudgedSetting, Span[]>;
  /** By setting and value: the first date at which any phone had chosen it for this lamp. */
  private readonly firstChosen = new Map<string, number>();
  /** What it has been at some time: its faults, the troubles of `noteTroubles`, "swapped", "cutShort" and "walkedPast". */
  readonly troubles = new Set<string>();
  /** Until when something other than a phone's own fault could keep it from answering. */
  troubledUntil = -Infinity;
  /** By finding: when it was last without the trouble behind it. */
  readonly soundAt = new Map<string, number>();
  /** When some phone last bound or restored it. */
  boundAt = 0;
  /** When some phone last dropped its records of it. */
  forgottenAt = -Infinity;
  /** When some phone last stored that it was about to send it a setting. */
  unansweredAt = -Infinity;
  private states: Record<string, unknown> = {};
  appliesLastWriteAt = -Infinity;
  settled: Pick<SimulatedLamp, "memory" | "aheadOfUtcMs">;

  constructor(
    readonly n: number,
    readonly real: SimulatedLamp,
  ) {
    this.settled = { memory: { ...real.memory }, aheadOfUtcMs: real.aheadOfUtcMs };
    for (const setting of JUDGED_SETTINGS)
      this.spans[setting] = [
        { value: valuesIn(real.memory)[setting], from: 0, until: Infinity, seenAt: 0, readBy: new Set() },
      ];
  }

  get hwId() {
    return this.real.hwId;
  }

  held(setting: JudgedSetting) {
    return this.spans[setting].at(-1)!;
  }

  changesTo(values: Values) {
    return JUDGED_SETTINGS.filter((setting) => values[setting] !== this.held(setting).value);
  }

  noteState({ memory, aheadOfUtcMs }: SimulatedLamp, now: number, writer?: World) {
    const values = valuesIn(memory);
    this.settled = { memory: { ...memory }, aheadOfUtcMs };
    for (const setting of this.changesTo(values)) {
      this.held(setting).until = now;
      this.spans[setting].push({
        value: values[setting],
        from: now,
        until: Infinity,
        writer,
        readBy: new Set(),
      });
    }
  }

  noteChosen(setting: JudgedSetting, { value, at }: Wanted) {
    const key = `${setting} ${value}`;
    this.firstChosen.set(key, Math.min(at || 0, this.firstChosen.get(key) ?? Infinity));
  }

  /** Of the value that it holds. Infinity for one that no phone has chosen. */
  firstChosenAt(setting: JudgedSetting) {
    return this.firstChosen.get(`${setting} ${this.held(setting).value}`) ?? Infinity;
  }

  noteRead(now: number) {
    for (const setting of JUDGED_SETTINGS) this.held(setting).seenAt ??= now;
  }

  noteTroubles(now: number) {
    const { fault, reachable, zeroCurrent, batteryV, loadedBatteryV, applyDelayMs, refuses, ignores } =
      this.real;
    const isFlat = Math.min(batteryV, loadedBatteryV ?? batteryV) < 11;
    const present = [
      fault,
      !reachable && "away",
      zeroCurrent && "dark",
      isFlat && "flat",
      batteryV > 16 && "overcharged",
      applyDelayMs > 1000 && "slow",
      this.real.aheadOfUtcMs === null && "clockUnset",
      refuses.length > 0 && "refuse",
      (!this.real.readsBack || [...refuses, ...ignores].includes("readSettings")) && "unreadable",
    ];
    for (const trouble of present) if (trouble) this.troubles.add(trouble);
    // A battery that is changed for another bad one is a repair all the same.
    const states = { dark: zeroCurrent, lowBattery: isFlat && batteryV, batteryTooHigh: batteryV > 16 };
    for (const [kind, state] of Object.entries(states))
      if (!state || this.states[kind] !== state) this.soundAt.set(kind, now);
    this.states = states;
    if (fault || !reachable || ignores.length > 0) this.troubledUntil = Infinity;
    else this.troubledUntil = Math.min(this.troubledUntil, now);
  }

  hasBeen(...troubles: string[]) {
    return troubles.some((trouble) => this.troubles.has(trouble));
  }
}

import { FIELDS, isSchedule, MODES, type ChosenValues, type Field } from "./ExportedChoices";
import { scheduleText, type ControllerTraits, type JudgedSetting } from "./LampValues";

/** A group or a pole, dated by the judge's clock: 0 is never chosen, and NaN a date that it cannot know. */
export interface Entry {
  values: ChosenValues;
  dates: Record<Field, number>;
}

/** `undefined` where nobody has chosen one. */
export interface Wanted {
  value: string | null | undefined;
  at: number;
}

/** How a removal names a record. */
export const removalName = (id: string, { hwId }: ChosenValues) => hwId ?? id;

/** A group whose mode was replaced with none may still store schedules, which no file shows. */
export const hidesSchedules = ({ values, dates }: Entry) => !values.hwId && !values.mode && dates.mode !== 0;

export function datesFrom(dateOf: (field: Field) => number) {
  return Object.fromEntries(FIELDS.map((field) => [field, dateOf(field)])) as Entry["dates"];
}

/** The choices of one phone, or of one file. Entries are replaced and never changed. */
export class ChoiceLedger {
  constructor(
    public entries = new Map<string, Entry>(),
    /** When this phone, or one that it has heard from, removed each record. */
    readonly removals = new Map<string, number>(),
  ) {}

  copy() {
    return new ChoiceLedger(new Map(this.entries), new Map(this.removals));
  }

  /** Dates what differs in `shown`, and gives it as "id field", or "id presence". */
  follow(shown: Map<string, ChosenValues>, at: number) {
    const changes: string[] = [];
    for (const [id, { values }] of this.entries) {
      if (shown.has(id)) continue;
      this.entries.delete(id);
      this.removals.set(removalName(id, values), at);
      changes.push(`${id} presence`);
    }
    for (const [id, values] of shown) {
      const before = this.entries.get(id);
      const changed = FIELDS.filter((field) => values[field] !== (before?.values[field] ?? null));
      // A Save that changes the schedule in force also dates the mode.
      if (changed.some((field) => field === values.mode)) changed.push("mode");
      const dates = datesFrom((field) => {
        if (before && hidesSchedules(before) && isSchedule(field)) return NaN;
        return changed.includes(field) ? at : (before?.dates[field] ?? 0);
      });
      this.entries.set(id, { values, dates });
      this.removals.delete(removalName(id, values));
      changes.push(...(before ? changed.map((field) => `${id} ${field}`) : ["new presence"]));
    }
    return changes;
  }

  pole(hwId: string) {
    return [...this.entries.values()].find(({ values }) => values.hwId === hwId);
  }

  /** The id of the pole's group, if that is on this phone. */
  groupIdOf(hwId: string) {
    const groupId = this.pole(hwId)?.values.groupId;
    return groupId && this.entries.has(groupId) ? groupId : undefined;
  }

  /** What the lamp is to hold, as its controller keeps it. */
  wanted(hwId: string, setting: JudgedSetting, traits: ControllerTraits): Wanted {
    const pole = this.pole(hwId);
    if (!pole) return { value: undefined, at: 0 };
    const groupId = this.groupIdOf(hwId);
    if (setting === "mesh") {
      const at = Math.max(pole.dates.groupId, this.removals.get(pole.values.groupId!) ?? 0);
      return { value: groupId ? String(traits.meshIdOf(groupId)) : null, at };
    }
    const own = lightingIn(pole, setting, traits);
    if (own.value || !groupId) return own;
    const ofGroup = lightingIn(this.entries.get(groupId)!, setting, traits);
    return { value: ofGroup.value, at: Math.max(ofGroup.at, own.at, pole.dates.groupId) };
  }
}

export function lightingIn(
  { values, dates }: Entry,
  setting: "schedule" | "powerMode",
  { brightnessStep }: ControllerTraits,
): Wanted {
  if (setting === "powerMode") return { value: values.powerMode ?? undefined, at: dates.powerMode };
  const mode = MODES.find((each) => each === values.mode);
  if (!mode || !values[mode]) return { value: undefined, at: dates.mode };
  const value = scheduleText(JSON.parse(values[mode]), brightnessStep);
  return { value, at: Math.max(dates.mode, dates[mode]) };
}

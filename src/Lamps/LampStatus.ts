import { earliest, UNDATED } from "../Time/Dates";
import { groupFollowedBy, lightingOf, type Knowledge } from "./Choices";
import { isUnsure, lampNeeds, type LampNeeds, type Need, type OwedReason } from "./LampNeeds";
import { LIGHTING_SETTINGS, SETTINGS, type Device, type LightingSetting, type Setting } from "./Records";

export type StatusWord = "Unsure" | "Waiting" | "Changed" | "Custom" | "No schedule" | "Confirmed";

export interface LampStatus {
  word: StatusWord;
  needs: LampNeeds;
  unsure: Setting[];
  owed: Setting[];
  elsewhere: Setting[];
  /** Chosen for a member alone. */
  own: LightingSetting[];
  reason?: OwedReason;
  /** The date of this phone's oldest evidence for what is chosen. */
  asOf?: string;
  /** It is Unsure only because a file, and not the lamp, has told that it holds all that is chosen. */
  reportedDoneAt?: string;
}

function oldestOf(needs: Need<unknown>[], field: "at" | "heardAt"): string | undefined {
  const [first = UNDATED, ...others] = needs.map(({ observed }) => observed[field] ?? UNDATED);
  return earliest(first, ...others) || undefined;
}

/** Derived by value from choices and observations; never stored. */
export function lampStatus(known: Knowledge, device: Device): LampStatus {
  const { site } = known;
  const needs = lampNeeds(known, device);
  const group = groupFollowedBy(site, device);
  const unsure = SETTINGS.filter((setting) => isUnsure(needs[setting]));
  const owed = SETTINGS.filter((setting) => needs[setting].state === "owed");
  const elsewhere = SETTINGS.filter((setting) => needs[setting].state === "elsewhere");
  const own = LIGHTING_SETTINGS.filter((setting) => group && lightingOf(site, device, setting).value);
  const hasNoSchedule = needs.schedule.state === "free";
  const words: [StatusWord, boolean][] = [
    ["Unsure", unsure.length > 0],
    ["Waiting", owed.length > 0],
    ["Changed", elsewhere.length > 0],
    ["Custom", own.length > 0],
    ["No schedule", hasNoSchedule],
  ];
  const reasons = owed.flatMap((setting) => needs[setting].reason ?? []);
  const chosen = SETTINGS.map((setting) => needs[setting]).filter((need) => need.state !== "free");
  const isReportedDone =
    unsure.length > 0 &&
    !hasNoSchedule &&
    owed.length + elsewhere.length === 0 &&
    unsure.every((setting) => !needs[setting].observed.doubt);
  return {
    word: words.find(([, fits]) => fits)?.[0] ?? "Confirmed",
    needs,
    unsure,
    owed,
    elsewhere,
    own,
    reason: reasons.includes("wasReset") ? "wasReset" : reasons[0],
    asOf: oldestOf(chosen, "heardAt"),
    reportedDoneAt: isReportedDone ? oldestOf(chosen, "at") : undefined,
  };
}

/** It has a schedule, and holds all that is chosen for it. */
export function isDone({ word, needs }: LampStatus): boolean {
  return (word === "Confirmed" || word === "Custom") && needs.schedule.state !== "free";
}

/** Whether reaching the lamp would settle something. */
export function needsUpdate({ word }: LampStatus): boolean {
  return word === "Unsure" || word === "Waiting";
}

// The one answer to what a lamp needs now. Status, runs and contacts all follow from it.

import { isInFuture } from "../Time/Clock";
import { UNDATED } from "../Time/Dates";
import {
  chosenLighting,
  chosenMesh,
  keptValue,
  type Chosen,
  type LampContext,
  type Knowledge,
} from "./Choices";
import { MAX_DRIFT_S } from "./Limits";
import { mustGiveUpAddress } from "./MeshAddress";
import type { Observation, Observations } from "./Observations";
import { isOurMesh, mayBeOverwritten, wasChangedUnchosen } from "./OverwriteRules";
import type { Device, LightingSetting, Setting } from "./Records";
import { notesOf, observationsOf } from "./Site";
import { wasSent } from "./ValueHistory";
import { sameValue, type SettingValues } from "./Values";

/** Why a lamp is owed something, where the user did not bring that about. */
export type OwedReason =
  | "wasReset"
  | "clockNotSet"
  | "clockDrifted"
  | "summerTimeBegan"
  | "summerTimeEnded"
  | "timeZoneChanged"
  | "phoneClockSetBack"
  | "addressClash";

export interface Need<Value> {
  /** As the controller keeps it. For the mesh, `null` is to be in none. */
  chosen: Chosen<Value>;
  observed: Observation<Value>;
  /** `free`: any value will do. `elsewhere`: somebody else has changed it, and it is left. */
  state: "free" | "held" | "owed" | "elsewhere";
  isOrdered: boolean;
  reason?: OwedReason;
}

export type LampNeeds = { [S in Setting]: Need<SettingValues[S]> };

/** `null` is a clock that is not set. */
export function isClockWrong(driftS: number | null): boolean {
  return driftS === null || Math.abs(driftS) > MAX_DRIFT_S;
}

/** The phone's clock was ahead when it last vouched for the lamp's, so the lamp's is ahead too. */
export function wasSyncedInFuture({ clock }: Observations, now: number): boolean {
  return isInFuture(clock?.heardAt, now);
}

function meshNeed(known: Knowledge, device: Device): LampNeeds["mesh"] {
  const { site } = known;
  const chosen = chosenMesh(site, device);
  const observed = observationsOf(site, device.hwId).mesh ?? {};
  const isOrdered = notesOf(site, device.hwId).orderedAt?.mesh !== undefined;
  const need = { chosen, observed, isOrdered };
  if (!chosen.value)
    return { ...need, state: isOurMesh(observed) || observed.doubt === "unanswered" ? "owed" : "free" };
  if (!sameValue(observed.value, chosen.value)) {
    const isOwed = mayBeOverwritten(known, device, need);
    return { ...need, state: isOwed ? "owed" : "elsewhere", reason: observed.lost && "wasReset" };
  }
  const hasLeft = observed.doubt === "removal";
  if (mustGiveUpAddress(site, device)) return { ...need, state: "owed", reason: "addressClash" };
  return { ...need, state: isOrdered || hasLeft || observed.value?.address === null ? "owed" : "held" };
}

function lightingNeed<S extends LightingSetting>(
  known: Knowledge,
  device: Device,
  setting: S,
  mesh: LampNeeds["mesh"],
): Need<SettingValues[S]> {
  const { site, context } = known;
  const { value, at } = chosenLighting(site, device, setting);
  const chosen = { value: keptValue(value, context), at };
  const observed = (observationsOf(site, device.hwId)[setting] ?? {}) as Observation<SettingValues[S]>;
  const isOrdered = notesOf(site, device.hwId).orderedAt?.[setting] !== undefined;
  const need = { chosen, observed, isOrdered };
  if (!value) {
    // A lamp that has left its group goes on with the schedule that it was given there.
    const isKept = setting === "schedule" && !mesh.chosen.value && wasSent(observed, observed.value);
    return { ...need, state: wasChangedUnchosen(observed) ? "elsewhere" : isKept ? "held" : "free" };
  }
  if (!isOrdered && sameValue(observed.value, chosen.value)) return { ...need, state: "held" };
  const isOwed = mayBeOverwritten(known, device, need, mesh);
  const wasReset = observed.lost !== undefined && observed.at !== undefined;
  return { ...need, state: isOwed ? "owed" : "elsewhere", reason: wasReset ? "wasReset" : undefined };
}

function reasonToSync(
  observations: Observations,
  { now, utcOffsetMin }: LampContext,
): OwedReason | undefined {
  const { value = utcOffsetMin } = observations.clock ?? {};
  if (value === null) return observations.drift?.seconds === null ? "clockNotSet" : "clockDrifted";
  if (value === utcOffsetMin) return wasSyncedInFuture(observations, now) ? "phoneClockSetBack" : undefined;
  if (Math.abs(utcOffsetMin - value) !== 60) return "timeZoneChanged";
  return utcOffsetMin > value ? "summerTimeBegan" : "summerTimeEnded";
}

function clockNeed(
  { site, context }: Knowledge,
  { hwId }: Device,
  { schedule, mesh }: Pick<LampNeeds, "schedule" | "mesh">,
): LampNeeds["clock"] {
  const observations = observationsOf(site, hwId);
  const observed = observations.clock ?? {};
  const isOrdered = notesOf(site, hwId).orderedAt?.clock !== undefined;
  const reason = reasonToSync(observations, context);
  const need = { chosen: { value: context.utcOffsetMin, at: UNDATED }, observed, isOrdered };
  const mustBeRight = schedule.chosen.value?.mode === "time" || reason === "clockNotSet";
  if (!isOrdered && (!mustBeRight || mesh.state === "elsewhere")) return { ...need, state: "free" };
  const wasNeverSynced = observations.syncedAt === undefined || observed.value === undefined;
  return { ...need, state: isOrdered || wasNeverSynced || reason ? "owed" : "held", reason };
}

export function lampNeeds(known: Knowledge, device: Device): LampNeeds {
  const mesh = meshNeed(known, device);
  const schedule = lightingNeed(known, device, "schedule", mesh);
  return {
    schedule,
    powerMode: lightingNeed(known, device, "powerMode", mesh),
    clock: clockNeed(known, device, { schedule, mesh }),
    mesh,
  };
}

export type Doubt = NonNullable<Observation<unknown>["doubt"]> | "file";

/** Why the value on record may not be the lamp's. */
export function doubtAbout({ doubt, value, heardAt }: Observation<unknown>): Doubt | undefined {
  return doubt ?? (value !== undefined && heardAt === undefined ? "file" : undefined);
}

/** A file's word on a setting for which any value will do leaves nothing to find out. */
export function isUnsure({ observed, state }: Need<unknown>): boolean {
  const doubt = doubtAbout(observed);
  return doubt !== undefined && (doubt !== "file" || state !== "free");
}

/** Whether a contact would settle something. */
export function isUnsettled(need: Need<unknown>): boolean {
  return need.state === "owed" || isUnsure(need);
}

import type { LampContext } from "../Lamps/Choices";
import { unjudgedParts } from "../Lamps/LampHealth";
import { needsUpdate } from "../Lamps/LampStatus";
import { summarizeLamp, type LampSummary } from "../Lamps/LampSummary";
import type { Drift, Observations, Verdict, Verdicts } from "../Lamps/Observations";
import { SETTINGS, type Device, type Reading, type Setting, type TestResult } from "../Lamps/Records";
import { observationsOf, verdictsOf, type Site } from "../Lamps/Site";
import { MINUTE } from "../Time/Clock";
import { latest, UNDATED } from "../Time/Dates";

export const RESULTS = ["Repair", "Update", "Not checked", "OK"] as const;

interface PoleResult {
  result: (typeof RESULTS)[number];
  /** What the result rests on. */
  evidence: Pick<Verdict, "isReported">[];
}

/** What the report says of a pole: only what still stands, and only of its present controller. */
export interface ReportRow extends LampSummary, PoleResult {
  site: Site;
  observations: Observations;
  unjudged: string[];
  checkedAt?: string;
  light?: Verdict;
  test?: TestResult;
  reading?: Reading;
  drift?: Drift;
  correctedDrift?: Drift;
}

function resultOf({ status, findings }: LampSummary, verdicts: Verdicts, isUnjudged: boolean): PoleResult {
  const observed = (settings: readonly Setting[]): PoleResult["evidence"] =>
    settings
      .map((setting) => status.needs[setting].observed)
      .flatMap(({ value, heardAt }) => (value === undefined ? [] : { isReported: heardAt === undefined }));
  const faults = findings.filter(({ kind }) => kind !== "notCheckedYet");
  if (faults.length > 0) return { result: "Repair", evidence: faults };
  if (status.needs.schedule.state === "free" && !needsUpdate(status))
    return { result: "Update", evidence: observed(["schedule"]) };
  if ((needsUpdate(status) && !status.reportedDoneAt) || status.elsewhere.length > 0)
    return { result: "Update", evidence: observed([...status.unsure, ...status.owed, ...status.elsewhere]) };
  const judged = Object.values(verdicts).flatMap((verdict) =>
    verdict && verdict.at >= latest(verdicts.check?.at) ? verdict : [],
  );
  if (!verdicts.check || findings.length > 0 || isUnjudged)
    return { result: "Not checked", evidence: judged };
  const chosen = SETTINGS.filter((setting) => status.needs[setting].state !== "free");
  return { result: "OK", evidence: [...judged, ...observed(chosen)] };
}

/** A Pass lapses once a later check could not repeat it. A Fail stands until a Pass. */
function standingLight({ light, check, walkedPast }: Verdicts): Verdict | undefined {
  return light && (light.isFault || light.at >= latest(check?.at, walkedPast?.at)) ? light : undefined;
}

/** A pole's history outlives its controller, and a later check or a file's later verdict outdates a reading. */
function standingReading(site: Site, device: Device): Reading | undefined {
  const { batteryAtRest, batteryUnderLoad, check } = verdictsOf(site, device.hwId);
  const reading = site.readings.get(device.id)?.[0];
  // A binding takes its reading just before its check.
  const isOfCheck =
    !check?.isReported && Date.parse(latest(check?.at)) - Date.parse(latest(reading?.takenAt)) < MINUTE;
  const newer = latest(
    device.formerHwIds?.length ? device.chosenAt.hwId : UNDATED,
    isOfCheck ? UNDATED : check?.at,
    ...[batteryAtRest, batteryUnderLoad].map((each) => (each?.isReported ? each.at : UNDATED)),
  );
  return reading && reading.takenAt > newer ? reading : undefined;
}

export function reportRow(site: Site, device: Device, context: LampContext): ReportRow {
  const lamp = summarizeLamp({ site, context }, device);
  const verdicts = verdictsOf(site, device.hwId);
  const observations = observationsOf(site, device.hwId);
  const { drift, correctedDrift, clock } = observations;
  const unjudged = unjudgedParts(site, device);
  const light = standingLight(verdicts);
  const ownTests = light && !light.isReported ? site.testResults.get(device.id) : undefined;
  return {
    ...lamp,
    ...resultOf(lamp, verdicts, unjudged.length > 0),
    site,
    observations,
    unjudged,
    checkedAt: verdicts.check?.at,
    light,
    test: ownTests?.find(({ verdict }) => verdict !== "timeout"),
    reading: standingReading(site, device),
    drift: latest(drift?.at) >= latest(clock?.at) ? drift : undefined,
    correctedDrift: latest(correctedDrift?.at) >= latest(verdicts.check?.at) ? correctedDrift : undefined,
  };
}

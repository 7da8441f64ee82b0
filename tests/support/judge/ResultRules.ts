import type { Run } from "../../../src/Commands/Run";
import type { LampLedger } from "./LampLedger";
import type { PhoneLedger } from "./PhoneLedger";
import { isToBeUpdated, resultRowsOf, summaryOf } from "./PhoneScreens";
import { CLOCK_TOLERANCE_S, clockErrorS } from "./RowRules";

type Result = NonNullable<ReturnType<typeof resultRowsOf>[number]["result"]>;

const WRITTEN = { writeSchedule: "schedule", writePowerMode: "powerMode" } as const;
const writtenBy = ({ operation }: Run) =>
  WRITTEN[operation as keyof typeof WRITTEN] as "schedule" | undefined;

/** For a result at the moment when it comes. `wasReachable`: nothing but the phone itself stood in the way. */
export function* untruthsInNewResult(
  phone: PhoneLedger,
  lamp: LampLedger,
  { operation }: Run,
  result: Result,
  wasReachable: boolean,
) {
  const { verdict } = result.found ?? {};
  if (result.found?.isChecked && phone.row(lamp)?.findings.some(({ kind }) => kind === "notAnswering"))
    yield "Not answering, though it has answered this check";
  if (verdict === "fail" && !lamp.hasBeen("dark")) yield "a good lamp failed its test";
  if (result.status !== "ok") {
    const blamesLamp = result.status === "timeout" || /Connection lost/.test(result.reason);
    if (blamesLamp && wasReachable) yield `blamed for "${result.reason}"`;
    return;
  }
  const row = phone.row(lamp);
  if (phone.with(lamp).framesOnLastLink === 0) yield "ok, but the lamp got no frame";
  if (["test", "check"].includes(operation) && row && verdict !== "pass") yield "ok, but it did not pass";
  if (operation === "unbind" && row) yield "ok, but it is still bound";
  if (operation === "leave" && phone.choices.groupIdOf(lamp.hwId)) yield "ok, but it is still on the list";
  if (operation === "syncClock" && phone.isUpToDateOn(lamp) && clockErrorS(phone, lamp) > CLOCK_TOLERANCE_S)
    yield "ok, but its clock is wrong";
}

/** For a result as long as it shows beside the lamp's status. */
export function* contradictionsInResult(phone: PhoneLedger, lamp: LampLedger, run: Run, result: Result) {
  const row = phone.row(lamp);
  if (!row) return;
  const written = writtenBy(run);
  if (result.status !== "ok") {
    // A refusal or a dropped write stays failed, though the lamp may have held the value all along.
    if (run.operation === "update" && !isToBeUpdated(row) && !lamp.hasBeen("refuse", "forget", "slow"))
      yield `${result.status} beside ${row.word}`;
    if (run.operation === "test" && result.found?.verdict === "fail")
      if (!row.findings.some(({ kind }) => kind === "dark")) yield "failed beside a lamp that is not dark";
    return;
  }
  if (["test", "check"].includes(run.operation) && row.findings.some(({ kind }) => kind === "dark"))
    yield "ok beside Dark";
  // The phone's clock and time zone can change between two looks of the app at them.
  const open = [...row.owed, ...row.unsure].filter((setting) => setting !== "clock");
  const isNeighboursDoing = row.text.includes("Shares its mesh address");
  if (run.operation === "update" && open.length > 0 && !isNeighboursDoing) yield `ok beside ${row.word}`;
  if (run.operation === "check" && row.text.includes("Was reset")) yield "ok beside Was reset";
  if (!written) return;
  if ([...open, ...row.elsewhere].includes(written)) yield `ok beside "${row.text}"`;
  const { value } = phone.wanted(lamp, written);
  if (value && phone.isUpToDateOn(lamp) && lamp.held(written).value !== value)
    yield "ok, but the lamp does not hold what is chosen";
}

/** On Home and on each group's page. */
export function* contradictionsInSummaries(phone: PhoneLedger, run: Run) {
  const { choices, screens, world } = phone;
  const all = resultRowsOf(run);
  if (all.some(({ hwId, isBound }) => isBound && !screens.rows.has(hwId)))
    yield "a row for a lamp that is gone";
  const groupIds = [...choices.entries].flatMap(([id, { values }]) => (values.hwId ? [] : id));
  for (const id of ["", ...groupIds]) {
    const rows = all.filter(({ hwId, isBound }) => !id || !isBound || choices.groupIdOf(hwId) === id);
    const summary = summaryOf(world, run, id ? { kind: "group", id } : { kind: "site", id: "" });
    for (const [status, count] of Object.entries(summary.counts))
      if (count !== rows.filter(({ result }) => result?.status === status).length)
        yield `a summary miscounts ${status}`;
    for (const hwId of summary.retryHwIds) {
      const { result } = rows.find((row) => row.hwId === hwId) ?? {};
      if (!result || result.status === "ok") yield "Retry for a lamp without a failure";
      else if (writtenBy(run) && result.status !== "failed" && screens.rows.get(hwId)?.word === "Confirmed")
        yield `Retry and ${result.status} beside Confirmed`;
    }
    for (const hwId of summary.holdingHwIds) {
      const { owed, unsure, elsewhere } = screens.rows.get(hwId)!;
      if ([...owed, ...unsure, ...elsewhere].includes(writtenBy(run)!)) yield "said to hold what it is owed";
    }
  }
}

export function* contradictionsInTally({ screens: { rows, tally } }: PhoneLedger) {
  const all = [...rows.values()];
  const counted = {
    lamps: all.length,
    confirmed: all.filter(({ word, text }) => /^Confirmed|Custom/.test(word) && !text.includes("No schedule"))
      .length,
    needUpdate: all.filter(isToBeUpdated).length,
    needVisit: all.filter(({ findings }) => findings.length > 0).length,
    reportedDone: all.filter(({ text }) => text.includes("reported done")).length,
  };
  for (const [name, count] of Object.entries(counted))
    if (tally[name as keyof typeof counted] !== count) yield `the tally miscounts ${name}`;
}

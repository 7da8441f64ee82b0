import type { ReactElement } from "react";

import { isRunning } from "../../Commands/Run";
import {
  FINDING_ICONS,
  RESULT_LABELS,
  STATUS_LABELS,
  StatusLabel,
  type StatusLabelProps,
} from "../../Components/StatusLabels";
import { unjudgedParts } from "../../Lamps/LampHealth";
import { needsUpdate } from "../../Lamps/LampStatus";
import { summarizeLamp, type LampSummary } from "../../Lamps/LampSummary";
import type { Device } from "../../Lamps/Records";
import { verdictsOf, type Site } from "../../Lamps/Site";
import { lampTarget } from "../../Lamps/Target";
import { useLampContext, useSite } from "../../Providers/EngineState";
import { useRunFor } from "../../Providers/RunState";
import { FINDING_NAMES } from "../../Wording/Phrases";

function outcomeOfCheck(
  site: Site,
  { device, status, findings }: LampSummary,
  isChecking: boolean,
): StatusLabelProps {
  const kinds = findings.map(({ kind }) => kind);
  const unjudged = unjudgedParts(site, device);
  if (kinds[0])
    return {
      icon: FINDING_ICONS[kinds[0]],
      tone: "bad",
      word: kinds.map((kind) => FINDING_NAMES[kind]).join(", "),
    };
  if (isChecking) return { ...RESULT_LABELS.pending, word: "checking…" };
  if (!verdictsOf(site, device.hwId).check)
    return { ...RESULT_LABELS.timeout, word: "added, but not checked" };
  if (unjudged.length > 0)
    return { icon: "check", tone: "amber", word: `${unjudged.join(" and ")} not judged` };
  // A sound lamp that has not got its schedule stays dark at night all the same.
  if (needsUpdate(status) || status.word === "No schedule")
    return { ...STATUS_LABELS[status.word], word: `checked, no fault · ${status.word}` };
  return { ...RESULT_LABELS.ok, word: "checked, no fault" };
}

/** What the check of a lamp that has just been bound came to, for an installer who was looking up and not at a toast. */
export function AddedLampStatus({ device }: { device: Device }): ReactElement {
  const check = useRunFor(lampTarget(device.id), ["check"]);
  const site = useSite();
  const lamp = summarizeLamp(site, device, useLampContext());
  const outcome = outcomeOfCheck(site, lamp, check !== undefined && isRunning(check));
  return <StatusLabel {...outcome} word={`${device.name}: ${outcome.word}`} />;
}

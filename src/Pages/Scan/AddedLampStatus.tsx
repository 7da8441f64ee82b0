import type { ReactElement } from "react";

import {
  FINDING_ICONS,
  RESULT_LABELS,
  STATUS_LABELS,
  StatusLabel,
  type StatusLabelProps,
} from "../../Components/StatusLabels";
import { unjudgedParts } from "../../Lamps/LampHealth";
import { isDone } from "../../Lamps/LampStatus";
import { summarizeLamp, type LampSummary } from "../../Lamps/LampSummary";
import type { Device } from "../../Lamps/Records";
import { verdictsOf, type Site, notesOf } from "../../Lamps/Site";
import { useKnowledge } from "../../Providers/EngineState";
import { FINDING_NAMES } from "../../Wording/Phrases";

function outcomeOfCheck(site: Site, { device, status, findings: [worst] }: LampSummary): StatusLabelProps {
  const unjudged = unjudgedParts(site, device).join(" and ");
  if (worst) return { icon: FINDING_ICONS[worst.kind], tone: "bad", word: FINDING_NAMES[worst.kind] };
  if (notesOf(site, device.hwId).awaitsCheck) return { ...RESULT_LABELS.pending, word: "checking…" };
  if (unjudged) return { icon: "check", tone: "amber", word: `${unjudged} not judged` };
  // A sound lamp that has not got its schedule stays dark at night all the same.
  if (!isDone(status)) return { ...STATUS_LABELS[status.word], word: `checked, no fault · ${status.word}` };
  return { ...RESULT_LABELS.ok, word: "checked, no fault" };
}

/** What the check of a lamp that has just been bound came to, for an installer who was looking up and not at a toast. */
export function AddedLampStatus({ device }: { device: Device }): ReactElement {
  const known = useKnowledge();
  const outcome = outcomeOfCheck(known.site, summarizeLamp(known, device));
  const { check, batteryAtRest, batteryUnderLoad } = verdictsOf(known.site, device.hwId);
  const detail = check && batteryUnderLoad && !batteryAtRest ? "Battery read only while lit" : undefined;
  return <StatusLabel {...outcome} word={`${device.name}: ${outcome.word}`} detail={detail} />;
}

import type { ReactElement } from "react";

import { isRunning } from "../../Commands/Run";
import {
  FINDING_ICONS,
  RESULT_LABELS,
  StatusLabel,
  type StatusLabelProps,
} from "../../Components/StatusLabels";
import { findingsOf, unjudgedParts } from "../../Lamps/LampHealth";
import type { Device } from "../../Lamps/Records";
import { verdictsOf, type Site } from "../../Lamps/Site";
import { lampTarget } from "../../Lamps/Target";
import { useSite } from "../../Providers/EngineState";
import { useRunFor } from "../../Providers/RunState";
import { FINDING_NAMES } from "../../Wording/Phrases";

function outcomeOfCheck(site: Site, device: Device, isChecking: boolean): StatusLabelProps {
  const kinds = findingsOf(site, device).map(({ kind }) => kind);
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
  return { ...RESULT_LABELS.ok, word: "checked, no fault" };
}

/** What the check of a lamp that has just been bound came to, for an installer who was looking up and not at a toast. */
export function AddedLampStatus({ device }: { device: Device }): ReactElement {
  const check = useRunFor(lampTarget(device.id), ["check"]);
  const outcome = outcomeOfCheck(useSite(), device, check !== undefined && isRunning(check));
  return <StatusLabel {...outcome} word={`${device.name}: ${outcome.word}`} />;
}

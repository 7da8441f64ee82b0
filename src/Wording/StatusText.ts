import type { Member } from "../Lamps/LampStatus";
import type { Doubt, Setting } from "../Lamps/Records";
import { dateTime, SETTING_NAMES } from "./Phrases";

function listed(settings: Setting[]): string {
  return settings.map((setting) => SETTING_NAMES[setting]).join(", ");
}

/** Why a member has its status. `shownError` is an error that stands beside these lines already. */
export function explainMember({ device, notes, status }: Member, shownError?: string): string {
  if (status.word === "Confirmed")
    return notes.acknowledgedAt ? `Acknowledged ${dateTime(notes.acknowledgedAt)}` : "";
  const doubted = (doubt: Doubt): Setting[] =>
    status.unsure.flatMap((each) => (each.doubt === doubt ? each.setting : []));
  const lines: [string, Setting[]][] = [
    ["No answer yet to", doubted("unanswered")],
    ["Known only from a file", doubted("file")],
    ["Owed", status.owed],
    ["Its own", status.custom],
  ];
  return [
    ...lines.map(([label, settings]) => settings.length > 0 && `${label}: ${listed(settings)}`),
    notes.lastError !== null && notes.lastError !== shownError && `Last error: ${notes.lastError}`,
    device.lastSeenAt ? `Last heard ${dateTime(device.lastSeenAt)}` : "Never heard",
  ]
    .filter(Boolean)
    .join("\n");
}

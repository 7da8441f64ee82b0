import { lampStatus } from "../../Lamps/LampStatus";
import { bareValue } from "../../Lamps/LightingValues";
import { SETTINGS, type Device } from "../../Lamps/Records";
import { notesOf } from "../../Lamps/Site";
import type { SiteDraft } from "../../Storage/SiteDraft";
import { phoneTimeOf } from "../../Time/Clock";
import { orderClockSync } from "../Orders";
import { recordClockSet } from "./ClockEvidence";
import { recordLighting } from "./LightingEvidence";
import { recordMeshWrite } from "./MeshEvidence";
import type { SentWrite, SettingWrite } from "./SettingWrite";
import { clearUnkept, howUnkept, markUnkept } from "./UnkeptSettings";

/** Stored before the first frame: from here on the lamp may hold either value, whatever becomes of the app. */
export function recordSending(draft: SiteDraft, { id, groupId }: Device, write: SettingWrite): SentWrite {
  const notesBefore = notesOf(draft.site, id)[write.setting];
  draft.editSettingNotes(id, write.setting, { doubt: "unanswered" });
  if (write.setting === "mesh" && !write.place && groupId !== null) draft.editNotes(id, { isLeaving: true });
  if (!("value" in write)) return { ...write, notesBefore };
  const value = bareValue(write.value);
  draft.editSettingNotes(id, write.setting, {
    alsoExpected: { value, origin: write.isForLampAlone ? "alone" : undefined },
  });
  return { ...write, value, notesBefore };
}

export function recordAcknowledgement(draft: SiteDraft, deviceId: string, write: SentWrite): void {
  // A lamp that was seen to drop this setting is not taken at its word, and stays in doubt until it is read.
  const isBelieved = howUnkept(draft.site, deviceId, write.setting) !== "dropped";
  if (write.setting === "clock") recordClockSet(draft, deviceId);
  else if (isBelieved && write.setting === "mesh") recordMeshWrite(draft, deviceId, write);
  else if (isBelieved && "value" in write) recordLighting(draft, deviceId, write.setting, write.value);
  if (write.setting === "schedule") orderClockSync(draft, deviceId);

  const { owed } = lampStatus(draft.site, draft.device(deviceId), phoneTimeOf(draft.clock));
  for (const setting of SETTINGS)
    if (setting === write.setting || !owed.includes(setting))
      clearUnkept(draft, deviceId, setting, "refused");
}

/** `changedNothing` holds only for a command's very first frame; after any other, the doubt stays. */
export function recordRefusal(
  draft: SiteDraft,
  deviceId: string,
  write: SentWrite,
  changedNothing: boolean,
): void {
  markUnkept(draft, deviceId, write.setting, "refused");
  if (!changedNothing || notesOf(draft.site, deviceId)[write.setting].doubt !== "unanswered") return;
  const { doubt, alsoExpected } = write.notesBefore;
  draft.editSettingNotes(deviceId, write.setting, { doubt, alsoExpected });
  if (write.setting === "mesh" && !doubt) draft.editNotes(deviceId, { isLeaving: undefined });
}

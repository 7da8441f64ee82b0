import { forgetController, oweLeave, oweLeaveOfGroup } from "../Edits/DeviceEdits";
import { bareValue, heldValue, sameValue } from "../Lamps/LightingValues";
import {
  deviceSchema,
  LIGHTING_SETTINGS,
  type Device,
  type LampNotes,
  type LightingSetting,
  type SettingNotes,
} from "../Lamps/Records";
import { BLANK_NOTES, notesOf, type Site } from "../Lamps/Site";
import type { SiteDraft } from "../Storage/SiteDraft";
import type { FileDevice } from "./FileFormat";
import { heldValueInFile, ownSettingInFile } from "./FileValues";
import type { LampMatch } from "./ImportPlan";
import type { CheckedFile } from "./ReadFile";

/** What the file says is in doubt, unless this phone has the lamp's own word for the same. */
function lightingNotes(
  site: Site,
  file: CheckedFile,
  inFile: FileDevice,
  onPhone: Device | undefined,
  setting: LightingSetting,
): SettingNotes {
  const before = onPhone ? notesOf(site, onPhone.id)[setting] : {};
  const heldBefore = onPhone && heldValue(site, onPhone, setting);
  const agrees = sameValue(heldBefore, heldValueInFile(file, inFile, setting));
  const origin = sameValue(heldBefore, before.own?.value) ? before.own?.origin : undefined;
  return {
    checkedAt: before.checkedAt,
    doubt: agrees ? before.doubt : "file",
    own: ownSettingInFile(file, inFile, setting),
    // A lamp that still holds what this phone knew of has not been changed elsewhere.
    alsoExpected:
      before.alsoExpected ?? (heldBefore && !agrees ? { value: bareValue(heldBefore), origin } : undefined),
  };
}

function notesFromFile(
  site: Site,
  file: CheckedFile,
  inFile: FileDevice,
  device: Device,
  onPhone: Device | undefined,
): LampNotes {
  const before = onPhone ? notesOf(site, onPhone.id) : BLANK_NOTES;
  const isSameGroup = onPhone?.groupId === device.groupId;
  const isSamePlace = isSameGroup && onPhone?.meshAddress === device.meshAddress;
  const claimsPlace = device.meshAddress !== null || (isSameGroup && onPhone?.meshAddress !== null);
  const knowsClock = before.clock.checkedAt !== undefined || device.lastSyncAt === null;
  return {
    ...before,
    schedule: lightingNotes(site, file, inFile, onPhone, "schedule"),
    powerMode: lightingNotes(site, file, inFile, onPhone, "powerMode"),
    clock: knowsClock ? before.clock : { ...before.clock, doubt: "file" },
    mesh: {
      checkedAt: before.mesh.checkedAt,
      doubt: !isSamePlace && claimsPlace ? "file" : before.mesh.doubt,
    },
    isInOtherMesh: isSamePlace ? before.isInOtherMesh : undefined,
    isLeaving: undefined,
    hasAddressClash: undefined,
    reportedDoneAt: inFile.confirmedAt,
  };
}

/** Adds the file's lamp, or puts it in place of the phone's, which keeps its id and its history. */
export function importLamp(
  draft: SiteDraft,
  file: CheckedFile,
  { inFile, onPhone }: LampMatch,
  groupId: string | null,
): Device {
  const known = onPhone && draft.device(onPhone.id);
  const sameController = known?.hwId === inFile.hwId ? known : undefined;
  if (known && !sameController) forgetController(draft, known);
  if (sameController && sameController.groupId !== groupId) oweLeaveOfGroup(draft, sameController);

  // Its address is in the mesh of the file's group, which the phone may know as another or as none.
  const isInFormerMesh = inFile.meshAddress !== null && (groupId === null || groupId !== inFile.groupId);
  if (isInFormerMesh)
    oweLeave(draft, inFile.hwId, { groupId: inFile.groupId, meshAddress: inFile.meshAddress });
  else if (groupId !== null && draft.site.owedLeaves.get(inFile.hwId)?.groupId === groupId)
    draft.remove("owedLeaves", inFile.hwId);

  const id = known?.id ?? (draft.site.devices.has(inFile.id) ? draft.newId() : inFile.id);
  const meshAddress = groupId === inFile.groupId ? inFile.meshAddress : null;
  const device = deviceSchema.parse({ ...inFile, id, groupId, meshAddress });
  draft.put("lampNotes", id, notesFromFile(draft.site, file, inFile, device, sameController));
  draft.put("devices", id, device);
  return device;
}

/** The phone's record stands, but where the file says otherwise only the lamp can tell who is right. */
export function skipLamp(draft: SiteDraft, file: CheckedFile, inFile: FileDevice, deviceId: string): void {
  const device = draft.device(deviceId);
  if (device.hwId !== inFile.hwId) return;
  for (const setting of LIGHTING_SETTINGS) {
    const claim = heldValueInFile(file, inFile, setting);
    if (claim && !sameValue(claim, heldValue(draft.site, device, setting)))
      draft.editSettingNotes(deviceId, setting, { doubt: "file" });
  }
  if (
    inFile.meshAddress !== null &&
    (inFile.meshAddress !== device.meshAddress || inFile.groupId !== device.groupId)
  )
    draft.editSettingNotes(deviceId, "mesh", { doubt: "file" });
}

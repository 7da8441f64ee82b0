import { heldValue, sameValue, wantedPowerMode } from "../Lamps/LightingValues";
import { comparableName } from "../Lamps/Names";
import { LIGHTING_SETTINGS, MODES, type Device, type Group, type LightingValue } from "../Lamps/Records";
import { scheduleKey, storedSchedule } from "../Lamps/Schedule";
import { devicesByHwId, groupOf, notesOf, type Site } from "../Lamps/Site";
import { isInFuture } from "../Time/Clock";
import { dateTime, MODE_NAMES, SETTING_TITLES } from "../Wording/Phrases";
import { describeValue } from "../Wording/ScheduleText";
import type { FileDevice } from "./FileFormat";
import { heldValueInFile, ownSettingInFile } from "./FileValues";
import type { CheckedFile } from "./ReadFile";

export type Side = "phone" | "file";

/** What a group's conflict is settled by, one by one. `identity` is its id, and with it its mesh. */
export type GroupAspect = "identity" | "name" | "schedule" | "powerMode";

interface Dates {
  onPhoneAt?: string | null;
  inFileAt?: string | null;
  /** `undefined` where a date is missing or in the future, or both are the same. */
  newer?: Side;
}

export interface Difference extends Dates {
  label: string;
  onPhone: string;
  inFile: string;
}

export interface GroupMatch {
  inFile: Group;
  onPhone?: Group;
  differences: (Difference & { aspect: GroupAspect })[];
}

/** Its dates are those of the lamp's last answer to each phone. */
export interface LampMatch extends Dates {
  inFile: FileDevice;
  onPhone?: Device;
  differences: Difference[];
}

/** A record that both sides have: a group that differs, or any known lamp. */
export type Conflict = { key: string; name: string; canTakeNewer: boolean } & (
  ({ type: "group" } & GroupMatch) | ({ type: "lamp" } & LampMatch)
);

export type ConflictChoice = "replace" | "skip" | "newer";

export interface ImportPlan {
  file: CheckedFile;
  groups: GroupMatch[];
  lamps: LampMatch[];
  conflicts: Conflict[];
}

export const groupConflictKey = ({ inFile }: GroupMatch): string => `group:${inFile.id}`;
export const lampConflictKey = ({ inFile }: LampMatch): string => `lamp:${inFile.hwId}`;

function compareDates(onPhoneAt: Dates["onPhoneAt"], inFileAt: Dates["inFileAt"], now: number): Dates {
  const lead = Date.parse(inFileAt ?? "") - Date.parse(onPhoneAt ?? "");
  const isTold = Math.abs(lead) > 0 && !isInFuture(onPhoneAt, now) && !isInFuture(inFileAt, now);
  return { onPhoneAt, inFileAt, newer: isTold ? (lead > 0 ? "file" : "phone") : undefined };
}

function valueDifference(
  label: string,
  onPhone: LightingValue | undefined,
  inFile: LightingValue | undefined,
): Difference[] {
  return sameValue(onPhone, inFile)
    ? []
    : [{ label, onPhone: describeValue(onPhone), inFile: describeValue(inFile) }];
}

function textDifference(label: string, onPhone: string, inFile: string): Difference[] {
  return onPhone === inFile ? [] : [{ label, onPhone, inFile }];
}

function groupDifferences(
  site: Site,
  file: CheckedFile,
  onPhone: Group,
  inFile: Group,
  now: number,
): GroupMatch["differences"] {
  const schedulesOnPhone = MODES.map((mode) => storedSchedule(site, { type: "group", id: onPhone.id }, mode));
  const schedulesInFile = MODES.map((mode) =>
    file.schedules[mode].get(scheduleKey({ type: "group", id: inFile.id })),
  );
  /** A side that never chose the setting is the older one. */
  const settingDates = (
    field: "scheduleEditedAt" | "powerModeEditedAt",
    phoneHasIt: boolean,
    fileHasIt: boolean,
  ): Dates => {
    const dates = compareDates(onPhone[field], inFile[field], now);
    return phoneHasIt === fileHasIt ? dates : { ...dates, newer: fileHasIt ? "file" : "phone" };
  };
  const hasSchedule = [schedulesOnPhone.some(Boolean), schedulesInFile.some(Boolean)] as const;
  const created = ({ createdAt }: Group): string => `Created ${dateTime(createdAt)}`;
  const aspects: [GroupAspect, Dates, Difference[]][] = [
    [
      "identity",
      compareDates(onPhone.createdAt, inFile.createdAt, now),
      onPhone.id === inFile.id
        ? []
        : [{ label: "Another group of this name", onPhone: created(onPhone), inFile: created(inFile) }],
    ],
    [
      "name",
      compareDates(onPhone.nameEditedAt ?? onPhone.createdAt, inFile.nameEditedAt ?? inFile.createdAt, now),
      textDifference("Name", onPhone.name, inFile.name),
    ],
    [
      "schedule",
      settingDates("scheduleEditedAt", ...hasSchedule),
      [
        ...(hasSchedule.every(Boolean)
          ? textDifference("Mode", MODE_NAMES[onPhone.mode], MODE_NAMES[inFile.mode])
          : []),
        ...MODES.flatMap((mode, place) =>
          valueDifference(`${MODE_NAMES[mode]} schedule`, schedulesOnPhone[place], schedulesInFile[place]),
        ),
      ],
    ],
    [
      "powerMode",
      settingDates("powerModeEditedAt", onPhone.powerModeChosen, inFile.powerModeChosen),
      valueDifference(SETTING_TITLES.powerMode, wantedPowerMode(onPhone), wantedPowerMode(inFile)),
    ],
  ];
  return aspects.flatMap(([aspect, dates, differences]) =>
    differences.map((each) => ({ ...each, ...dates, aspect })),
  );
}

/** By id, or else by name among the groups that the file does not have. */
function matchGroups(site: Site, file: CheckedFile, now: number): GroupMatch[] {
  const idsInFile = new Set(file.groups.map(({ id }) => id));
  const unmatched = new Map(
    [...site.groups.values()].flatMap((group) =>
      idsInFile.has(group.id) ? [] : [[comparableName(group.name), group] as const],
    ),
  );
  return file.groups.map((inFile) => {
    const name = comparableName(inFile.name);
    const onPhone = site.groups.get(inFile.id) ?? unmatched.get(name);
    if (onPhone && onPhone.id !== inFile.id) unmatched.delete(name);
    return {
      inFile,
      onPhone,
      differences: onPhone ? groupDifferences(site, file, onPhone, inFile, now) : [],
    };
  });
}

function lampDifferences(
  site: Site,
  file: CheckedFile,
  groups: GroupMatch[],
  onPhone: Device,
  inFile: FileDevice,
): Difference[] {
  const group = groups.find((match) => match.inFile.id === inFile.groupId);
  const isSameGroup = group ? group.onPhone?.id === onPhone.groupId : onPhone.groupId === null;
  const groupNames = {
    onPhone: groupOf(site, onPhone)?.name ?? "None",
    inFile: group?.inFile.name ?? "None",
  };
  return [
    ...textDifference("Controller", onPhone.hwId, inFile.hwId),
    ...textDifference("Name", onPhone.name, inFile.name),
    ...(isSameGroup ? [] : [{ label: "Group", ...groupNames }]),
    ...LIGHTING_SETTINGS.flatMap((setting) => [
      ...valueDifference(
        SETTING_TITLES[setting],
        heldValue(site, onPhone, setting),
        heldValueInFile(file, inFile, setting),
      ),
      ...valueDifference(
        `Its own ${SETTING_TITLES[setting].toLowerCase()}`,
        notesOf(site, onPhone.id)[setting].own?.value,
        ownSettingInFile(file, inFile, setting)?.value,
      ),
    ]),
    ...textDifference(
      "Mesh address",
      String(onPhone.meshAddress ?? "None"),
      String(inFile.meshAddress ?? "None"),
    ),
  ];
}

/** By hwId, or else as the same pole whose controller one of the two sides has replaced. */
function matchLamps(site: Site, file: CheckedFile, groups: GroupMatch[], now: number): LampMatch[] {
  const known = devicesByHwId(site);
  const hwIdsInFile = new Set(file.devices.map(({ hwId }) => hwId));
  const unmatched = new Set([...known.values()].filter(({ hwId }) => !hwIdsInFile.has(hwId)));
  const byAnyHwId = new Map(
    [...unmatched].flatMap((device) =>
      [device.hwId, ...(device.formerHwIds ?? [])].map((hwId) => [hwId, device] as const),
    ),
  );
  const takeSamePole = ({ hwId, formerHwIds = [] }: FileDevice): Device | undefined =>
    [hwId, ...formerHwIds]
      .flatMap((each) => byAnyHwId.get(each) ?? [])
      .find((device) => unmatched.delete(device));

  return file.devices.map((inFile) => {
    const onPhone = known.get(inFile.hwId) ?? takeSamePole(inFile);
    if (!onPhone) return { inFile, differences: [] };
    const dates = compareDates(onPhone.lastSeenAt, inFile.lastSeenAt, now);
    return { inFile, onPhone, differences: lampDifferences(site, file, groups, onPhone, inFile), ...dates };
  });
}

/** Pairs the file's records with the phone's, and says what differs and which side is newer. */
export function planImport(site: Site, file: CheckedFile, now: number): ImportPlan {
  const groups = matchGroups(site, file, now);
  const lamps = matchLamps(site, file, groups, now);
  const conflicts = [
    ...groups.flatMap((match): Conflict[] => {
      if (!match.onPhone || match.differences.length === 0) return [];
      const canTakeNewer = match.differences.every(({ newer }) => newer);
      return [
        { ...match, type: "group", key: groupConflictKey(match), name: match.onPhone.name, canTakeNewer },
      ];
    }),
    ...lamps.flatMap((match): Conflict[] => {
      if (!match.onPhone) return [];
      const canTakeNewer = match.newer !== undefined || match.differences.length === 0;
      return [
        { ...match, type: "lamp", key: lampConflictKey(match), name: match.onPhone.name, canTakeNewer },
      ];
    }),
  ];
  return { file, groups, lamps, conflicts };
}

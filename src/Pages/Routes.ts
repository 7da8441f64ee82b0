import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { GroupOrLamp, GroupOrSite } from "../Lamps/Target";

export type DocumentName = "User guide" | "User agreement" | "Privacy policy";

/** `back` is the name of the page before, where more than one can lead here. */
export type Routes = {
  Home: undefined;
  Scan: undefined;
  AddLamp: { hwId: string };
  GroupDetail: { groupId: string };
  FinishRound: { target: GroupOrSite };
  NeedsVisit: { target: GroupOrSite; back: string };
  MeshSetting: { groupId: string; back: string };
  AddMembers: { groupId: string };
  MoveLamps: { groupId: string };
  CommandLog: { target: GroupOrLamp };
  DeviceDetail: { deviceId: string; back: string };
  MoveToGroup: { deviceId: string };
  ReplaceController: { deviceId: string };
  LampControl: { target: GroupOrLamp; back?: string };
  ClockSync: { target: GroupOrLamp };
  LampTest: { target: GroupOrLamp };
  ReadData: { target: GroupOrLamp };
  Settings: undefined;
  GroupSettings: undefined;
  Document: { name: DocumentName };
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigator = Pick<PageProps<keyof Routes>["navigation"], "navigate">;

import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Owner } from "../Lamps/Site";

export type DocumentName = "User guide" | "User agreement" | "Privacy policy";

/** `back` is the name of the page before, where more than one can lead here. */
export type Routes = {
  Home: undefined;
  Scan: undefined;
  AddLamp: { hwId: string };
  GroupDetail: { groupId: string };
  MeshSetting: { groupId: string; back: string };
  AddMembers: { groupId: string };
  CommandLog: { groupId: string };
  DeviceDetail: { deviceId: string; back: string };
  MoveToGroup: { deviceId: string };
  LampControl: { owner: Owner };
  ClockSync: { owner: Owner };
  LampTest: { owner: Owner };
  ReadData: { owner: Owner };
  Settings: undefined;
  GroupSettings: undefined;
  Document: { name: DocumentName };
};

export type PageProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigator = Pick<PageProps<keyof Routes>["navigation"], "navigate">;

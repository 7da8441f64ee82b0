import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { hideToast } from "./Components/Toasts";
import { LampControl } from "./Pages/Control/LampControl";
import { DeviceDetail } from "./Pages/Device/DeviceDetail";
import { MoveToGroup } from "./Pages/Device/MoveToGroup";
import { ReplaceController } from "./Pages/Device/ReplaceController";
import { ClockSync } from "./Pages/Diagnostics/ClockSync";
import { LampTest } from "./Pages/Diagnostics/LampTest";
import { ReadData } from "./Pages/Diagnostics/ReadData";
import { AddMembers } from "./Pages/Group/AddMembers";
import { CommandLog } from "./Pages/Group/CommandLog";
import { GroupDetail } from "./Pages/Group/GroupDetail";
import { MeshSetting } from "./Pages/Group/MeshSetting";
import { MoveLamps } from "./Pages/Group/MoveLamps";
import { Home } from "./Pages/Home/Home";
import type { Routes } from "./Pages/Routes";
import { AddLamp } from "./Pages/Scan/AddLamp";
import { Scan } from "./Pages/Scan/Scan";
import { Document } from "./Pages/Settings/Document";
import { GroupSettings } from "./Pages/Settings/GroupSettings";
import { Settings } from "./Pages/Settings/Settings";
import { FinishRound } from "./Pages/Walk/FinishRound";
import { NeedsVisit } from "./Pages/Walk/NeedsVisit";
import { usePalette } from "./Providers/Theme";

const Stack = createNativeStackNavigator<Routes>();

export function Navigation(): ReactElement {
  const palette = usePalette();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
      documentTitle={{ enabled: false }}
      onStateChange={hideToast}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: "slide_from_right" }}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Scan" component={Scan} />
        <Stack.Screen name="AddLamp" component={AddLamp} />
        <Stack.Screen name="GroupDetail" component={GroupDetail} />
        <Stack.Screen name="FinishRound" component={FinishRound} />
        <Stack.Screen name="NeedsVisit" component={NeedsVisit} />
        <Stack.Screen name="MeshSetting" component={MeshSetting} />
        <Stack.Screen name="AddMembers" component={AddMembers} />
        <Stack.Screen name="MoveLamps" component={MoveLamps} />
        <Stack.Screen name="CommandLog" component={CommandLog} />
        <Stack.Screen name="DeviceDetail" component={DeviceDetail} />
        <Stack.Screen name="MoveToGroup" component={MoveToGroup} />
        <Stack.Screen name="ReplaceController" component={ReplaceController} />
        {/* From iOS 26 a rightward drag anywhere goes back, which a slider would set off. */}
        <Stack.Screen
          name="LampControl"
          component={LampControl}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ClockSync" component={ClockSync} />
        <Stack.Screen name="LampTest" component={LampTest} />
        <Stack.Screen name="ReadData" component={ReadData} />
        <Stack.Screen name="Settings" component={Settings} />
        <Stack.Screen name="GroupSettings" component={GroupSettings} />
        <Stack.Screen name="Document" component={Document} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

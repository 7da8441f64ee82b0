import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { IBMPlexSans_700Bold } from "@expo-google-fonts/ibm-plex-sans/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { useStartup } from "./Assembly/useStartup";
import { ConfirmHost } from "./Components/ConfirmHost";
import { DoubleTapGuard } from "./Components/DoubleTapGuard";
import { OverlayHost } from "./Components/Overlay";
import { Toasts } from "./Components/Toasts";
import { Navigation } from "./Navigation";
import { UnreadableData } from "./Pages/Home/UnreadableData";
import { EngineProvider } from "./Providers/EngineProvider";
import { NIGHT_PALETTE, DAY_PALETTE, PaletteContext } from "./Providers/Theme";

void SplashScreen.preventAutoHideAsync();

const FONTS = { IBMPlexSans_400Regular, IBMPlexSans_500Medium, IBMPlexSans_700Bold, MaterialDesignIcons };

export function App(): ReactElement | null {
  const palette = useColorScheme() === "dark" ? NIGHT_PALETTE : DAY_PALETTE;
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const startup = useStartup();
  const ready = startup !== undefined && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <PaletteContext value={palette}>
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: palette.page }]}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <SafeAreaView style={styles.fill}>
              {startup.Banner && <startup.Banner engine={"engine" in startup ? startup.engine : undefined} />}
              {"engine" in startup ? (
                <EngineProvider engine={startup.engine}>
                  <Navigation />
                  <ConfirmHost />
                  <OverlayHost />
                </EngineProvider>
              ) : (
                <>
                  <UnreadableData {...startup.failure} />
                  <OverlayHost />
                </>
              )}
            </SafeAreaView>
          </KeyboardAvoidingView>
          <Toasts />
          <DoubleTapGuard />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });

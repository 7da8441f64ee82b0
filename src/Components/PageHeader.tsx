import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useEngine } from "../Providers/EngineProvider";
import { SIZE } from "../Providers/Theme";
import { Icon, ThemedText } from "./ThemedText";
import { HorizontalStack } from "./Layout";
import { PressableSurface } from "./PressableSurface";

const LONG_TITLE = 14;

function RadioIndicator(): ReactElement | null {
  const status = useStore(useEngine().scan.status);
  if (status === "idle") return null;
  const listening = status === "listening";
  return (
    <View accessible role="img" aria-label={listening ? "Listening for lamps" : "Not listening for lamps"}>
      <Icon
        name={listening ? "bluetooth-audio" : "bluetooth-off"}
        tone={listening ? "good" : "bad"}
        size={18}
      />
    </View>
  );
}

/** `back` is the name of the page before. */
export function PageHeader({ back, title }: { back: string; title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <HorizontalStack style={styles.header}>
      <PressableSurface
        aria-label="Back"
        onPress={() => navigation.isFocused() && navigation.goBack()}
        style={styles.back}
      >
        <Icon name="chevron-left" size={28} />
        <ThemedText kind="row" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {back}
        </ThemedText>
      </PressableSurface>
      <RadioIndicator />
      <ThemedText
        kind={title.length > LONG_TITLE ? "section" : "heading"}
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </ThemedText>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 6, paddingRight: SIZE.margin, paddingVertical: 6, columnGap: 0 },
  back: { flexDirection: "row", alignItems: "center", paddingRight: 6, maxWidth: "40%" },
  title: { flex: 1, textAlign: "right", marginLeft: 4 },
});

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useStore } from "zustand";

import { type Target, WHOLE_SITE } from "../Lamps/Target";
import { useEngine } from "../Providers/EngineProvider";
import { useNameOf } from "../Providers/EngineState";
import { SIZE } from "../Providers/Theme";
import { HorizontalStack } from "./Layout";
import { PressableSurface } from "./PressableSurface";
import { Icon, ThemedText, Hint } from "./ThemedText";

const LONG_TITLE = 14;
/** The Back button cuts short a name with more than one letter for so much of the window. */
const WIDTH_PER_LETTER = 32;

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

export interface PageHeaderProps {
  title: string;
  /** What the page is about. */
  target?: Target;
  /** The name of the page before, unless that is the target's own. */
  back?: string;
}

export function PageHeader({ title, target, back }: PageHeaderProps): ReactElement {
  const navigation = useNavigation();
  const name = useNameOf(target ?? WHOLE_SITE);
  const { width, fontScale } = useWindowDimensions();
  const isNamedByBack = (back ?? name) === name && name.length * fontScale * WIDTH_PER_LETTER <= width;
  return (
    <HorizontalStack style={styles.header}>
      <PressableSurface
        aria-label="Back"
        onPress={() => navigation.isFocused() && navigation.goBack()}
        style={styles.back}
      >
        <Icon name="chevron-left" size={28} />
        <ThemedText kind="row" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {back ?? name}
        </ThemedText>
      </PressableSurface>
      <RadioIndicator />
      <View style={styles.titles}>
        <ThemedText
          kind={title.length > LONG_TITLE ? "section" : "heading"}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {target && !isNamedByBack && (
          <Hint numberOfLines={2} style={styles.title}>
            {name}
          </Hint>
        )}
      </View>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 6, paddingRight: SIZE.margin, paddingVertical: 6, columnGap: 0 },
  back: { flexDirection: "row", alignItems: "center", paddingRight: 6, maxWidth: "40%" },
  titles: { flex: 1, marginLeft: 4 },
  title: { textAlign: "right" },
});

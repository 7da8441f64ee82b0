import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import type { GroupOrLamp } from "../Lamps/Target";
import { useEngine } from "../Providers/EngineProvider";
import { useNameOf } from "../Providers/EngineState";
import { SIZE } from "../Providers/Theme";
import { Icon, ThemedText } from "./ThemedText";
import { HorizontalStack } from "./Layout";
import { PressableSurface } from "./PressableSurface";

const LONG_TITLE = 14;
const BACK_SHARE = 0.4;
const BACK_ICON_WIDTH = 40;
/** On the wide side, for the Back button's type. */
const LETTER_WIDTH = 9.5;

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
export function PageHeader({
  back,
  title,
  subtitle,
}: {
  back: string;
  title: string;
  subtitle?: string;
}): ReactElement {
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
      <View style={styles.titles}>
        <ThemedText
          kind={title.length > LONG_TITLE ? "section" : "heading"}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText kind="detail" tone="faint" numberOfLines={2} style={styles.title}>
            {subtitle}
          </ThemedText>
        )}
      </View>
    </HorizontalStack>
  );
}

/** For a page about one group or lamp, whose name the Back button may have to cut short. */
export function TargetPageHeader(props: { target: GroupOrLamp; title: string; back?: string }): ReactElement {
  const name = useNameOf(props.target);
  const { title, back = name } = props;
  const { width, fontScale } = useWindowDimensions();
  const fits =
    name.length * LETTER_WIDTH * fontScale <= Math.min(width, SIZE.column) * BACK_SHARE - BACK_ICON_WIDTH;
  return <PageHeader back={back} title={title} subtitle={fits && back === name ? undefined : name} />;
}

const styles = StyleSheet.create({
  header: { paddingLeft: 6, paddingRight: SIZE.margin, paddingVertical: 6, columnGap: 0 },
  back: { flexDirection: "row", alignItems: "center", paddingRight: 6, maxWidth: `${BACK_SHARE * 100}%` },
  titles: { flex: 1, marginLeft: 4 },
  title: { textAlign: "right" },
});

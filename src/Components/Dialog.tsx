import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, usePalette } from "../Providers/Theme";
import { Card, layout } from "./Layout";
import { Overlay, type OverlayProps } from "./Overlay";
import { ThemedText } from "./ThemedText";

/** Android dims the page instead of blurring it. */
export function Dialog({ text, children, ...overlay }: OverlayProps & { text?: string }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <BlurView intensity={20} tint="dark" style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: usePalette().scrim }]}>
        {/* A dialog that goes on to its next question starts it at the top. */}
        <ScrollView
          key={overlay.title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.centre,
            { paddingTop: top + SIZE.margin, paddingBottom: bottom + SIZE.margin },
          ]}
        >
          <Card style={styles.dialog}>
            <ThemedText kind="heading" centred>
              {overlay.title}
            </ThemedText>
            {text !== undefined && <ThemedText centred={!text.includes("\n")}>{text}</ThemedText>}
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: SIZE.margin },
  dialog: { width: "100%", maxWidth: 340, padding: 20, paddingVertical: 18, gap: SIZE.gap, borderRadius: 10 },
});

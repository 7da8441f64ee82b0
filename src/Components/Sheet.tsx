import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZE, usePalette } from "../Providers/Theme";
import { ThemedText } from "./ThemedText";
import { layout } from "./Layout";
import { Overlay, type OverlayProps } from "./Overlay";

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Close" />
  );
}

function Handle(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: usePalette().outline }]} />;
}

export function Sheet({ title, onClose, children }: Omit<OverlayProps, "onShow">): ReactElement {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <GestureHandlerRootView style={layout.fill}>
        <BottomSheet
          enablePanDownToClose
          // As one accessible element, it would hide its choices from a screen reader.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={Handle}
          style={[styles.sheet, { backgroundColor: palette.page }]}
        >
          <BottomSheetScrollView
            contentContainerStyle={[
              layout.stack,
              { paddingHorizontal: SIZE.margin, paddingBottom: bottom + 24 },
            ]}
          >
            <ThemedText kind="heading" centred>
              {title}
            </ThemedText>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: 18, borderTopRightRadius: 18 },
  handle: { alignSelf: "center", width: 44, height: 4, borderRadius: 2, marginVertical: 12 },
});

import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { SIZE } from "../Providers/Theme";
import { Notice, type NoticeProps } from "./Cards";

const SHOWN_MS = 5000;
/** Below the page's header, so that Back and the title stay in view. */
const TOP_GAP = 110;
/** On Android a toast slides in on the JavaScript thread, which the work that it announces would hold up. */
const AT_ONCE = { animationConfig: { type: "timing", duration: 0 } } as const;

let lastShown: NoticeProps | undefined;

export function showToast(notice: NoticeProps): void {
  lastShown = notice;
  Toast.show({ type: "notice", props: notice, visibilityTime: SHOWN_MS, swipeable: false, ...AT_ONCE });
}

/** For a change of page. News of a fault stays its full time, since the user may have been tapping on as it came. */
export function hideToast(): void {
  if (lastShown?.tone !== "bad") Toast.hide();
}

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<NoticeProps>) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice {...props} />
      </View>
    ),
};

export function Toasts(): ReactElement {
  return <Toast config={CONFIG} type="notice" topOffset={useSafeAreaInsets().top + TOP_GAP} />;
}

const styles = StyleSheet.create({
  toast: {
    width: "92%",
    maxWidth: SIZE.column,
    borderRadius: SIZE.radius,
    boxShadow: "0 4px 16px #00000066",
    pointerEvents: "none",
  },
});

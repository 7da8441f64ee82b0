import { useId, useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Modal, View } from "react-native";
import { createStore, useStore } from "zustand";

import { DoubleTapGuard } from "./DoubleTapGuard";

export interface OverlayProps {
  title: string;
  onClose: () => void;
  /** From here on a field can take the focus. On Android `autoFocus` comes before the window can. */
  onShow?: () => void;
  children: ReactNode;
}

/** By id, in the order in which they opened. */
const overlays = createStore<Record<string, OverlayProps>>(() => ({}));

/** Covers the screen for as long as it is mounted. `OverlayHost` draws it, so it has no page's context. */
export function Overlay(props: OverlayProps): null {
  const id = useId();
  useLayoutEffect(() => overlays.setState({ [id]: props }));
  useLayoutEffect(() => () => overlays.setState(({ [id]: _closed, ...others }) => others, true), [id]);
  return null;
}

/**
 * The app's one Modal, since iOS refuses a second and then takes every touch. It shows the newest overlay and keeps
 * focus inside it, and Android's Back key closes that.
 */
export function OverlayHost(): ReactElement | undefined {
  const open = Object.entries(useStore(overlays));
  const [, top] = open.at(-1) ?? [];
  return (
    top && (
      <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={top.title}
        onRequestClose={top.onClose}
        onShow={top.onShow}
      >
        {open.map(([id, overlay]) => (
          <View key={id} style={{ flex: 1, display: overlay === top ? "flex" : "none" }}>
            {overlay.children}
          </View>
        ))}
        <DoubleTapGuard />
      </Modal>
    )
  );
}

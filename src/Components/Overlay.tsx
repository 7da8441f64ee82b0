import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

import { DoubleTapGuard } from "./DoubleTapGuard";

export interface OverlayProps {
  title: string;
  onClose: () => void;
  /** From here on a field can take the focus. On Android `autoFocus` comes before the window can. */
  onShow?: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. It keeps focus inside, and Android's Back key closes it. */
export function Overlay({ title, onClose, onShow, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      {children}
      <DoubleTapGuard />
    </Modal>
  );
}

import type { ReactElement, ReactNode } from "react";
import { Modal } from "react-native";

import { DoubleTapGuard } from "./DoubleTapGuard";

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. It keeps focus inside, and Android's Back key closes it. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
      <DoubleTapGuard />
    </Modal>
  );
}

import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener("keyboardDidShow", onChange),
    Keyboard.addListener("keyboardDidHide", onChange),
  ];
  return () => watches.forEach((watch) => watch.remove());
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}

import type { ReactElement } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import { createStore, useStore } from "zustand";

const GUARD_MS = 500;
/** How far a gloved finger strays between two taps. */
const REACH = 36;

/** Where a finger has just pressed something. */
const lastPress = createStore<{ x: number; y: number } | undefined>(() => undefined);
let timer: ReturnType<typeof setTimeout> | undefined;

/** False for the second half of a double tap. A keyboard or a screen reader has no place, and is never held back. */
export function claimPress(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return true;
  const last = lastPress.getState();
  if (last && Math.abs(x - last.x) < REACH && Math.abs(y - last.y) < REACH) return false;
  lastPress.setState({ x, y }, true);
  clearTimeout(timer);
  timer = setTimeout(() => lastPress.setState(undefined, true), GUARD_MS);
  return true;
}

/** Covers the place of the last press, where a field, a slider or a backdrop may have arrived. Each window needs one. */
export function DoubleTapGuard(): ReactElement | undefined {
  const place = useStore(lastPress);
  return (
    place && (
      <View
        aria-hidden
        testID="double-tap-guard"
        onStartShouldSetResponder={() => true}
        style={[styles.guard, { left: place.x - REACH, top: place.y - REACH }]}
      />
    )
  );
}

const styles = StyleSheet.create({ guard: { position: "absolute", width: 2 * REACH, height: 2 * REACH } });

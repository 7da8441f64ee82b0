import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { SIZE, usePalette } from "../Providers/Theme";
import { claimPress } from "./DoubleTapGuard";
import { OnAccentContext } from "./ThemedText";

export interface PressableSurfaceProps extends Omit<PressableProps, "style" | "children"> {
  /** Filled with the accent at rest: the main action, or the chosen option. */
  filled?: boolean;
  /** Meant to be tapped quickly again and again. Anywhere else, a double tap is one tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be pressed. A press fills it with the accent, or clears it if it is filled. */
export function PressableSurface({
  filled = false,
  isRepeatable = false,
  onPress,
  style,
  children,
  ...props
}: PressableSurfaceProps): ReactElement {
  const palette = usePalette();
  const isFilled = (pressed: boolean): boolean => !props.disabled && filled !== pressed;
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => (isRepeatable || claimPress(event)) && onPress?.(event)}
      style={({ pressed }) => [
        { minHeight: SIZE.touch, minWidth: SIZE.touch, borderRadius: SIZE.radius },
        filled && { backgroundColor: palette.inset },
        style,
        isFilled(pressed) && { backgroundColor: palette.lamplight },
        props.disabled && { opacity: 0.5 },
      ]}
    >
      {({ pressed }) => <OnAccentContext value={isFilled(pressed)}>{children}</OnAccentContext>}
    </Pressable>
  );
}

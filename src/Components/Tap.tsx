import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { SIZE, usePalette } from "../Providers/Theme";
import { LitContext } from "./Ink";

export interface TapProps extends Omit<PressableProps, "style" | "children"> {
  /** Filled with the accent at rest: the main action, or the chosen option. */
  lit?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be pressed. A press turns its light on, or off if it is lit. */
export function Tap({ lit = false, style, children, ...props }: TapProps): ReactElement {
  const palette = usePalette();
  const isLit = (pressed: boolean): boolean => !props.disabled && lit !== pressed;
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: SIZE.touch, minWidth: SIZE.touch, borderRadius: SIZE.radius },
        lit && { backgroundColor: palette.inset },
        style,
        isLit(pressed) && { backgroundColor: palette.lamplight },
        props.disabled && { opacity: 0.5 },
      ]}
    >
      {({ pressed }) => <LitContext value={isLit(pressed)}>{children}</LitContext>}
    </Pressable>
  );
}

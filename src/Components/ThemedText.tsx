import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import { createContext, useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { TYPE, usePalette, type Tone } from "../Providers/Theme";

export type IconName = MaterialDesignIconsIconName;

/** True on a surface filled with the accent, where every tone gives way to near-black. */
export const OnAccentContext = createContext(false);

export function useTextColour(tone: Tone): string {
  const palette = usePalette();
  return useContext(OnAccentContext) ? palette.onLamplight : palette[tone];
}

interface ThemedTextProps extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

const HEADING_KINDS = ["title", "heading", "section"];

export function ThemedText({
  kind = "body",
  tone = "text",
  centred,
  style,
  ...props
}: ThemedTextProps): ReactElement {
  const color = useTextColour(tone);
  const heading = HEADING_KINDS.includes(kind);
  return (
    <Text
      role={heading ? "heading" : undefined}
      maxFontSizeMultiplier={heading ? 1.4 : undefined}
      {...props}
      style={[TYPE[kind], { color, flexShrink: 1, minWidth: 0 }, centred && { textAlign: "center" }, style]}
    />
  );
}

/** Without a text it takes no room. */
export function Hint(props: ThemedTextProps): ReactElement | null {
  return props.children ? <ThemedText kind="detail" tone="faint" {...props} /> : null;
}

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = "text", size = 22 }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useTextColour(tone)} aria-hidden />;
}

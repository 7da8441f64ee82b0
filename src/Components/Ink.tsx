import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import { createContext, useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { TYPE, usePalette, type Tone } from "../Providers/Theme";

export type IconName = MaterialDesignIconsIconName;

/** True on a surface filled with the accent, where every tone gives way to near-black. */
export const LitContext = createContext(false);

export function useInk(tone: Tone): string {
  const palette = usePalette();
  return useContext(LitContext) ? palette.onLamplight : palette[tone];
}

interface WordsProps extends TextProps {
  kind?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

const HEADING_KINDS = ["title", "heading", "section"];

export function Words({ kind = "body", tone = "ink", centred, style, ...props }: WordsProps): ReactElement {
  const color = useInk(tone);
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

export function Icon({
  name,
  tone = "ink",
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={useInk(tone)} aria-hidden />;
}

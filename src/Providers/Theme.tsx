import { createContext, useContext } from "react";
import type { TextStyle } from "react-native";

export const NIGHT_PALETTE = {
  page: "#141414",
  card: "#262629",
  inset: "#2F2F32",
  outline: "#878787",
  scrim: "#000000A6",
  lamplight: "#ffcc00",
  onLamplight: "#141414",
  text: "#ffffff",
  faint: "#b0b0b3",
  accent: "#ffcc00",
  good: "#74d680",
  amber: "#ffb340",
  bad: "#ff8f85",
  custom: "#93bdff",
};

type Palette = typeof NIGHT_PALETTE;

export const DAY_PALETTE: Palette = {
  ...NIGHT_PALETTE,
  page: "#f1f1f1",
  card: "#ffffff",
  inset: "#e7e7e9",
  outline: "#7c7c80",
  scrim: "#14141466",
  text: "#141414",
  faint: "#5c5c60",
  accent: "#755a00",
  good: "#17692a",
  amber: "#8f4f00",
  bad: "#b3261e",
  custom: "#1b58b3",
};

/** The colours that text may have. Each passes WCAG AA on page, card and inset. */
export type Tone = "text" | "faint" | "accent" | "good" | "amber" | "bad" | "custom";

export const PaletteContext = createContext(NIGHT_PALETTE);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export const FONT = {
  regular: "IBMPlexSans_400Regular",
  medium: "IBMPlexSans_500Medium",
  bold: "IBMPlexSans_700Bold",
};

export const TYPE = {
  title: { fontFamily: FONT.bold, fontSize: 40 },
  heading: { fontFamily: FONT.bold, fontSize: 24 },
  section: { fontFamily: FONT.bold, fontSize: 19 },
  row: { fontFamily: FONT.medium, fontSize: 17 },
  body: { fontFamily: FONT.regular, fontSize: 16 },
  label: { fontFamily: FONT.medium, fontSize: 15 },
  detail: { fontFamily: FONT.regular, fontSize: 14 },
} satisfies Record<string, TextStyle>;

export const SIZE = { touch: 48, margin: 15, gap: 13, radius: 8, column: 560 };

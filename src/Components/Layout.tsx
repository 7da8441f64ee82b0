import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SIZE, usePalette } from "../Providers/Theme";

interface HorizontalStackProps extends ViewProps {
  /** Children that do not fit go on to the next line. */
  wrap?: boolean;
  spread?: boolean;
  centred?: boolean;
}

/** Children side by side. */
export function HorizontalStack({
  wrap,
  spread,
  centred,
  style,
  ...props
}: HorizontalStackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        layout.horizontal,
        wrap && layout.wrap,
        spread && layout.spread,
        centred && layout.centred,
        style,
      ]}
    />
  );
}

/** Children one above the other, taking the room that a `HorizontalStack` has left. */
export function VerticalStack({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[layout.vertical, style]} />;
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[layout.card, { backgroundColor: usePalette().card }, style]} />;
}

export const layout = StyleSheet.create({
  horizontal: { flexDirection: "row", alignItems: "center", columnGap: 8, rowGap: 4 },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
  centred: { justifyContent: "center" },
  vertical: { flex: 1, gap: 3 },
  card: { borderRadius: SIZE.radius, padding: SIZE.margin, paddingVertical: 12, gap: 8 },
  /** A card whose parts bring their own padding. */
  bare: { padding: 0, paddingVertical: 0, gap: 0, overflow: "hidden" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SIZE.margin,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  stack: { gap: SIZE.gap },
});

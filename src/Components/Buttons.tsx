import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { HorizontalStack, layout } from "./Layout";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";
import { Icon, ThemedText, type IconName, Hint } from "./ThemedText";

export interface ButtonProps extends PressableSurfaceProps {
  label: string;
  /** A few words under the label. */
  detail?: string;
  icon?: IconName;
  /** `main` is the filled pill, and `link` the underlined text of a destructive or minor choice. */
  look?: "main" | "plain" | "link";
  tone?: Tone;
  isCompact?: boolean;
}

export function Button({
  label,
  detail,
  icon,
  look = "plain",
  tone,
  isCompact,
  style,
  ...props
}: ButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableSurface
      aria-label={label}
      accessibilityHint={detail}
      filled={look === "main"}
      {...props}
      style={[
        styles.button,
        look === "link" ? styles.narrow : { backgroundColor: palette.inset },
        isCompact && styles.compact,
        detail !== undefined && styles.twoLines,
        style,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={isCompact ? 20 : undefined} />}
      <ThemedText
        kind={isCompact ? "label" : "row"}
        tone={tone}
        centred
        style={look === "link" && styles.underlined}
      >
        {label}
      </ThemedText>
      <Hint>{detail}</Hint>
    </PressableSurface>
  );
}

/** Two buttons that share a line, or one that has it alone. */
export function ButtonPair({ first, second }: { first: ButtonProps; second?: ButtonProps }): ReactElement {
  return (
    <HorizontalStack wrap>
      <Button {...first} isCompact={second !== undefined} style={layout.grow} />
      {second && <Button {...second} isCompact style={layout.grow} />}
    </HorizontalStack>
  );
}

export function IconButton({
  label,
  icon,
  size = 24,
  ...props
}: PressableSurfaceProps & { label: string; icon: IconName; size?: number }): ReactElement {
  return (
    <PressableSurface aria-label={label} {...props} style={styles.icon}>
      <Icon name={icon} size={size} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: 24,
    maxWidth: "100%",
  },
  narrow: { paddingHorizontal: 10 },
  compact: { paddingHorizontal: 10, gap: 6 },
  twoLines: { flexDirection: "column", gap: 0 },
  underlined: { textDecorationLine: "underline" },
  icon: { alignItems: "center", justifyContent: "center" },
});

import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { Icon, ThemedText, type IconName } from "./ThemedText";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";

interface ButtonProps extends PressableSurfaceProps {
  label: string;
  icon?: IconName;
  /** `main` is the filled pill, and `link` the underlined text of a destructive or minor choice. */
  look?: "main" | "plain" | "link";
  tone?: Tone;
}

export function Button({ label, icon, look = "plain", tone, style, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableSurface
      aria-label={label}
      filled={look === "main"}
      {...props}
      style={[styles.button, look === "link" ? styles.narrow : { backgroundColor: palette.inset }, style]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <ThemedText kind="row" tone={tone} centred style={look === "link" && styles.underlined}>
        {label}
      </ThemedText>
    </PressableSurface>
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
  underlined: { textDecorationLine: "underline" },
  icon: { alignItems: "center", justifyContent: "center" },
});

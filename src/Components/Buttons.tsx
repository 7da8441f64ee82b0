import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { Icon, Words, type IconName } from "./Ink";
import { Tap, type TapProps } from "./Tap";

interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  /** `main` is the filled pill, and `link` the underlined text of a destructive or minor choice. */
  look?: "main" | "plain" | "link";
  tone?: Tone;
}

export function Button({ label, icon, look = "plain", tone, style, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Tap
      aria-label={label}
      lit={look === "main"}
      {...props}
      style={[styles.button, look === "link" ? styles.narrow : { backgroundColor: palette.inset }, style]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <Words kind="row" tone={tone} centred style={look === "link" && styles.underlined}>
        {label}
      </Words>
    </Tap>
  );
}

export function IconButton({
  label,
  icon,
  size = 24,
  ...props
}: TapProps & { label: string; icon: IconName; size?: number }): ReactElement {
  return (
    <Tap aria-label={label} {...props} style={styles.icon}>
      <Icon name={icon} size={size} />
    </Tap>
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

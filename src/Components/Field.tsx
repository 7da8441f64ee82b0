import type { ReactElement, Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { SIZE, TYPE, usePalette, type Tone } from "../Providers/Theme";
import { ThemedText, Hint } from "./ThemedText";
import { useAnnouncement } from "./useAnnouncement";

interface FieldProps extends Omit<TextInputProps, "style"> {
  label: string;
  ref?: Ref<TextInput>;
  error?: string;
  /** Something to know about a value that is allowed. */
  warning?: string;
  /** For a field too narrow for its error, which its row shows instead. */
  invalid?: boolean;
}

export function FieldError({ children, tone = "bad" }: { children: string; tone?: Tone }): ReactElement {
  useAnnouncement(children);
  return (
    <ThemedText kind="label" tone={tone} role="alert">
      {children}
    </ThemedText>
  );
}

export function Field({
  label,
  error,
  warning,
  invalid = error !== undefined,
  ...props
}: FieldProps): ReactElement {
  const palette = usePalette();
  const colours = {
    color: palette.text,
    backgroundColor: palette.inset,
    borderColor: invalid ? palette.bad : palette.outline,
  };
  return (
    <View style={styles.field}>
      <Hint>{label}</Hint>
      <TextInput
        aria-label={label}
        selectTextOnFocus
        autoCorrect={false}
        placeholderTextColor={palette.faint}
        {...props}
        style={[styles.input, colours]}
      />
      {error !== undefined && <FieldError>{error}</FieldError>}
      {warning !== undefined && <FieldError tone="amber">{warning}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    ...TYPE.row,
    minHeight: SIZE.touch,
    paddingHorizontal: 12,
    borderRadius: SIZE.radius,
    borderWidth: 1,
  },
});

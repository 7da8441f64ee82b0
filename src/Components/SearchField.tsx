import { useState, type ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { SIZE, TYPE, usePalette } from "../Providers/Theme";
import { IconButton } from "./Buttons";
import { HorizontalStack } from "./Layout";
import { Icon } from "./ThemedText";

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <HorizontalStack
      style={[
        styles.pill,
        { backgroundColor: palette.card, borderColor: isFocused ? palette.accent : palette.card },
      ]}
    >
      <Icon name="magnify" />
      <TextInput
        aria-label="Search"
        inputMode="search"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder={placeholder}
        placeholderTextColor={palette.faint}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== "" && <IconButton icon="close" label="Clear" onPress={() => onChange("")} />}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: SIZE.touch / 2, borderWidth: 1, paddingLeft: SIZE.margin, overflow: "hidden" },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../Components/Buttons";
import { Field, FieldError } from "../../Components/Field";
import { Card, HorizontalStack, VerticalStack } from "../../Components/Layout";
import { LevelSlider } from "../../Components/LevelSlider";
import { ThemedText, Hint } from "../../Components/ThemedText";
import type { SegmentErrors, SegmentFields } from "../../Forms/ScheduleForm";
import { MAX_BRIGHTNESS } from "../../Lamps/Limits";
import { usePalette } from "../../Providers/Theme";

const FIELDS = [
  ["hours", "Hours"],
  ["minutes", "Minutes"],
  ["brightness", "Brightness %"],
] as const;

interface SegmentEditorProps {
  title: string;
  when: string;
  fields: SegmentFields;
  brightness: number;
  errors: SegmentErrors;
  /** Until the first Save, a row keeps its errors to itself while it is being typed in. */
  submitted: boolean;
  onChange: (fields: SegmentFields) => void;
  onRemove?: () => void;
  children?: ReactNode;
}

export function SegmentEditor(props: SegmentEditorProps): ReactElement {
  const { title, when, fields, brightness, submitted, onChange, onRemove, children } = props;
  const [typing, setTyping] = useState(false);
  const errors = typing && !submitted ? {} : props.errors;
  return (
    <Card style={[styles.outlined, { borderColor: usePalette().outline }]}>
      <HorizontalStack>
        <VerticalStack>
          <ThemedText kind="row">{title}</ThemedText>
          <Hint>{when}</Hint>
        </VerticalStack>
        {onRemove && <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />}
      </HorizontalStack>
      {children}
      <HorizontalStack style={styles.fields}>
        {FIELDS.map(([field, label]) => (
          <View key={field} style={field === "brightness" ? styles.wide : styles.narrow}>
            <Field
              label={label}
              aria-label={`${title} ${field}`}
              inputMode="numeric"
              returnKeyType="done"
              value={fields[field]}
              invalid={field in errors}
              onChangeText={(text) => onChange({ ...fields, [field]: text })}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
            />
          </View>
        ))}
      </HorizontalStack>
      {Object.values(errors).map((error) => (
        <FieldError key={error}>{error}</FieldError>
      ))}
      <LevelSlider
        label={`${title} dimmer`}
        value={brightness}
        max={MAX_BRIGHTNESS}
        step={1}
        onChange={(level) => onChange({ ...fields, brightness: String(level) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  outlined: { backgroundColor: "transparent", borderWidth: 1.5, paddingBottom: 2, gap: 6 },
  fields: { alignItems: "flex-end" },
  narrow: { flex: 3 },
  wide: { flex: 4 },
});

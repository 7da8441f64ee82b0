import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette, type Tone } from "../Providers/Theme";
import { layout, VerticalStack } from "./Layout";
import { PressableSurface, type PressableSurfaceProps } from "./PressableSurface";
import { Icon, ThemedText, type IconName, Hint } from "./ThemedText";

/** A full-width row that can be pressed. */
export function Row({ style, ...props }: PressableSurfaceProps): ReactElement {
  return <PressableSurface {...props} style={[layout.row, { backgroundColor: usePalette().card }, style]} />;
}

interface LabelledRowProps extends PressableSurfaceProps {
  label: string;
  detail?: string;
  icon?: IconName;
  endIcon?: IconName;
  tone?: Tone;
}

export function ActionRow({ label, detail, icon, endIcon, tone, ...props }: LabelledRowProps): ReactElement {
  return (
    <Row aria-label={label} accessibilityHint={detail} {...props}>
      {icon && <Icon name={icon} tone={tone} />}
      <VerticalStack>
        <ThemedText kind="row" tone={tone}>
          {label}
        </ThemedText>
        <Hint>{detail}</Hint>
      </VerticalStack>
      <Icon name={endIcon ?? "chevron-right"} />
    </Row>
  );
}

const CHOICE_ICONS = {
  radio: ["circle-outline", "check-circle"],
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
} as const;

interface ChoiceRowProps extends LabelledRowProps {
  chosen: boolean;
  role?: keyof typeof CHOICE_ICONS;
}

export function ChoiceRow({ chosen, role = "radio", ...props }: ChoiceRowProps): ReactElement {
  return (
    <ActionRow
      role={role}
      aria-checked={chosen}
      filled={chosen}
      endIcon={CHOICE_ICONS[role][chosen ? 1 : 0]}
      {...props}
    />
  );
}

/** The dashed row of an editable list. */
export function AddRow(props: LabelledRowProps): ReactElement {
  return (
    <ActionRow endIcon="plus" {...props} style={[styles.dashed, { borderColor: usePalette().outline }]} />
  );
}

const styles = StyleSheet.create({
  dashed: { backgroundColor: "transparent", borderWidth: 1.5, borderStyle: "dashed" },
});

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

type ChoiceRowProps = LabelledRowProps & { chosen: boolean };

export function RadioRow({ chosen, ...props }: ChoiceRowProps): ReactElement {
  const icon = chosen ? "check-circle" : "circle-outline";
  return <ActionRow role="radio" aria-checked={chosen} filled={chosen} endIcon={icon} {...props} />;
}

export function CheckRow({ chosen, ...props }: ChoiceRowProps): ReactElement {
  const icon = chosen ? "checkbox-marked" : "checkbox-blank-outline";
  return <ActionRow role="checkbox" aria-checked={chosen} endIcon={icon} {...props} />;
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

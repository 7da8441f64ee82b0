import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";

import { SIZE, usePalette } from "../Providers/Theme";

export interface LevelSliderProps {
  label: string;
  value: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The native slider ignores `aria-*`, and on iOS answers a tap only with `tapToSeek`. */
export function LevelSlider({ label, value, max, step, onChange }: LevelSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      accessibilityLabel={label}
      tapToSeek
      value={value}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      minimumTrackTintColor={palette.lamplight}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      style={{ height: SIZE.touch }}
    />
  );
}

import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";

import { SIZE, usePalette } from "../Providers/Theme";

interface LevelSliderProps {
  label: string;
  value: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function LevelSlider({ label, value, max, step, onChange }: LevelSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      aria-label={label}
      aria-valuenow={value}
      aria-valuemin={0}
      aria-valuemax={max}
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

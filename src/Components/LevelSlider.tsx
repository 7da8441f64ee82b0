import Slider from "@react-native-community/slider";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SIZE, usePalette } from "../Providers/Theme";

export interface LevelSliderProps {
  /** For a browser's screen reader. */
  label: string;
  value: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/**
 * Hidden from screen readers, since iOS puts a label on the slider's wrapper and not on the slider: a named
 * field or button beside it must do the same job. iOS answers a tap only with `tapToSeek`.
 */
export function LevelSlider({ value, max, step, onChange }: LevelSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Slider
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
    </View>
  );
}

import type { ReactElement } from "react";

import { SIZE, usePalette } from "../Providers/Theme";
import type { LevelSliderProps } from "./LevelSlider";

/** The browser's own slider lets a finger that starts on it scroll the page; the library's takes it for a drag. */
export function LevelSlider({ label, value, max, step, onChange }: LevelSliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      max={max}
      step={step}
      onChange={({ target }) => onChange(target.valueAsNumber)}
      style={{ height: SIZE.touch, width: "100%", margin: 0, accentColor: usePalette().lamplight }}
    />
  );
}

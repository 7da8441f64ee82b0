import { useRef, type ReactElement } from "react";

import { SIZE, usePalette } from "../Providers/Theme";
import type { LevelSliderProps } from "./LevelSlider";

const DRAG_FROM_PX = 10;

/** A finger's value is held back until it moves sideways or lifts, since it may be starting to scroll the page. */
export function LevelSlider({ label, value, max, step, onChange }: LevelSliderProps): ReactElement {
  const undecided = useRef<{ startX: number; value?: number }>(undefined);
  const release = (): void => {
    if (undecided.current?.value !== undefined) onChange(undecided.current.value);
    undecided.current = undefined;
  };
  return (
    <input
      type="range"
      aria-label={label}
      value={value}
      max={max}
      step={step}
      onPointerDown={({ pointerType, clientX }) =>
        (undecided.current = pointerType === "touch" ? { startX: clientX } : undefined)
      }
      onPointerMove={({ clientX }) =>
        Math.abs(clientX - (undecided.current?.startX ?? clientX)) > DRAG_FROM_PX && release()
      }
      onPointerUp={release}
      onPointerCancel={() => (undecided.current = undefined)}
      onChange={({ target }) => {
        if (undecided.current) undecided.current.value = target.valueAsNumber;
        else onChange(target.valueAsNumber);
      }}
      style={{ height: SIZE.touch, width: "100%", margin: 0, accentColor: usePalette().accent }}
    />
  );
}

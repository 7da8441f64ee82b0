import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { isDone } from "../Lamps/LampStatus";
import type { LampSummary } from "../Lamps/LampSummary";
import type { Device } from "../Lamps/Records";
import { usePalette } from "../Providers/Theme";

const WIDTH = 330;
const HEIGHT = 56;
/** More would be too small to tell apart. */
const MOST_POLES = 20;

const CROSS = "m-4.5 -4.5l9 9m0 -9l-9 9";
const CIRCLE = "m-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0";

interface StreetDrawingProps {
  lamps: LampSummary[];
  /** In a round, these are not done. */
  unchecked?: Device[];
}

/** A group's poles, which the rows repeat in words. On a long street each stands for the worst of a stretch. */
export function StreetDrawing({ lamps, unchecked }: StreetDrawingProps): ReactElement {
  const palette = usePalette();
  const open = new Set(unchecked);
  const poles = Math.min(lamps.length, MOST_POLES);
  const gap = Math.min(56, WIDTH / poles);
  const paths = { street: `M0 ${HEIGHT - 1}H${WIDTH}`, toVisit: "", open: "", done: "" };
  for (let place = 0; place < poles; place++) {
    const stretch = lamps.slice((place * lamps.length) / poles, ((place + 1) * lamps.length) / poles);
    const isAllDone = stretch.every(({ device, status }) => isDone(status) && !open.has(device));
    const state = stretch.some(({ findings }) => findings.length > 0)
      ? "toVisit"
      : isAllDone
        ? "done"
        : "open";
    const x = WIDTH / 2 + (place + 0.7 - poles / 2) * gap;
    paths.street += `M${x - gap * 0.4} ${HEIGHT}V16q0 -10 ${gap * 0.2} -10t${gap * 0.2} 5`;
    paths[state] += `M${x} 17${state === "toVisit" ? CROSS : CIRCLE}`;
  }
  return (
    <View aria-hidden testID="street-drawing">
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} fill="none" strokeWidth={1.8}>
        <Path d={paths.street} stroke={palette.outline} />
        <Path d={paths.toVisit} stroke={palette.bad} />
        <Path d={paths.open} stroke={palette.amber} />
        <Path d={paths.done} stroke={palette.good} fill={palette.good} />
      </Svg>
    </View>
  );
}

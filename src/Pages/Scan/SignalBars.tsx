import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { useTextColour } from "../../Components/ThemedText";

/** The signal, in dBm, from which each bar is filled. */
const STEPS = [-95, -85, -75, -63];

export function SignalBars({ rssi, isLive }: { rssi: number; isLive: boolean }): ReactElement {
  const text = useTextColour("text");
  return (
    <View role="img" aria-label={`Signal ${STEPS.filter((step) => rssi >= step).length} of ${STEPS.length}`}>
      <Svg width={26} height={22}>
        {STEPS.map((step, place) => (
          <Rect
            key={step}
            x={place * 7}
            y={16 - place * 5}
            width={5}
            height={6 + place * 5}
            rx={1}
            fill={text}
            opacity={rssi >= step ? (isLive ? 1 : 0.5) : 0.2}
          />
        ))}
      </Svg>
    </View>
  );
}

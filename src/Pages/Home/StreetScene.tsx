import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { usePalette } from "../../Providers/Theme";

/** Three poles, one of them lit. */
export function StreetScene(): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width="100%" height={170} viewBox="0 0 300 150">
        <Path d="M152 30h20l34 112h-88z" fill={palette.lamplight} opacity={0.28} />
        {[30, 126, 222].map((x, place) => (
          <G key={x} transform={`translate(${x} 0)`}>
            <Path d="M0 142V36q0-20 20-20h8" stroke={palette.outline} strokeWidth={5} fill="none" />
            <Path d="M22 26q0-14 14-14t14 14z" fill={palette.outline} />
            <Path d="M26 27h20q-2 7-10 7t-10-7z" fill={place === 1 ? palette.lamplight : palette.inset} />
          </G>
        ))}
        <Path d="M4 143h292" stroke={palette.outline} strokeWidth={3} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

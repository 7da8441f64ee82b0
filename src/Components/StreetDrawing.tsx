import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { usePalette, type Tone } from "../Providers/Theme";
import { Hint } from "./Cards";
import { HorizontalStack } from "./Layout";

/** Most in need first. */
const STATES = [
  "faulty",
  "unsure",
  "waiting",
  "unchecked",
  "changed",
  "no schedule",
  "custom",
  "confirmed",
] as const;
export type PoleState = (typeof STATES)[number];

type Shape = (x: number, y: number, radius: number) => string;

const circle: Shape = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const diamond: Shape = (x, y, r) => `M${x} ${y - r}l${r} ${r}l${-r} ${r}l${-r} ${-r}z`;

const LOOKS: Record<PoleState, { tone: Tone; isFilled: boolean; shape: Shape }> = {
  faulty: {
    tone: "bad",
    isFilled: false,
    shape: (x, y, r) => `M${x - r} ${y - r}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`,
  },
  unsure: { tone: "bad", isFilled: true, shape: (x, y, r) => `M${x} ${y - r}l${r} ${2 * r}h${-2 * r}z` },
  waiting: { tone: "amber", isFilled: false, shape: circle },
  unchecked: {
    tone: "faint",
    isFilled: false,
    shape: (x, y, r) => `M${x - r} ${y - r}h${2 * r}v${2 * r}h${-2 * r}z`,
  },
  "no schedule": { tone: "amber", isFilled: false, shape: (x, y, r) => `M${x - r} ${y}h${2 * r}` },
  changed: { tone: "amber", isFilled: false, shape: diamond },
  custom: { tone: "custom", isFilled: true, shape: diamond },
  confirmed: { tone: "good", isFilled: true, shape: circle },
};

const WIDTH = 330;
/** More would be too small to tell apart by shape. */
const MOST_SHAPES = 100;

/** Poles with their arms, then plain posts in one or two rows, and after that their heads alone. */
function layOut(count: number): { perRow: number; rowHeight: number; post: "withArm" | "plain" | "none" } {
  if (count <= 8) return { perRow: count, rowHeight: 56, post: "withArm" };
  if (count <= 16) return { perRow: count, rowHeight: 46, post: "plain" };
  if (count <= 40) return { perRow: Math.ceil(count / 2), rowHeight: 32, post: "plain" };
  return { perRow: 25, rowHeight: 16, post: "none" };
}

function StatePath({ state, d, radius }: { state: PoleState; d: string; radius: number }): ReactElement {
  const { tone, isFilled } = LOOKS[state];
  const colour = usePalette()[tone];
  return (
    <Path
      d={d}
      fill={isFilled ? colour : "none"}
      stroke={colour}
      strokeWidth={Math.max(1.6, radius / 3)}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

function StreetDrawingBody({ poles }: { poles: PoleState[] }): ReactElement {
  const palette = usePalette();
  const polesPerShape = Math.ceil(poles.length / MOST_SHAPES);
  const shown = Array.from({ length: Math.ceil(poles.length / polesPerShape) }, (_, place) => {
    const stretch = poles.slice(place * polesPerShape, (place + 1) * polesPerShape);
    return STATES.find((state) => stretch.includes(state)) ?? "confirmed";
  });
  const { perRow, rowHeight, post } = layOut(shown.length);
  const cell = Math.min(64, WIDTH / perRow);
  const radius = Math.min(8, cell * 0.32);
  const reach = post === "withArm" ? 18 : 0;
  const heads = shown.map((state, place) => {
    const top = Math.floor(place / perRow) * rowHeight;
    const x = (WIDTH - perRow * cell) / 2 + ((place % perRow) + 0.5) * cell + reach / 2.5;
    return { state, x, top, y: top + { withArm: radius + 8, plain: radius + 2, none: rowHeight / 2 }[post] };
  });
  const rows = Math.ceil(shown.length / perRow);
  const posts = heads.map(({ x, y, top }) => {
    const foot = `M${x - reach} ${top + rowHeight - 3}`;
    return post === "withArm"
      ? `${foot}V${top + 8}q0 -6 ${reach / 2} -6t${reach / 2} 5`
      : `${foot}V${y + radius + 1}`;
  });
  const roads = Array.from({ length: rows }, (_, row) => `M0 ${(row + 1) * rowHeight - 3}H${WIDTH}`);
  const present = STATES.filter((state) => poles.includes(state));
  const counts = present.map((state) => `${poles.filter((each) => each === state).length} ${state}`);

  return (
    <View
      accessible
      role="img"
      aria-label={`The street's poles: ${counts.join(", ")}`}
      testID="street-drawing"
      style={styles.drawing}
    >
      <View style={{ aspectRatio: WIDTH / (rows * rowHeight) }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${rows * rowHeight}`}>
          {post !== "none" && (
            <Path
              d={[...posts, ...roads].join("")}
              fill="none"
              stroke={palette.outline}
              strokeWidth={Math.max(1.2, radius / 3.5)}
            />
          )}
          {present.map((state) => (
            <StatePath
              key={state}
              state={state}
              radius={radius}
              d={heads
                .flatMap((head) => (head.state === state ? LOOKS[state].shape(head.x, head.y, radius) : []))
                .join("")}
            />
          ))}
        </Svg>
      </View>
      <HorizontalStack wrap centred style={styles.legend}>
        {present.map((state) => (
          <HorizontalStack key={state} style={styles.entry}>
            <Svg width={12} height={12}>
              <StatePath state={state} radius={4} d={LOOKS[state].shape(6, 6, 4)} />
            </Svg>
            <Hint>{state}</Hint>
          </HorizontalStack>
        ))}
        {polesPerShape > 1 && <Hint>{`Each shape is the worst of ${polesPerShape} poles`}</Hint>}
      </HorizontalStack>
    </View>
  );
}

/** A group's poles in the order of their names, each in its state by shape as well as colour. */
export const StreetDrawing = memo(
  StreetDrawingBody,
  (before, after) => before.poles.join() === after.poles.join(),
);

const styles = StyleSheet.create({
  drawing: { gap: 4 },
  legend: { columnGap: 12, rowGap: 0 },
  entry: { columnGap: 4 },
});

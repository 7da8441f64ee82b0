import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";

import { MAX_BRIGHTNESS } from "../Lamps/Limits";
import type { Schedule, Segment } from "../Lamps/Records";
import { eveningSegments, minutesOf, startOfSegment } from "../Lamps/Schedule";
import { FONT, usePalette } from "../Providers/Theme";
import { timeOfDay } from "../Wording/Phrases";
import { describeValue } from "../Wording/ScheduleText";
import { useTextColour } from "./ThemedText";

const TOP = 17;
/** A row's bar is pale, so that it is not taken for a button. */
const SIZES = { full: { floor: 72, height: 92, opacity: 1 }, small: { floor: 31, height: 32, opacity: 0.5 } };
/** Nobody knows how long the night is, so a Photo schedule gets a token gap before the morning. */
const UNLIT_SHARE = 0.18;
const LABEL_WIDTH_PERCENT = 14;

interface Bar extends Segment {
  left: number;
  width: number;
}

type Tick = [left: number, label: string];

/** Positions are percentages of the chart's width. */
function barsOf(schedule: Schedule): Bar[] {
  const litShare = schedule.mode === "photo" ? 1 - UNLIT_SHARE : 1;
  const perMinute = (100 * litShare) / Math.max(1, minutesOf(schedule.segments));
  const evening = eveningSegments(schedule).length;
  return schedule.segments.map((segment, index) => {
    const width = segment.durationMin * perMinute;
    const left = index < evening ? minutesOf(schedule.segments.slice(0, index)) * perMinute : 100 - width;
    return { ...segment, left, width };
  });
}

/** The two ends, and as many of the changes between them as there is room to name. */
function ticksOf(schedule: Schedule, bars: Bar[]): Tick[] {
  const evening = eveningSegments(schedule);
  const labelAfter = (count: number): string =>
    schedule.mode === "time"
      ? timeOfDay(startOfSegment(schedule, count))
      : `+${timeOfDay(minutesOf(evening.slice(0, count))).replace(/^0/, "")}`;
  const ticks: Tick[] = [[0, schedule.mode === "time" ? labelAfter(0) : "Dusk"]];
  let freeFrom = 1.5 * LABEL_WIDTH_PERCENT;
  bars.slice(0, evening.length).forEach(({ left, width }, index) => {
    const end = left + width;
    if (end < freeFrom || end > 100 - 1.5 * LABEL_WIDTH_PERCENT) return;
    ticks.push([end, labelAfter(index + 1)]);
    freeFrom = end + LABEL_WIDTH_PERCENT;
  });
  return [...ticks, [100, schedule.mode === "time" ? labelAfter(evening.length) : "Dawn"]];
}

interface NightChartProps {
  schedule: Schedule;
  /** `small` is for a row, which names the hours itself. */
  size?: keyof typeof SIZES;
}

/** The night's brightness over time. */
export const NightChart = memo(function NightChart({
  schedule,
  size = "full",
}: NightChartProps): ReactElement {
  const { floor, height: chartHeight, opacity } = SIZES[size];
  const [textColour, faintColour] = [useTextColour("text"), useTextColour("faint")];
  const palette = usePalette();
  const bars = barsOf(schedule);
  return (
    <View accessible role="img" aria-label={describeValue(schedule)}>
      <Svg width="100%" height={chartHeight}>
        {bars.map(({ left, width, brightness }, index) => {
          const height = ((floor - TOP) * brightness) / MAX_BRIGHTNESS;
          const barWidth = `${Math.max(0, width - 0.5)}%`;
          return (
            <G key={index}>
              <Rect
                x={`${left}%`}
                y={floor - height}
                width={barWidth}
                height={height}
                rx={3}
                fill={palette.lamplight}
                opacity={opacity}
              />
              {width >= LABEL_WIDTH_PERCENT / 2 && (
                <Text
                  x={`${Math.min(95, Math.max(6, left + width / 2))}%`}
                  y={floor - height - 5}
                  textAnchor="middle"
                  fill={textColour}
                  fontFamily={FONT.medium}
                  fontSize={12}
                >
                  {brightness === 0 ? "off" : `${brightness}%`}
                </Text>
              )}
            </G>
          );
        })}
        <Rect x={0} y={floor} width="100%" height={1} fill={palette.outline} />
        {(size === "full" ? ticksOf(schedule, bars) : []).map(([left, label]) => (
          <Text
            key={left}
            x={`${left}%`}
            y={chartHeight - 4}
            textAnchor={left === 0 ? "start" : left === 100 ? "end" : "middle"}
            fill={faintColour}
            fontFamily={FONT.regular}
            fontSize={12}
          >
            {label}
          </Text>
        ))}
      </Svg>
    </View>
  );
});

import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { useState } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Path, Svg, Text as SvgText } from 'react-native-svg';
import { Text } from './Text';
import { TEXT_VARIANTS, useColors } from './theme';

const HEIGHT = 190;
const MARGIN = { top: 26, right: 12, bottom: 38, left: 40 };
const TICK_COUNT = 4;

interface ChartPoint {
  x: number;
  y: number;
  /** Half the height of the band around the point. */
  spread?: number;
}

interface LineChartProps {
  /** `x` is a count that starts at 0. */
  points: readonly ChartPoint[];
  xLabel: string;
  yLabel: string;
  /** Fixes the y axis, which otherwise fits the data. */
  yTicks?: readonly number[];
  isStepped?: boolean;
  /** The text equivalent, which is also displayed below the chart. */
  summary: string;
}

function Plot({
  points,
  xLabel,
  yLabel,
  yTicks,
  isStepped,
  width,
}: LineChartProps & { width: number }) {
  const colors = useColors();
  const lastPoint = points.at(-1);
  const yValues = yTicks ?? points.flatMap(({ y, spread = 0 }) => [y - spread, y + spread]);
  const scaleX = scaleLinear(
    [0, Math.max(1, lastPoint?.x ?? 0)],
    [MARGIN.left, width - MARGIN.right],
  );
  const scaleY = scaleLinear(
    [Math.min(...yValues), Math.max(...yValues)],
    [HEIGHT - MARGIN.bottom, MARGIN.top],
  ).nice(TICK_COUNT);
  const getX = (point: ChartPoint) => scaleX(point.x);
  const linePath = line(getX, ({ y }) => scaleY(y)).curve(isStepped ? curveStepAfter : curveLinear)(
    points,
  );
  const bandPath = area(
    getX,
    ({ y, spread = 0 }) => scaleY(y - spread),
    ({ y, spread = 0 }) => scaleY(y + spread),
  )(points);

  return (
    <Svg width={width} height={HEIGHT}>
      <G fill={colors.textMuted} fontFamily={TEXT_VARIANTS.caption.fontFamily} fontSize={13}>
        <SvgText dx={0} dy={12}>
          {yLabel}
        </SvgText>
        {(yTicks ?? scaleY.ticks(TICK_COUNT)).map((tick) => (
          <G key={tick}>
            <Line
              x1={MARGIN.left}
              x2={width}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={colors.divider}
            />
            <SvgText dx={MARGIN.left - 6} dy={scaleY(tick) + 4} textAnchor="end">
              {tick}
            </SvgText>
          </G>
        ))}
        {scaleX
          .ticks(TICK_COUNT)
          .filter(Number.isInteger)
          .map((tick) => (
            <SvgText
              key={tick}
              dx={scaleX(tick)}
              dy={HEIGHT - MARGIN.bottom + 17}
              textAnchor="middle"
            >
              {tick}
            </SvgText>
          ))}
        <SvgText dx={(MARGIN.left + width) / 2} dy={HEIGHT - 4} textAnchor="middle">
          {xLabel}
        </SvgText>
      </G>
      <Path d={bandPath ?? ''} fill={colors.chartLine} opacity={0.16} />
      <Path
        d={linePath ?? ''}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {lastPoint && (
        <Circle cx={getX(lastPoint)} cy={scaleY(lastPoint.y)} r={4.5} fill={colors.chartLine} />
      )}
    </Svg>
  );
}

export function LineChart(props: LineChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <>
      <View
        aria-hidden
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <Plot {...props} width={width} />}
      </View>
      <Text variant="caption">{props.summary}</Text>
    </>
  );
}

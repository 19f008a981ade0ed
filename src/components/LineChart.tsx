import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';
import { formatNumber } from '../utils/numbers';
import { AppText } from './AppText';
import { IconLabel } from './IconLabel';

const HEIGHT = 130;
const PADDING = 8;
/** Margin around the value range, so that small variations do not fill the full height. */
const AXIS_MARGIN = 0.1;

interface LineChartProps {
  /** At least one point, oldest first. */
  points: { value: number; label: string }[];
  average: number;
  averageLabel: string;
}

function AxisLabels({ labels, className }: { labels: (string | undefined)[]; className: string }) {
  return (
    <View className={`justify-between ${className}`}>
      {labels.map((label, index) => (
        <AppText key={index} variant="caption" tone="muted">
          {label}
        </AppText>
      ))}
    </View>
  );
}

export function LineChart({ points, average, averageLabel }: LineChartProps) {
  const { palette } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.map((point) => point.value);
  const axisMin = Math.floor(Math.min(average, ...values) * (1 - AXIS_MARGIN));
  const axisMax = Math.ceil(Math.max(average, ...values) * (1 + AXIS_MARGIN));
  const lastIndex = values.length - 1;

  const getX = (index: number) =>
    lastIndex === 0 ? width / 2 : PADDING + (index / lastIndex) * (width - 2 * PADDING);
  const getY = (value: number) =>
    PADDING + ((axisMax - value) / (axisMax - axisMin)) * (HEIGHT - 2 * PADDING);
  const linePoints = values.map((value, index) => `${getX(index)},${getY(value)}`).join(' ');
  const areaPoints = `${getX(0)},${getY(axisMin)} ${linePoints} ${getX(lastIndex)},${getY(axisMin)}`;
  const description = points.map(({ label, value }) => `${label}: ${formatNumber(value)}`).join('; ');

  return (
    <View className="gap-2">
      <IconLabel icon="ellipsis-h" label={averageLabel} />
      <View accessible role="img" aria-label={description} className="flex-row items-start gap-2">
        <AxisLabels labels={[formatNumber(axisMax), formatNumber(axisMin)]} className="h-[130px] items-end" />
        <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width={width} height={HEIGHT}>
            {[axisMin, axisMax].map((value) => (
              <Line key={value} x2={width} y1={getY(value)} y2={getY(value)} stroke={palette.line} />
            ))}
            <Polygon points={areaPoints} fill={palette.primary} fillOpacity={0.14} />
            <Line
              x2={width}
              y1={getY(average)}
              y2={getY(average)}
              stroke={palette.muted}
              strokeDasharray="3 5"
            />
            <Polyline
              points={linePoints}
              fill="none"
              stroke={palette.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {values.map((value, index) => (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(value)}
                r={index === lastIndex ? 5 : 2.5}
                fill={palette.primary}
              />
            ))}
          </Svg>
          <AxisLabels labels={[points[0]?.label, points[lastIndex]?.label]} className="flex-row" />
        </View>
      </View>
    </View>
  );
}

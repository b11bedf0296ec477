import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import type { Period } from '../../../study/studyTime';
import { useLook } from '../../../theme/Look';
import { fonts, spaces, typeScale } from '../../../theme/tokens';
import { shortDate, slashDate } from '../../../wording/formats';

const HEIGHT = 160;
const LABELS_ACROSS = 4;

interface Props {
  label: string;
  periods: Period[];
  /** Drawn as a dashed line. */
  target: number;
}

export function MinutesChart({ label, periods, target }: Props): ReactElement {
  const { palette, textScale } = useLook();
  const width = useWindowDimensions().width - 2 * spaces.gutter;
  const fontSize = typeScale.tiny.size * textScale;
  const text = { fontFamily: fonts.regular, fontSize, fill: palette.muted };
  const plot = { left: fontSize * 3.8, right: width - fontSize * 2, top: fontSize, bottom: HEIGHT - fontSize * 2 };
  const most = Math.ceil(Math.max(target, ...periods.map(period => period.minutes)) / 20) * 20;
  const xOf = (index: number): number => plot.left + ((plot.right - plot.left) * index) / (periods.length - 1);
  const yOf = (minutes: number): number => plot.bottom - ((plot.bottom - plot.top) * minutes) / most;
  const across = (minutes: number): Record<string, number> => ({
    x1: plot.left,
    x2: plot.right,
    y1: yOf(minutes),
    y2: yOf(minutes),
  });
  const isLabelled = (index: number): boolean =>
    (periods.length - 1 - index) % Math.ceil(periods.length / LABELS_ACROSS) === 0;
  const spoken = periods.map(({ start, minutes }) => `${shortDate(start)}${minutes}分`).join('、');

  return (
    <View accessible role="img" aria-label={`${label}：${spoken}`}>
      <Svg width={width} height={HEIGHT}>
        {[0, most / 2, most].map(minutes => (
          <G key={minutes}>
            <Line {...across(minutes)} stroke={palette.line} />
            <Text {...text} x={plot.left - 8} y={yOf(minutes) + fontSize / 3} textAnchor="end">
              {String(minutes)}
            </Text>
          </G>
        ))}
        <Line {...across(target)} stroke={palette.edge} strokeDasharray="4 4" />
        <Polyline
          points={periods.map(({ minutes }, index) => `${xOf(index)},${yOf(minutes)}`).join(' ')}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {periods.map(({ start, minutes }, index) => (
          <G key={start}>
            <Circle cx={xOf(index)} cy={yOf(minutes)} r={3} fill={palette.accent} />
            {isLabelled(index) && (
              <Text {...text} x={xOf(index)} y={HEIGHT - fontSize / 3} textAnchor="middle">
                {slashDate(start)}
              </Text>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}

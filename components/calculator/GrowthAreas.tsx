import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/ui/AnimatedPath';
import { gridPath, PLOT_MARGIN, TimeLabel } from '@/components/ui/ValueScale';
import type { YearPoint } from '@/lib/domain/growth';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Palette } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

export const PLOT_HEIGHT = 140;
const FLOOR = PLOT_MARGIN.top + PLOT_HEIGHT;
// The same for every term, so that one curve can move to the next.
const SAMPLES = 50;

export const plotY = (yen: number, top: number) => FLOOR - (yen / top) * PLOT_HEIGHT;
export const areaFills = ({ muted, money }: Palette) => ({
  paidFill: `${muted}59`,
  growthFill: `${money}73`,
});

function sample(values: number[]): number[] {
  return Array.from({ length: SAMPLES + 1 }, (_, index) => {
    const at = (index * (values.length - 1)) / SAMPLES;
    const [low = 0, high = low] = values.slice(Math.floor(at));
    return low + (high - low) * (at % 1);
  });
}

function trace(heights: number[], width: number): string {
  'worklet';
  return heights.map((y, index) => `${(index / SAMPLES) * width} ${y}`).join('L');
}

type Props = { curve: YearPoint[]; top: number; width: number };

/** Apart from the pointer, so that a drag does not redraw it. */
export const GrowthAreas = memo(function GrowthAreas({ curve, top, width }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { paidFill, growthFill } = areaFills(palette);
  const years = curve.length - 1;
  const tickEvery = [1, 2, 5, 10].find((step) => years / step <= 5) ?? 10;
  const totals = sample(curve.map(({ totalYen }) => plotY(totalYen, top)));
  // What is paid in rises in a straight line.
  const paid = [curve[0], curve[years]].map((point) => plotY(point?.paidYen ?? 0, top));

  const paidArea = ([start, end]: number[]) => {
    'worklet';
    return `M0 ${FLOOR}V${start}L${width} ${end}V${FLOOR}z`;
  };
  const growthArea = ([start, end, ...heights]: number[]) => {
    'worklet';
    return `M${trace(heights, width)}V${end}L0 ${start}z`;
  };
  const totalLine = (heights: number[]) => {
    'worklet';
    return `M${trace(heights, width)}`;
  };

  return (
    <>
      <Svg width={width} height={FLOOR + 1}>
        <Path d={gridPath(width, PLOT_HEIGHT)} stroke={palette.line} />
        <AnimatedPath values={paid} toPath={paidArea} fill={paidFill} />
        <AnimatedPath values={[...paid, ...totals]} toPath={growthArea} fill={growthFill} />
        <AnimatedPath
          values={totals}
          toPath={totalLine}
          stroke={palette.money}
          strokeWidth={2}
          fill="none"
        />
      </Svg>
      {curve
        .filter(({ year }) => year % tickEvery === 0)
        .map(({ year }) => (
          <TimeLabel key={year} x={(year / years) * width} plotWidth={width}>
            {year ? t('calculator.yearTick', { year }) : t('calculator.now')}
          </TimeLabel>
        ))}
    </>
  );
});

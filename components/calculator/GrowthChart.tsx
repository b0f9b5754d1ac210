import { memo, useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import {
  gridPath,
  PLOT_MARGIN,
  SCALE_WIDTH,
  TimeLabel,
  ValueScale,
} from '@/components/ui/ValueScale';
import { useCardWidth } from '@/hooks/useColumnWidth';
import { scaleTop } from '@/lib/domain/bars';
import type { YearPoint } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { Palette } from '@/lib/theme/palette';
import { GUTTER } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

const HEIGHT = 140;
const FLOOR = PLOT_MARGIN.top + HEIGHT;
const DOT = 12;

function Key({ color, label, yen }: { color: string; label: string; yen: number }) {
  return (
    <View style={layout.tightRow}>
      <View style={[styles.key, { backgroundColor: color }]} />
      <Text variant="bodySmall" color="muted" style={layout.fill}>
        {label}
      </Text>
      <Text variant="bodySmall" maxFontSizeMultiplier={1.4} style={layout.digits}>
        {formatYen(yen)}
      </Text>
    </View>
  );
}

const heightOf = (yen: number, top: number) => FLOOR - (yen / top) * HEIGHT;
const fillsOf = ({ muted, money }: Palette) => ({
  paidFill: `${muted}59`,
  growthFill: `${money}73`,
});

/** Apart from the pointer, so that a drag does not redraw it. */
const Areas = memo(function Areas({
  curve,
  top,
  width,
}: {
  curve: YearPoint[];
  top: number;
  width: number;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { money, line } = palette;
  const { paidFill, growthFill } = fillsOf(palette);
  const years = curve.length - 1;
  const x = (year: number) => (year / years) * width;
  const trace = (points: YearPoint[], field: 'paidYen' | 'totalYen') =>
    points.map((each) => `${x(each.year)} ${heightOf(each[field], top)}`).join('L');
  const tickEvery = [1, 2, 5, 10].find((step) => years / step <= 5) ?? 10;
  return (
    <>
      <Svg width={width} height={FLOOR + 1}>
        <Path d={gridPath(width, HEIGHT)} stroke={line} />
        <Path d={`M0 ${FLOOR}L${trace(curve, 'paidYen')}V${FLOOR}z`} fill={paidFill} />
        <Path
          d={`M${trace(curve, 'totalYen')}L${trace([...curve].reverse(), 'paidYen')}z`}
          fill={growthFill}
        />
        <Path d={`M${trace(curve, 'totalYen')}`} stroke={money} strokeWidth={2} fill="none" />
      </Svg>
      {curve
        .filter(({ year }) => year % tickEvery === 0)
        .map(({ year }) => (
          <TimeLabel key={year} x={x(year)} plotWidth={width}>
            {year ? t('calculator.yearTick', { year }) : t('calculator.now')}
          </TimeLabel>
        ))}
    </>
  );
});

/** What was put in, with the growth stacked on it. Touch or drag to read a year. */
export function GrowthChart({ curve }: { curve: YearPoint[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { money, muted, card } = palette;
  const { paidFill, growthFill } = fillsOf(palette);
  const width = useCardWidth() - SCALE_WIDTH;
  const years = curve.length - 1;
  const [pointed, setPointed] = useState<{ year: number; of: number } | null>(null);
  // On Android, locationX follows whichever view is under the finger, so it is read only at the start.
  const plotLeft = useRef(0);
  const end = curve[years];
  const point = (pointed?.of === years && curve[pointed.year]) || end;
  if (!point || !end) return null;

  const top = scaleTop(end.totalYen);
  const left = (point.year / years) * width;

  function follow({ nativeEvent }: GestureResponderEvent) {
    setPointed({
      year: Math.round(
        Math.min(Math.max((nativeEvent.pageX - plotLeft.current) / width, 0), 1) * years,
      ),
      of: years,
    });
  }

  return (
    <View style={styles.card}>
      <View accessible style={layout.ends}>
        <Text testID="curve-year" variant="labelLarge">
          {point.year ? t('calculator.afterYears', { count: point.year }) : t('calculator.now')}
        </Text>
        <Text
          testID="curve-total"
          variant="titleSmall"
          color="money"
          maxFontSizeMultiplier={1.4}
          style={layout.digits}
        >
          {formatYen(point.totalYen)}
        </Text>
      </View>
      <View style={styles.chart}>
        <ValueScale top={top} height={HEIGHT} />
        <View
          accessible
          role="img"
          testID="calc-curve"
          aria-label={t('calculator.curveSummary', {
            count: years,
            total: formatYen(end.totalYen),
            paid: formatYen(end.paidYen),
          })}
          onStartShouldSetResponder={() => true}
          onResponderGrant={(event) => {
            plotLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
            follow(event);
          }}
          onResponderMove={follow}
          style={layout.dragsSideways}
        >
          <View style={[styles.plot, { width }]}>
            <Areas curve={curve} top={top} width={width} />
            <View style={[styles.rule, { left, backgroundColor: muted }]} />
            <View
              style={[
                styles.dot,
                {
                  left: left - DOT / 2,
                  top: heightOf(point.totalYen, top) - DOT / 2,
                  backgroundColor: money,
                  borderColor: card,
                },
              ]}
            />
          </View>
        </View>
      </View>
      <Key color={growthFill} label={t('calculator.growth')} yen={point.totalYen - point.paidYen} />
      <Key color={paidFill} label={t('calculator.putIn')} yen={point.paidYen} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, gap: 6 },
  chart: { flexDirection: 'row' },
  plot: { height: FLOOR + PLOT_MARGIN.bottom, pointerEvents: 'none' },
  rule: { position: 'absolute', top: PLOT_MARGIN.top, height: HEIGHT, width: 1 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  key: { width: 10, height: 10, borderRadius: 5 },
});

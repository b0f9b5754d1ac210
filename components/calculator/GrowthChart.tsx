import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { PLOT_MARGIN, SCALE_WIDTH, ValueScale } from '@/components/ui/ValueScale';
import { useCardWidth } from '@/hooks/useColumnWidth';
import { scaleTop } from '@/lib/domain/bars';
import type { YearPoint } from '@/lib/domain/growth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { usePalette } from '@/lib/theme/usePalette';

import { areaFills, GrowthAreas, PLOT_HEIGHT, plotY } from './GrowthAreas';

const DOT = 12;

function Legend({ color, label, yen }: { color: string; label: string; yen?: number }) {
  return (
    <View style={layout.tightRow}>
      <View style={[styles.key, { backgroundColor: color }]} />
      <Text variant="bodySmall" color="muted" style={layout.fill}>
        {label}
      </Text>
      {yen !== undefined && (
        <Text variant="bodySmall" maxFontSizeMultiplier={1.4} style={layout.digits}>
          {formatYen(yen)}
        </Text>
      )}
    </View>
  );
}

/** What was paid in, with the growth stacked on it. It gives figures only for a year that is touched. */
export function GrowthChart({ curve }: { curve: YearPoint[] }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { paidFill, growthFill } = areaFills(palette);
  const width = useCardWidth() - SCALE_WIDTH;
  const years = curve.length - 1;
  const [pointed, setPointed] = useState<{ year: number; of: number } | null>(null);
  // On Android, locationX follows whichever view is under the finger, so it is read only at the start.
  const plotLeft = useRef(0);
  const end = curve[years];
  if (!end) return null;

  const point = pointed?.of === years ? curve[pointed.year] : undefined;
  const top = scaleTop(end.totalYen);
  const left = ((point?.year ?? 0) / years) * width;

  function follow({ nativeEvent }: GestureResponderEvent) {
    const fraction = Math.min(Math.max((nativeEvent.pageX - plotLeft.current) / width, 0), 1);
    setPointed({ year: Math.round(fraction * years), of: years });
  }

  return (
    <Card padded style={styles.card}>
      <View accessible style={[layout.ends, styles.heading]}>
        <Text testID="curve-year" variant="labelLarge">
          {!point
            ? t('calculator.touchCurve')
            : point.year
              ? t('calculator.afterYears', { count: point.year })
              : t('calculator.now')}
        </Text>
        {point && (
          <Text
            testID="curve-total"
            variant="titleSmall"
            color="money"
            maxFontSizeMultiplier={1.4}
            style={layout.digits}
          >
            {formatYen(point.totalYen)}
          </Text>
        )}
      </View>
      <View style={styles.chart}>
        <ValueScale top={top} height={PLOT_HEIGHT} />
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
            <GrowthAreas curve={curve} top={top} width={width} />
            {point && (
              <>
                <View style={[styles.rule, { left, backgroundColor: palette.muted }]} />
                <View
                  style={[
                    styles.dot,
                    {
                      left: left - DOT / 2,
                      top: plotY(point.totalYen, top) - DOT / 2,
                      backgroundColor: palette.money,
                      borderColor: palette.card,
                    },
                  ]}
                />
              </>
            )}
          </View>
        </View>
      </View>
      <Legend
        color={growthFill}
        label={t('calculator.growth')}
        yen={point && point.totalYen - point.paidYen}
      />
      <Legend color={paidFill} label={t('calculator.withoutGrowth')} yen={point?.paidYen} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { minHeight: 24 },
  chart: { flexDirection: 'row' },
  plot: { height: PLOT_MARGIN.top + PLOT_HEIGHT + PLOT_MARGIN.bottom, pointerEvents: 'none' },
  rule: { position: 'absolute', top: PLOT_MARGIN.top, height: PLOT_HEIGHT, width: 1 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  key: { width: 10, height: 10, borderRadius: 5 },
});

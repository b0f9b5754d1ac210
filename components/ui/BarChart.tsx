import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useCardWidth } from '@/hooks/useColumnWidth';
import { scaleTop, type Bar } from '@/lib/domain/bars';
import { isMonth, monthOfYear, yearOf, type Period } from '@/lib/domain/days';
import { formatYen } from '@/lib/domain/money';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { usePalette } from '@/lib/theme/usePalette';

import { AnimatedPath } from './AnimatedPath';
import { Touchable } from './Touchable';
import { gridPath, PLOT_MARGIN, SCALE_WIDTH, TimeLabel, ValueScale } from './ValueScale';

type Props = {
  bars: Bar[];
  color: string;
  testID: string;
  selectedKey?: Period;
  nameOf: (key: Period) => string;
  onSelect: (key: Period) => void;
};

const HEIGHT = 112;
const FLOOR = PLOT_MARGIN.top + HEIGHT;
const MOST_BARS_IN_VIEW = 31;
const SCROLLING_SLOT = 14;
const LABEL_ROOM = 34;
// Android draws an SVG into one bitmap, which has a largest size.
const WIDEST_PLOT = 2000;

/** The date pattern to label a bar with, or null to leave it bare. */
function tickPattern(bars: Bar[], index: number, slot: number) {
  const count = bars.length;
  const [key, next, previous] = [index, index + 1, index - 1].map((at) => bars[at]?.key);
  if (!key) return null;
  if (!isMonth(key)) {
    if (count <= 7) return 'weekday';
    return index === 0 || ((index + 1) % 5 === 0 && index < 29) || !next ? 'dayNumber' : null;
  }

  // A record dated far ahead stands alone at the end, under its year.
  const isApart = (before?: Period, after?: Period) =>
    before && after && yearOf(after) - yearOf(before) > 1;
  if (isApart(previous, key)) return next ? null : 'year';
  if (isApart(key, next) && slot < LABEL_ROOM) return null;
  if (count <= 12) return slot >= LABEL_ROOM || (count - index) % 2 === 1 ? 'monthShort' : null;
  const everyYears = Math.ceil(LABEL_ROOM / (12 * slot));
  if (monthOfYear(key) === 1) return yearOf(key) % everyYears === 0 ? 'year' : null;
  return monthOfYear(key) === 7 && 6 * slot >= 2 * LABEL_ROOM ? 'monthShort' : null;
}

function barsPath(heights: number[], slot: number): string {
  'worklet';
  const width = Math.min(slot * 0.66, 28);
  const shapes = heights.map((height, index) => {
    if (height <= 0) return '';
    const r = Math.min(width / 2, height, 5);
    return `M${(index + 0.5) * slot - width / 2} ${FLOOR}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}V${FLOOR}z`;
  });
  return `M0 0${shapes.join('')}`;
}

/** One target for the whole plot: bars are too thin to press singly, so the nearest one answers. */
export function BarChart({ bars, color, testID, selectedKey, nameOf, onSelect }: Props) {
  const { t } = useTranslation();
  const { line, subtle } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const [pointed, setPointed] = useState<number | null>(null);
  const touched = useRef<number | null>(null);

  const inView = useCardWidth() - SCALE_WIDTH;
  const scrolls = bars.length > MOST_BARS_IN_VIEW;
  const width = scrolls ? Math.min(bars.length * SCROLLING_SLOT, WIDEST_PLOT) : inView;
  const slot = width / bars.length;
  const peak = bars.reduce((most, bar) => (bar.yen > most.yen ? bar : most));
  const top = scaleTop(peak.yen);

  const total = bars.reduce((sum, bar) => sum + bar.yen, 0);
  const summary = total
    ? t('chart.summary', {
        total: formatYen(total),
        peak: formatYen(peak.yen),
        when: nameOf(peak.key),
      })
    : t('chart.empty');
  const heights = bars.map(({ yen }) => yen && Math.max((yen / top) * HEIGHT, 2));
  const toPath = (values: number[]) => {
    'worklet';
    return barsPath(values, slot);
  };

  const clamp = (index: number) => Math.min(Math.max(index, 0), bars.length - 1);
  const current = clamp(
    pointed ?? bars.findLastIndex(({ key, yen }) => (selectedKey ? key === selectedKey : yen > 0)),
  );
  const barAt = (index: number) => bars[index] ?? peak;
  const open = (index: number) => onSelect(barAt(index).key);
  const step = (by: number) => setPointed(clamp(current + by));

  // Screen readers and keyboards step from bar to bar instead of aiming.
  const stepping =
    Platform.OS === 'web'
      ? {
          role: 'button' as const,
          onKeyDown: ({ key }: { key: string }) =>
            key.startsWith('Arrow') && step(key === 'ArrowLeft' ? -1 : 1),
        }
      : {
          // Only this older spelling gives VoiceOver its up and down swipes.
          accessibilityRole: 'adjustable' as const,
          accessibilityActions: [
            { name: 'increment' },
            { name: 'decrement' },
            { name: 'activate' },
          ],
        };

  return (
    <View style={styles.chart}>
      <ValueScale top={top} height={HEIGHT} />
      <ScrollView
        ref={scroller}
        horizontal
        scrollEnabled={scrolls}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      >
        <Touchable
          {...stepping}
          testID={testID}
          tapMode={selectedKey ? 'toggle' : 'once'}
          aria-label={`${summary} ${nameOf(barAt(current).key)}: ${formatYen(barAt(current).yen)}`}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            actionName === 'activate' ? open(current) : step(actionName === 'increment' ? 1 : -1)
          }
          onPressIn={({ nativeEvent: { locationX } }) => {
            touched.current = Number.isFinite(locationX)
              ? clamp(Math.floor(locationX / slot))
              : null;
            if (touched.current !== null) setPointed(touched.current);
          }}
          onPressOut={() => touched.current !== null && setPointed(null)}
          onPress={() => open(touched.current ?? current)}
        >
          <View style={[styles.plot, { width }]}>
            <Svg width={width} height={FLOOR + 1}>
              {(pointed !== null || selectedKey) && (
                <Rect x={current * slot} width={slot} height={FLOOR} fill={subtle} />
              )}
              <Path d={gridPath(width, HEIGHT)} stroke={line} />
              <AnimatedPath key={bars.length} values={heights} toPath={toPath} fill={color} />
            </Svg>
            {bars.map((bar, index) => {
              const pattern = tickPattern(bars, index, slot);
              return (
                pattern && (
                  <TimeLabel key={bar.key} x={(index + 0.5) * slot} plotWidth={width}>
                    {formatDate(t, bar.key, pattern)}
                  </TimeLabel>
                )
              );
            })}
          </View>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  plot: { height: FLOOR + PLOT_MARGIN.bottom, pointerEvents: 'none', overflow: 'hidden' },
});

import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { compactYen } from '@/lib/i18n/yenText';

import { Text } from './Text';

export const SCALE_WIDTH = 54;
/** Room above a plot for the top label, and below it for the time labels. */
export const PLOT_MARGIN = { top: 8, bottom: 20 };

const LEVELS = [1, 0.5, 0];

/** The gridlines that the scale's labels stand beside, as an SVG path. */
export const gridPath = (width: number, height: number): string =>
  LEVELS.map((level) => `M0 ${PLOT_MARGIN.top + height * (1 - level)}h${width}`).join('');

export function ValueScale({ top, height }: { top: number; height: number }) {
  const { language } = useTranslation();
  return (
    <View aria-hidden style={[styles.scale, { height: height + 2 * PLOT_MARGIN.top }]}>
      {LEVELS.map((level) => (
        <Text
          key={level}
          variant="labelSmall"
          color="muted"
          allowFontScaling={false}
          style={styles.level}
        >
          {compactYen(top * level, language)}
        </Text>
      ))}
    </View>
  );
}

const LABEL_WIDTH = 56;

/** A label under a plot, centred on `x` unless that would push it past an end. */
export function TimeLabel({
  x,
  plotWidth,
  children,
}: {
  x: number;
  plotWidth: number;
  children: string;
}) {
  const half = children.length * 3.5;
  const left = Math.min(Math.max(x, half), plotWidth - half) - LABEL_WIDTH / 2;
  return (
    <Text
      aria-hidden
      variant="labelSmall"
      color="muted"
      centered
      allowFontScaling={false}
      style={[styles.time, { left }]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  scale: { width: SCALE_WIDTH, justifyContent: 'space-between' },
  level: { lineHeight: 2 * PLOT_MARGIN.top },
  time: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});

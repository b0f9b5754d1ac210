import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AmountText } from './AmountText';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Slice = { key: string; value: number; color: string };

type Props = {
  slices: Slice[];
  selectedKey?: string;
  /** Null for a tap in the hole, or on the selected slice. */
  onSelect: (key: string | null) => void;
  caption: string;
  figure: string;
  summary: string;
};

const SIZE = 208;
const THICKNESS = 34;
const HOLE = SIZE - 2 * THICKNESS;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - THICKNESS) / 2,
  strokeWidth: THICKNESS,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
const SLICE_GAP = 2;

const totalOf = (slices: Slice[]) => slices.reduce((sum, { value }) => sum + value, 0);

function sliceAt(slices: Slice[], x: number, y: number): Slice | undefined {
  const [dx, dy] = [x - SIZE / 2, y - SIZE / 2];
  if (Math.hypot(dx, dy) < HOLE / 2 - 8) return undefined;
  const turn = (Math.atan2(dx, -dy) / (2 * Math.PI) + 1) % 1;
  return slices.find((_, index) => totalOf(slices.slice(0, index + 1)) > turn * totalOf(slices));
}

/** Touching a slice names it. Without touch, the rows under the chart give the same figures. */
export function Donut({ slices, selectedKey, onSelect, caption, figure, summary }: Props) {
  const touched = useRef<string | null>(null);
  const perValue = CIRCUMFERENCE / totalOf(slices);
  const gap = slices.length > 1 ? SLICE_GAP : 0;

  return (
    <Touchable
      role="img"
      testID="donut"
      tabIndex={-1}
      aria-label={summary}
      onPressIn={({ nativeEvent }) =>
        (touched.current =
          sliceAt(slices, nativeEvent.locationX, nativeEvent.locationY)?.key ?? null)
      }
      onPress={() => onSelect(touched.current === selectedKey ? null : touched.current)}
      style={styles.donut}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ key, value, color }, index) => (
            <Circle
              key={key}
              {...RING}
              stroke={color}
              strokeOpacity={selectedKey === undefined || key === selectedKey ? 1 : 0.25}
              strokeDasharray={[Math.max(value * perValue - gap, 0.5), CIRCUMFERENCE]}
              strokeDashoffset={-totalOf(slices.slice(0, index)) * perValue}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.hole}>
        <Text
          testID="donut-caption"
          variant="bodySmall"
          color="muted"
          centered
          maxFontSizeMultiplier={1.2}
        >
          {caption}
        </Text>
        <AmountText testID="insight-total" size={22} width={HOLE - 12} color="text">
          {figure}
        </AmountText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  donut: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center' },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }], pointerEvents: 'none' },
  hole: { width: HOLE - 16, alignItems: 'center', pointerEvents: 'none' },
});

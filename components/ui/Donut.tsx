import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AmountText } from './AmountText';
import { Text } from './Text';

type Props = {
  slices: { key: string; value: number; color: string }[];
  caption: string;
  figure: string;
  summary: string;
};

const SIZE = 200;
const THICKNESS = 34;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - THICKNESS) / 2,
  strokeWidth: THICKNESS,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
// Keeps neighbours of one colour apart.
const SLICE_GAP = 2;

export function Donut({ slices, caption, figure, summary }: Props) {
  const lengthOf = (part: Props['slices']) => part.reduce((sum, { value }) => sum + value, 0);
  const perValue = CIRCUMFERENCE / lengthOf(slices);
  const gap = slices.length > 1 ? SLICE_GAP : 0;
  return (
    <View accessible role="img" aria-label={summary} style={styles.donut}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ key, value, color }, index) => (
            <Circle
              key={key}
              {...RING}
              stroke={color}
              strokeDasharray={[Math.max(value * perValue - gap, 0.5), CIRCUMFERENCE]}
              strokeDashoffset={-lengthOf(slices.slice(0, index)) * perValue}
            />
          ))}
        </Svg>
      </View>
      <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
      <AmountText testID="insight-total" size={22} width={SIZE - 2 * THICKNESS - 12} color="text">
        {figure}
      </AmountText>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});

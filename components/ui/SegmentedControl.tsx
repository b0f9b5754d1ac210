import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { layout } from './layout';

type Props<Option> = {
  name: string;
  label: string;
  options: readonly Option[];
  selected: Option | undefined;
  labelOf: (option: Option) => string;
  onSelect: (option: Option) => void;
};

/** One choice out of a few. Each pill's test id is `<name>-<option>`. */
export function SegmentedControl<Option extends string | number>({
  name,
  label,
  options,
  selected,
  labelOf,
  onSelect,
}: Props<Option>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          snug
          testID={`${name}-${option}`}
          label={labelOf(option)}
          selected={option === selected}
          onPress={() => onSelect(option)}
          style={styles.pill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1 } });

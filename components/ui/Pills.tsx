import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';
import { layout } from './layout';

type Props<Option> = {
  name: string;
  label: string;
  options: readonly Option[];
  chosen: Option | undefined;
  labelOf: (option: Option) => string;
  onChoose: (option: Option) => void;
};

/** One choice out of a few. Each pill's test id is `<name>-<option>`. */
export function Pills<Option extends string | number>({
  name,
  label,
  options,
  chosen,
  labelOf,
  onChoose,
}: Props<Option>) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          snug
          testID={`${name}-${option}`}
          label={labelOf(option)}
          chosen={option === chosen}
          onPress={() => onChoose(option)}
          style={styles.pill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1 } });

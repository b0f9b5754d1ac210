import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, GUTTER } from '@/lib/theme/tokens';

import { ActionButton } from './ActionButton';

type Props = { label: string; testID: string; onPress: () => void };

export function FloatingButton(props: Props) {
  return <ActionButton {...props} icon="plus" style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    minHeight: 56,
    borderRadius: 28,
    paddingLeft: 16,
  },
});

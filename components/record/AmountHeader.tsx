import { Pressable, StyleSheet, View } from 'react-native';

import { Figure } from '@/components/ui/Figure';
import { IconTap } from '@/components/ui/IconTap';
import { goBack } from '@/hooks/navigation';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatYen } from '@/lib/domain/money';
import { useWords } from '@/lib/i18n/useWords';
import { TOUCH } from '@/lib/theme/tokens';

export function AmountHeader({ yen, onPress }: { yen: number; onPress: () => void }) {
  const { t } = useWords();
  const width = useColumnWidth() - 2 * TOUCH;
  return (
    <View style={styles.header}>
      <IconTap testID="record-close" icon="close" label={t('common.close')} onPress={goBack} />
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.amount}>
        <Figure
          testID="record-amount"
          aria-live="polite"
          size={40}
          width={width}
          ink={yen ? 'money' : 'muted'}
        >
          {formatYen(yen)}
        </Figure>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8, paddingRight: TOUCH },
  amount: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { goBack } from '@/hooks/navigation';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

export function AmountHeader({ yen, onPress }: { yen: number; onPress: () => void }) {
  const { t } = useTranslation();
  const width = useColumnWidth() - 2 * MIN_TOUCH_SIZE;
  return (
    <View style={styles.header}>
      <IconButton testID="record-close" icon="close" label={t('common.close')} onPress={goBack} />
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={styles.amount}
      >
        <AmountText
          testID="record-amount"
          aria-live="polite"
          size={40}
          width={width}
          color={yen ? 'money' : 'muted'}
        >
          {formatYen(yen)}
        </AmountText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -8,
    paddingRight: MIN_TOUCH_SIZE,
  },
  amount: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});

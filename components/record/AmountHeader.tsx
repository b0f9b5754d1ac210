import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '@/components/ui/AmountText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { goBack } from '@/hooks/navigation';
import { useColumnWidth } from '@/hooks/useColumnWidth';
import { formatYen, isAmount } from '@/lib/domain/money';
import { padSumText, padTotal, type PadEntry } from '@/lib/domain/pad';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useAnnouncement } from '@/lib/platform/screenReader';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  title?: string;
  entry: PadEntry;
  pin?: { isOn: boolean; onToggle: () => void };
  onPress: () => void;
};

export function AmountHeader({ title, entry, pin, onPress }: Props) {
  const { t } = useTranslation();
  const { control, onControl, muted } = usePalette();
  const width = useColumnWidth() - 2 * MIN_TOUCH_SIZE;
  const yen = padTotal(entry);
  const amount = `${yen < 0 ? '−' : ''}${formatYen(Math.abs(yen))}`;
  const sum = padSumText(entry);
  const [initial] = useState(entry);
  useAnnouncement(entry !== initial && (sum ? `${sum} = ${amount}` : amount));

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
        {title && (
          <Text role="heading" variant="labelLarge" centered maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        )}
        {(sum !== '' || !title) && (
          <Text
            testID={sum ? 'record-sum' : undefined}
            variant="bodySmall"
            color={sum ? 'text' : 'muted'}
            style={styles.caption}
            centered
            maxFontSizeMultiplier={1.2}
          >
            {sum || t('record.prompt')}
          </Text>
        )}
        <AmountText
          testID="record-amount"
          aria-live="polite"
          size={36}
          width={width}
          color={isAmount(yen) ? 'money' : 'muted'}
        >
          {amount}
        </AmountText>
      </Touchable>
      {pin ? (
        <IconButton
          testID="record-pin"
          role="checkbox"
          aria-checked={pin.isOn}
          icon={pin.isOn ? 'pin' : 'pin-outline'}
          color={pin.isOn ? onControl : muted}
          containerColor={pin.isOn ? control : undefined}
          label={t('record.pin')}
          onPress={pin.onToggle}
        />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8, paddingTop: 4 },
  amount: { flex: 1, alignItems: 'center' },
  caption: { minHeight: 19 },
  spacer: { width: MIN_TOUCH_SIZE },
});

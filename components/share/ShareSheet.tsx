import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { SwitchItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useSubmit } from '@/hooks/useSubmit';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { shareCard } from '@/lib/store/thunks/share';
import { RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { ShareCard } from './ShareCard';
import { useCardText, type ShareParams } from './useCardText';

export function ShareSheet({ params }: { params: ShareParams }) {
  const { t } = useTranslation();
  const words = useCardText(params);
  const card = useRef<View>(null);
  const { busy, message, submit } = useSubmit();
  const [hidesAmounts, setHidesAmounts] = useState(false);
  const [hidesTotal, setHidesTotal] = useState(false);
  if (!words) return <NotFoundScreen />;

  return (
    <BottomSheet label={t('share.title')} onClose={goBack}>
      <HardwareKeys onEscape={goBack} />
      <View style={styles.header}>
        <IconButton testID="share-close" icon="close" label={t('common.close')} onPress={goBack} />
        <Text role="heading" variant="titleMedium" centered style={layout.fill}>
          {t('share.title')}
        </Text>
      </View>
      <ScrollView style={styles.scroller}>
        {/* Rounded here and not on the card, so that the picture has no see-through corners. */}
        <View style={styles.frame}>
          <ShareCard ref={card} words={words} hidesAmounts={hidesAmounts} hidesTotal={hidesTotal} />
        </View>
        <SwitchItem
          testID="share-hide-amounts"
          title={t('share.hideAmounts')}
          value={hidesAmounts}
          onValueChange={setHidesAmounts}
        />
        <SwitchItem
          testID="share-hide-total"
          title={t('share.hideTotal')}
          value={hidesTotal}
          onValueChange={setHidesTotal}
        />
      </ScrollView>
      <View style={layout.stack}>
        <HelperText centered testID="share-error">
          {message}
        </HelperText>
        <Button
          testID="share-send"
          icon="share-variant"
          label={t('common.share')}
          loading={busy}
          onPress={() => card.current && submit(shareCard(card.current))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -8,
    paddingRight: MIN_TOUCH_SIZE,
  },
  scroller: { flexGrow: 0, flexShrink: 1 },
  frame: { borderRadius: RADIUS, overflow: 'hidden' },
});

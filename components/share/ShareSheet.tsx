import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { SwitchItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { deviceFiles } from '@/lib/platform/files/deviceFiles';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { RADIUS, MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { ShareCard } from './ShareCard';
import { useCardText, type ShareParams } from './useCardText';

const PICTURE_PIXELS = 1080;

export function ShareSheet({ params }: { params: ShareParams }) {
  const { t } = useTranslation();
  const card = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');
  const [hidesAmounts, setHidesAmounts] = useState(false);
  const [hidesTotal, setHidesTotal] = useState(false);
  const text = useCardText(params, hidesAmounts);
  if (!text) return <NotFoundScreen />;

  async function share() {
    if (!card.current) return;
    setStatus('sharing');
    setStatus(
      await deviceFiles.sharePicture('savings-card.png', card.current, PICTURE_PIXELS).then(
        () => 'idle' as const,
        () => 'failed' as const,
      ),
    );
  }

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
          <ShareCard ref={card} text={text} hidesTotal={hidesTotal} />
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
          {status === 'failed' && t('error.shareFailed')}
        </HelperText>
        <Button
          testID="share-send"
          icon="share-variant"
          label={t('common.share')}
          loading={status === 'sharing'}
          onPress={share}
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
  frame: { alignSelf: 'center', borderRadius: RADIUS, overflow: 'hidden' },
});

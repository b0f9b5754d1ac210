import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { MissingScreen } from '@/components/shell/MissingScreen';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconTap } from '@/components/ui/IconTap';
import { layout } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Remark } from '@/components/ui/Remark';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { goBack } from '@/hooks/navigation';
import { useSubmit } from '@/hooks/useSubmit';
import { useWords } from '@/lib/i18n/useWords';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { shareCard } from '@/lib/store/thunks/share';
import { RADIUS, TOUCH } from '@/lib/theme/tokens';

import { ShareCard } from './ShareCard';
import { useCardWords, type ShareParams } from './useCardWords';

export function ShareSheet({ params }: { params: ShareParams }) {
  const { t } = useWords();
  const words = useCardWords(params);
  const card = useRef<View>(null);
  const { busy, message, submit } = useSubmit();
  const [hidesAmounts, setHidesAmounts] = useState(false);
  const [hidesTotal, setHidesTotal] = useState(false);
  if (!words) return <MissingScreen />;

  return (
    <Sheet label={t('share.title')} onClose={goBack}>
      <HardwareKeys onEscape={goBack} />
      <View style={styles.header}>
        <IconTap testID="share-close" icon="close" label={t('common.close')} onPress={goBack} />
        <Txt role="heading" kind="heading" centred style={layout.fill}>
          {t('share.title')}
        </Txt>
      </View>
      <ScrollView style={styles.scroller}>
        {/* Rounded here and not on the card, so that the picture has no see-through corners. */}
        <View style={styles.frame}>
          <ShareCard ref={card} words={words} hidesAmounts={hidesAmounts} hidesTotal={hidesTotal} />
        </View>
        <SwitchRow
          testID="share-hide-amounts"
          title={t('share.hideAmounts')}
          on={hidesAmounts}
          onChange={setHidesAmounts}
        />
        <SwitchRow
          testID="share-hide-total"
          title={t('share.hideTotal')}
          on={hidesTotal}
          onChange={setHidesTotal}
        />
      </ScrollView>
      <View style={layout.stack}>
        <Remark centred testID="share-error">
          {message}
        </Remark>
        <ActionButton
          testID="share-send"
          icon="share-variant"
          label={t('common.share')}
          busy={busy}
          onPress={() => card.current && submit(shareCard(card.current))}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8, paddingRight: TOUCH },
  scroller: { flexGrow: 0, flexShrink: 1 },
  frame: { borderRadius: RADIUS, overflow: 'hidden' },
});

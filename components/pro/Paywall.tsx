import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { HelperText } from '@/components/ui/HelperText';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { usePaywall } from '@/hooks/usePaywall';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectIsPro } from '@/lib/store/selectors';
import type { IconName } from '@/lib/theme/iconSet';

import { ColorSamples, IconSamples } from './ProPreview';

function Benefit({ icon, text, children }: { icon: IconName; text: string; children?: ReactNode }) {
  return (
    <View accessible style={[layout.inset, layout.row]}>
      <IconAvatar name={icon} />
      <View style={[layout.fill, layout.stack]}>
        <Text>{text}</Text>
        {children}
      </View>
    </View>
  );
}

export function Paywall() {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const isPending = useAppSelector((state) => state.session.isPurchasePending);
  const { kind, product, running, failure, notice, run } = usePaywall();
  // An owner needs no price, so failing to get one is nothing to report.
  const shownFailure = isPro && failure?.step === 'price' ? null : failure;

  return (
    <Page title={t('pro.title')} onBack={goBack}>
      <Text
        testID={isPro ? 'paywall-active' : undefined}
        variant="titleMedium"
        color={isPro ? 'money' : 'text'}
        centered
        aria-live="polite"
      >
        {t(isPro ? 'pro.thanks' : 'pro.pitch')}
      </Text>
      <ListCard>
        <Benefit icon="history" text={t('pro.history')} />
        <Benefit icon="palette-outline" text={t('pro.themes')}>
          <ColorSamples />
        </Benefit>
        <Benefit icon="shape-outline" text={t('pro.icons')}>
          <IconSamples />
        </Benefit>
        {product?.familyShareable && (
          <Benefit icon="account-group-outline" text={t('pro.family')} />
        )}
      </ListCard>
      {kind ? (
        <View style={layout.stack}>
          <HelperText centered type="info" testID="paywall-notice">
            {notice ? t(`pro.${notice}`) : isPending && !isPro && t('pro.pending')}
          </HelperText>
          {shownFailure && (
            <>
              <HelperText centered testID="paywall-error">
                {t(`pro.failures.${shownFailure.reason}`)}
              </HelperText>
              <Button
                testID="paywall-retry"
                mode="outlined"
                label={t('common.retry')}
                onPress={() => run(shownFailure.step)}
              />
            </>
          )}
          {!isPro && (
            <Button
              testID="paywall-buy"
              label={product ? t('pro.buyFor', { price: product.price }) : t('pro.buy')}
              loading={running === 'buy' || running === 'price'}
              disabled={!product || running === 'restore'}
              onPress={() => run('buy')}
            />
          )}
          <Button
            testID="paywall-restore"
            mode="text"
            label={t('pro.restore')}
            loading={running === 'restore'}
            disabled={running === 'buy'}
            onPress={() => run('restore')}
          />
          {kind === 'test' && (
            <Text variant="labelLarge" color="muted" centered>
              {t('pro.test')}
            </Text>
          )}
        </View>
      ) : (
        <Text testID="paywall-no-store" variant="titleSmall" centered>
          {t('pro.noStore')}
        </Text>
      )}
      <Text variant="bodySmall" color="muted" centered>
        {t('pro.staysFree')}
      </Text>
    </Page>
  );
}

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

const BENEFITS = [
  { id: 'history', icon: 'history' },
  { id: 'themes', icon: 'palette-outline' },
  { id: 'icons', icon: 'shape-outline' },
  { id: 'family', icon: 'account-group-outline' },
] as const;

export function Paywall() {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const {
    kind,
    product,
    status: { step, result },
    run,
  } = usePaywall();
  const running = result === 'running';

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
        {BENEFITS.filter(({ id }) => id !== 'family' || product?.familyShareable).map(
          ({ id, icon }) => (
            <View key={id} accessible style={[layout.inset, layout.row]}>
              <IconAvatar name={icon} />
              <Text style={layout.fill}>{t(`pro.${id}`)}</Text>
            </View>
          ),
        )}
      </ListCard>
      {kind ? (
        <View style={layout.stack}>
          <HelperText centered type="info" testID="paywall-notice">
            {(result === 'nothing' || (result === 'pending' && !isPro)) && t(`pro.${result}`)}
          </HelperText>
          {result === 'error' && (
            <>
              <HelperText centered testID="paywall-error">
                {t('pro.error')}
              </HelperText>
              <Button
                testID="paywall-retry"
                mode="outlined"
                label={t('common.retry')}
                onPress={() => run(step)}
              />
            </>
          )}
          {!isPro && (
            <Button
              testID="paywall-buy"
              label={product ? t('pro.buyFor', { price: product.price }) : t('pro.buy')}
              loading={running && step !== 'restore'}
              disabled={!product}
              onPress={() => run('buy')}
            />
          )}
          <Button
            testID="paywall-restore"
            mode="text"
            label={t('pro.restore')}
            loading={running && step === 'restore'}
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

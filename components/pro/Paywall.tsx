import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { RowsCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Remark } from '@/components/ui/Remark';
import { Txt } from '@/components/ui/Txt';
import { goBack } from '@/hooks/navigation';
import { usePaywall } from '@/hooks/usePaywall';
import { useSelect } from '@/hooks/useStore';
import { useWords } from '@/lib/i18n/useWords';
import { selectIsPro } from '@/lib/store/selectors';

const BENEFITS = [
  { id: 'history', icon: 'history' },
  { id: 'themes', icon: 'palette-outline' },
  { id: 'icons', icon: 'shape-outline' },
  { id: 'family', icon: 'account-group-outline' },
] as const;

export function Paywall() {
  const { t } = useWords();
  const isPro = useSelect(selectIsPro);
  const {
    kind,
    product,
    status: { step, result },
    run,
  } = usePaywall();
  const running = result === 'running';

  return (
    <Page title={t('pro.title')} onBack={goBack}>
      <Txt
        testID={isPro ? 'paywall-active' : undefined}
        kind="heading"
        ink={isPro ? 'money' : 'text'}
        centred
        aria-live="polite"
      >
        {t(isPro ? 'pro.thanks' : 'pro.pitch')}
      </Txt>
      <RowsCard>
        {BENEFITS.filter(({ id }) => id !== 'family' || product?.familyShareable).map(
          ({ id, icon }) => (
            <View key={id} accessible style={[layout.inset, layout.row]}>
              <IconDisc name={icon} />
              <Txt style={layout.fill}>{t(`pro.${id}`)}</Txt>
            </View>
          ),
        )}
      </RowsCard>
      {kind ? (
        <View style={layout.stack}>
          <Remark centred calm testID="paywall-notice">
            {(result === 'nothing' || (result === 'pending' && !isPro)) && t(`pro.${result}`)}
          </Remark>
          {result === 'error' && (
            <>
              <Remark centred testID="paywall-error">
                {t('pro.error')}
              </Remark>
              <ActionButton
                testID="paywall-retry"
                look="outlined"
                label={t('common.retry')}
                onPress={() => run(step)}
              />
            </>
          )}
          {!isPro && (
            <ActionButton
              testID="paywall-buy"
              label={product ? t('pro.buyFor', { price: product.price }) : t('pro.buy')}
              busy={running && step !== 'restore'}
              disabled={!product}
              onPress={() => run('buy')}
            />
          )}
          <ActionButton
            testID="paywall-restore"
            look="plain"
            label={t('pro.restore')}
            busy={running && step === 'restore'}
            onPress={() => run('restore')}
          />
          {kind === 'test' && (
            <Txt kind="label" ink="muted" centred>
              {t('pro.test')}
            </Txt>
          )}
        </View>
      ) : (
        <Txt testID="paywall-no-store" kind="strong" centred>
          {t('pro.noStore')}
        </Txt>
      )}
      <Txt kind="detail" ink="muted" centred>
        {t('pro.staysFree')}
      </Txt>
    </Page>
  );
}

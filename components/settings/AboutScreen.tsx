import Constants from 'expo-constants';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Txt } from '@/components/ui/Txt';
import { goBack } from '@/hooks/navigation';
import { useWords } from '@/lib/i18n/useWords';

export function AboutScreen() {
  const { t } = useWords();
  return (
    <Page title={t('settings.about')} onBack={goBack}>
      <View style={layout.centre}>
        <IconDisc name="sprout" size={56} />
        <Txt kind="heading" centred>
          {t('common.appName')}
        </Txt>
        <Txt ink="muted">{t('about.version', { version: Constants.expoConfig?.version })}</Txt>
      </View>
      <RowsCard>
        {(['privacy', 'noAds'] as const).map((promise) => (
          <View key={promise} style={layout.inset}>
            <Txt kind="strong">{t(`about.${promise}`)}</Txt>
            <Txt ink="muted">{t(`about.${promise}Body`)}</Txt>
          </View>
        ))}
      </RowsCard>
    </Page>
  );
}

import Constants from 'expo-constants';
import { router } from 'expo-router';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/ListItem';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.about')} onBack={goBack}>
      <View style={layout.center}>
        <IconAvatar name="sprout" size={56} />
        <Text variant="titleMedium" centered>
          {t('common.appName')}
        </Text>
        <Text color="muted">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
      </View>
      <ListCard>
        {(['privacy', 'noAds'] as const).map((promise) => (
          <View key={promise} style={layout.inset}>
            <Text variant="titleSmall">{t(`about.${promise}`)}</Text>
            <Text color="muted">{t(`about.${promise}Body`)}</Text>
          </View>
        ))}
      </ListCard>
      <ListCard>
        <ListItem
          testID="about-privacy"
          title={t('privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListCard>
    </Page>
  );
}

import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/hooks/navigation';
import { useTranslation } from '@/lib/i18n/useTranslation';

const SECTIONS = [
  'collected',
  'stored',
  'shared',
  'purchases',
  'diagnostics',
  'web',
  'deleting',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')} onBack={goBack}>
      <ListCard>
        {SECTIONS.map((section) => (
          <View key={section} testID="privacy-section" style={layout.inset}>
            <Text role="heading" aria-level={2} variant="titleSmall">
              {t(`privacy.sections.${section}.heading`)}
            </Text>
            <Text color="muted">{t(`privacy.sections.${section}.body`)}</Text>
          </View>
        ))}
      </ListCard>
    </Page>
  );
}

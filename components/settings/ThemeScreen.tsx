import { View } from 'react-native';

import { ColorSamples, IconSamples } from '@/components/pro/ProPreview';
import { ListCard } from '@/components/ui/Card';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { EmptyMessage } from '@/components/ui/EmptyMessage';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { goBack, openPaywall } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { TONES } from '@/lib/domain/appearance';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectIsPro, selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

export function ThemeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { themeColor, themeTone } = useAppSelector(selectSettings);
  return (
    <Page title={t('settings.theme')} onBack={goBack}>
      {isPro ? (
        <ListCard>
          <ColorPicker
            selected={themeColor}
            onSelect={(key) => dispatch(changeSettings({ themeColor: key }))}
          />
          <View style={layout.inset}>
            <Text variant="bodySmall" color="muted">
              {t('settings.tone')}
            </Text>
            <SegmentedControl
              name="tone"
              label={t('settings.tone')}
              options={TONES}
              selected={themeTone}
              labelOf={(tone) => t(`tones.${tone}`)}
              onSelect={(tone) => dispatch(changeSettings({ themeTone: tone }))}
            />
          </View>
        </ListCard>
      ) : (
        <EmptyMessage
          icon="lock-outline"
          body={t('settings.themeLocked')}
          action={t('pro.see')}
          onPress={openPaywall}
        >
          <ColorSamples />
          <IconSamples />
        </EmptyMessage>
      )}
    </Page>
  );
}

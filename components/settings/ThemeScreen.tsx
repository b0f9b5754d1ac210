import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Invitation } from '@/components/ui/Invitation';
import { layout } from '@/components/ui/layout';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Swatches } from '@/components/ui/Swatches';
import { Txt } from '@/components/ui/Txt';
import { goBack, openPaywall } from '@/hooks/navigation';
import { useSelect, useSend } from '@/hooks/useStore';
import { TONES } from '@/lib/domain/appearance';
import { useWords } from '@/lib/i18n/useWords';
import { selectIsPro, selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

export function ThemeScreen() {
  const { t } = useWords();
  const send = useSend();
  const isPro = useSelect(selectIsPro);
  const { themeColor, themeTone } = useSelect(selectSettings);
  return (
    <Page title={t('settings.theme')} onBack={goBack}>
      {isPro ? (
        <RowsCard>
          <Swatches
            chosen={themeColor}
            onChoose={(key) => send(changeSettings({ themeColor: key }))}
          />
          <View style={layout.inset}>
            <Txt kind="detail" ink="muted">
              {t('settings.tone')}
            </Txt>
            <Pills
              name="tone"
              label={t('settings.tone')}
              options={TONES}
              chosen={themeTone}
              labelOf={(tone) => t(`tones.${tone}`)}
              onChoose={(tone) => send(changeSettings({ themeTone: tone }))}
            />
          </View>
        </RowsCard>
      ) : (
        <Invitation
          icon="lock-outline"
          body={t('settings.themeLocked')}
          action={t('pro.see')}
          onPress={openPaywall}
        />
      )}
    </Page>
  );
}

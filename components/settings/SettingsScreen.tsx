import { router } from 'expo-router';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Pills } from '@/components/ui/Pills';
import { Txt } from '@/components/ui/Txt';
import { openPaywall } from '@/hooks/navigation';
import { useSelect, useSend } from '@/hooks/useStore';
import { WEEK_STARTS } from '@/lib/domain/days';
import { useWords } from '@/lib/i18n/useWords';
import { selectIsPro, selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

export function SettingsScreen() {
  const { t } = useWords();
  const send = useSend();
  const isPro = useSelect(selectIsPro);
  const { themeColor, themeTone, weekStart, diagnosticsEnabled } = useSelect(selectSettings);
  return (
    <Page title={t('tabs.settings')}>
      <RowsCard>
        <ListRow
          testID="settings-categories"
          leading={<IconDisc name="shape-outline" />}
          title={t('categories.title')}
          detail={t('settings.categoriesHint')}
          onPress={() => router.navigate('/settings/categories')}
        />
        <ListRow
          testID="settings-theme"
          leading={<IconDisc name="palette-outline" />}
          title={t('settings.theme')}
          detail={
            isPro
              ? `${t(`colours.${themeColor}`)} · ${t(`tones.${themeTone}`)}`
              : t('settings.themeLocked')
          }
          trailing={isPro ? undefined : <Icon name="lock-outline" />}
          onPress={isPro ? () => router.navigate('/settings/theme') : openPaywall}
        />
        <View style={[layout.inset, layout.stack]}>
          <Txt kind="strong">{t('settings.weekStart')}</Txt>
          <Pills
            name="week"
            label={t('settings.weekStart')}
            options={WEEK_STARTS}
            chosen={weekStart}
            labelOf={(day) => t(`settings.${day}`)}
            onChoose={(day) => send(changeSettings({ weekStart: day }))}
          />
        </View>
      </RowsCard>
      <RowsCard>
        <ListRow
          testID="settings-backup"
          leading={<IconDisc name="database-outline" />}
          title={t('backup.title')}
          detail={t('settings.backupHint')}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          testID="settings-pro"
          leading={<IconDisc name="star-four-points-outline" />}
          title={t('pro.title')}
          detail={t(isPro ? 'pro.active' : 'settings.proHint')}
          onPress={openPaywall}
        />
      </RowsCard>
      <RowsCard>
        <SwitchRow
          testID="settings-diagnostics"
          title={t('settings.diagnostics')}
          detail={t('settings.diagnosticsHint')}
          on={diagnosticsEnabled}
          onChange={(on) => send(changeSettings({ diagnosticsEnabled: on }))}
        />
        <ListRow
          testID="settings-about"
          title={t('settings.about')}
          onPress={() => router.navigate('/settings/about')}
        />
      </RowsCard>
    </Page>
  );
}

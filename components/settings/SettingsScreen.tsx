import { router } from 'expo-router';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { ListItem, SwitchItem } from '@/components/ui/ListItem';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabPage } from '@/components/ui/TabPage';
import { Text } from '@/components/ui/Text';
import { openBackup, openPaywall } from '@/hooks/navigation';
import { useAppSelector, useAppDispatch } from '@/hooks/store';
import { dayOf, WEEK_STARTS } from '@/lib/domain/days';
import { formatDate } from '@/lib/i18n/dates';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectDevice, selectIsPro, selectSettings } from '@/lib/store/selectors';
import { changeSettings } from '@/lib/store/thunks/settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const { themeColor, themeTone, weekStart, openOnPad, diagnosticsEnabled } =
    useAppSelector(selectSettings);
  const lastExportAt = useAppSelector((state) => selectDevice(state).lastExportAt);
  const lastExport = lastExportAt
    ? t('backup.lastExport', { when: formatDate(t, dayOf(lastExportAt), 'dayYear') })
    : t('backup.neverExported');

  return (
    <TabPage title={t('tabs.settings')}>
      <ListCard>
        <ListItem
          testID="settings-categories"
          left={<IconAvatar name="shape-outline" />}
          title={t('categories.title')}
          description={t('settings.categoriesHint')}
          onPress={() => router.navigate('/settings/categories')}
        />
        <ListItem
          testID="settings-chips"
          left={<IconAvatar name="pin-outline" />}
          title={t('chips.title')}
          onPress={() => router.navigate('/chips')}
        />
        <ListItem
          testID="settings-theme"
          left={<IconAvatar name="palette-outline" />}
          title={t('settings.theme')}
          description={
            isPro
              ? `${t(`colours.${themeColor}`)} · ${t(`tones.${themeTone}`)}`
              : t('settings.themeLocked')
          }
          right={isPro ? undefined : <Icon name="lock-outline" />}
          onPress={isPro ? () => router.navigate('/settings/theme') : openPaywall}
        />
        <SwitchItem
          testID="settings-open-on-pad"
          title={t('settings.openOnPad')}
          description={t('settings.openOnPadHint')}
          value={openOnPad}
          onValueChange={(value) => dispatch(changeSettings({ openOnPad: value }))}
        />
        <View style={[layout.inset, layout.stack]}>
          <Text variant="titleSmall">{t('settings.weekStart')}</Text>
          <SegmentedControl
            name="week"
            label={t('settings.weekStart')}
            options={WEEK_STARTS}
            selected={weekStart}
            labelOf={(day) => t(`settings.${day}`)}
            onSelect={(day) => dispatch(changeSettings({ weekStart: day }))}
          />
        </View>
      </ListCard>
      <ListCard>
        <ListItem
          testID="settings-backup"
          left={<IconAvatar name="database-outline" />}
          title={t('backup.title')}
          description={`${t('settings.backupHint')}\n${lastExport}`}
          onPress={openBackup}
        />
        <ListItem
          testID="settings-pro"
          left={<IconAvatar name="star-four-points-outline" />}
          title={t('pro.title')}
          description={t(isPro ? 'pro.active' : 'settings.proHint')}
          onPress={openPaywall}
        />
      </ListCard>
      <ListCard>
        <SwitchItem
          testID="settings-diagnostics"
          title={t('settings.diagnostics')}
          description={t('settings.diagnosticsHint')}
          value={diagnosticsEnabled}
          onValueChange={(value) => dispatch(changeSettings({ diagnosticsEnabled: value }))}
        />
        <ListItem
          testID="settings-about"
          left={<IconAvatar name="information-outline" />}
          title={t('settings.about')}
          description={t('settings.aboutHint')}
          onPress={() => router.navigate('/settings/about')}
        />
      </ListCard>
    </TabPage>
  );
}

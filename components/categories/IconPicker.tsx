import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconAvatar } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { ListItem } from '@/components/ui/ListItem';
import { Text } from '@/components/ui/Text';
import { openPaywall } from '@/hooks/navigation';
import { ICON_GROUPS, type IconGroup, type IconKey } from '@/lib/domain/appearance';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  selected: IconKey;
  color: string;
  locked: boolean;
  onSelect: (key: IconKey) => void;
};

const GROUPS = Object.keys(ICON_GROUPS) as IconGroup[];

export function IconPicker({ selected, color, locked, onSelect }: Props) {
  const { t } = useTranslation();
  const { card } = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <ListItem
        testID={locked ? 'icon-locked' : 'icon-open'}
        left={<IconAvatar name={selected} color={color} />}
        title={t('categories.icon')}
        description={locked ? t('categories.iconLocked') : t(`icons.${selected}`)}
        right={<Icon name={locked ? 'lock-outline' : open ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={locked ? undefined : open}
        onPress={locked ? openPaywall : () => setOpen(!open)}
      />
      {open &&
        !locked &&
        GROUPS.map((group) => (
          <View key={group} style={[layout.inset, styles.group]}>
            <Text variant="bodySmall" color="muted">
              {t(`iconGroups.${group}`)}
            </Text>
            <View role="radiogroup" aria-label={t(`iconGroups.${group}`)} style={layout.wrap}>
              {ICON_GROUPS[group].map((key) => (
                <IconButton
                  key={key}
                  testID={`icon-${key}`}
                  role="radio"
                  aria-checked={key === selected}
                  icon={key}
                  label={t(`icons.${key}`)}
                  color={key === selected ? card : undefined}
                  containerColor={key === selected ? color : undefined}
                  onPress={() => onSelect(key)}
                />
              ))}
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: 0 } });

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconDisc } from '@/components/ui/Icon';
import { IconTap } from '@/components/ui/IconTap';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Txt } from '@/components/ui/Txt';
import { openPaywall } from '@/hooks/navigation';
import { ICON_GROUPS, type IconGroup, type IconKey } from '@/lib/domain/appearance';
import { useWords } from '@/lib/i18n/useWords';
import { TOUCH } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = { chosen: IconKey; color: string; locked: boolean; onChoose: (key: IconKey) => void };

const GROUPS = Object.keys(ICON_GROUPS) as IconGroup[];

export function IconPicker({ chosen, color, locked, onChoose }: Props) {
  const { t } = useWords();
  const { card } = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <ListRow
        testID={locked ? 'icon-locked' : 'icon-open'}
        leading={<IconDisc name={chosen} color={color} />}
        title={t('categories.icon')}
        detail={locked ? t('categories.iconLocked') : t(`icons.${chosen}`)}
        trailing={<Icon name={locked ? 'lock-outline' : open ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={locked ? undefined : open}
        onPress={locked ? openPaywall : () => setOpen(!open)}
      />
      {open &&
        !locked &&
        GROUPS.map((group) => (
          <View key={group} style={[layout.inset, styles.group]}>
            <Txt kind="detail" ink="muted">
              {t(`iconGroups.${group}`)}
            </Txt>
            <View role="radiogroup" aria-label={t(`iconGroups.${group}`)} style={layout.wrap}>
              {ICON_GROUPS[group].map((key) => (
                <IconTap
                  key={key}
                  testID={`icon-${key}`}
                  role="radio"
                  aria-checked={key === chosen}
                  icon={key}
                  label={t(`icons.${key}`)}
                  color={key === chosen ? card : undefined}
                  style={[styles.choice, key === chosen && { backgroundColor: color }]}
                  onPress={() => onChoose(key)}
                />
              ))}
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: 0 }, choice: { borderRadius: TOUCH / 2 } });

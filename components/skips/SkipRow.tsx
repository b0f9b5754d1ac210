import { StyleSheet, View } from 'react-native';

import { Icon, IconAvatar } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openSkip } from '@/hooks/navigation';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { clockOf, isSameMoment } from '@/lib/domain/days';
import type { Skip } from '@/lib/domain/model';
import { formatYen } from '@/lib/domain/money';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GAP, ROW_INSETS } from '@/lib/theme/tokens';
import { usePalette } from '@/lib/theme/usePalette';

type Props = {
  skip: Skip;
  testID: string;
  /** For a list with no day headings. */
  dayText?: string;
  /** Given, the row is a checkbox and no longer opens the record. */
  selection?: { isSelected: boolean; onToggle: () => void };
  onDelete?: () => void;
};

/** Hand-drawn, as Paper's list item takes too long by the dozen. */
export function SkipRow({ skip, testID, dayText, selection, onDelete }: Props) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const { name, icon, color } = useCategoryDisplay()(skip.categoryId);
  const time = isSameMoment(skip.occurredAt, skip.createdAt) && clockOf(skip.occurredAt);
  const detail = [skip.note && name, dayText ?? time].filter(Boolean).join(' · ');

  return (
    <Touchable
      testID={testID}
      role={selection ? 'checkbox' : 'button'}
      aria-checked={selection?.isSelected}
      accessibilityActions={onDelete && [{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={onDelete}
      onPress={selection?.onToggle ?? (() => openSkip(skip))}
      style={styles.row}
    >
      {selection ? (
        <Icon
          name={selection.isSelected ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
          size={28}
          color={selection.isSelected ? accent : undefined}
        />
      ) : (
        <IconAvatar name={icon} color={color} />
      )}
      <View style={styles.text}>
        <Text variant="titleSmall">{skip.note ?? name}</Text>
        {detail !== '' && (
          <Text variant="bodySmall" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="titleSmall" color="money" maxFontSizeMultiplier={1.3} style={layout.digits}>
        {formatYen(skip.amountYen)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...ROW_INSETS,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    userSelect: 'none',
  },
  text: { flex: 1, gap: 2 },
});

import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { SPINNER_DELAY_MS, useSubmit } from '@/hooks/useSubmit';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { leastUsedColor, type CategoryFields } from '@/lib/domain/categories';
import { withoutId } from '@/lib/domain/lists';
import { formatYen } from '@/lib/domain/money';
import type { Tally } from '@/lib/domain/totals';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';
import type { WriteThunk } from '@/lib/store/thunks/commit';

import { CategoryNameField } from './CategoryNameField';
import { CategoryOptions } from './CategoryOptions';
import { CategoryPresets } from './CategoryPresets';

type Props = Pick<ComponentProps<typeof ConfirmDialog>, 'title' | 'body' | 'onCancel'> & {
  fromId: string;
  /** The records that move. */
  tally: Tally;
  /** Where things go without asking, when no record moves. */
  fixedIntoId?: string;
  confirm: { label: string; testID: string; danger?: boolean };
  move: (intoId: string) => WriteThunk;
  /** Given, it also offers a new category. */
  moveToNew?: (fields: CategoryFields) => WriteThunk;
  onMoved: () => void;
};

/** Asks where records should go, and previews the move. A merge is a move of them all. */
export function MoveDialog({
  fromId,
  tally,
  fixedIntoId,
  confirm,
  move,
  moveToNew,
  onMoved,
  ...dialog
}: Props) {
  const { t } = useTranslation();
  const getCategoryDisplay = useCategoryDisplay();
  const { busy, message, submit, clearError } = useSubmit({ busyAfterMs: SPINNER_DELAY_MS });
  const categories = useAppSelector(selectCategories);
  // Read once, so that the preview holds still while the move is saved.
  const [{ yen, count }] = useState(tally);
  const [intoId, setIntoId] = useState(fixedIntoId ?? null);
  const [draft, setDraft] = useState<CategoryFields | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const added = isAdding ? draft : null;
  const targetName = added ? added.name.trim() : intoId && getCategoryDisplay(intoId).name;

  function describeNew(changes: Partial<CategoryFields>) {
    setIsAdding(true);
    setDraft((old) => ({
      name: '',
      iconKey: GENERIC_ICON,
      colorKey: leastUsedColor(categories),
      ...old,
      ...changes,
    }));
    clearError();
  }

  function showList() {
    setIsAdding(false);
    clearError();
  }

  function save() {
    const thunk = added ? moveToNew?.(added) : intoId && move(intoId);
    if (thunk) void submit(thunk, onMoved);
  }

  return (
    <ConfirmDialog
      {...dialog}
      {...(isAdding && { cancelLabel: t('common.back'), onCancel: showList })}
      confirm={{ ...confirm, disabled: !targetName, loading: busy, onPress: save }}
      outcome={
        <>
          {count > 0 && Boolean(targetName) && (
            <Text testID="merge-preview" variant="titleSmall" aria-live="polite">
              {t('categories.mergePreview', { count, total: formatYen(yen), name: targetName })}
            </Text>
          )}
          <HelperText testID="category-error">{message}</HelperText>
        </>
      }
    >
      {added ? (
        <>
          <NewName name={added.name} onChange={(name) => describeNew({ name })} />
          <CategoryPresets onSelect={describeNew} />
        </>
      ) : (
        !fixedIntoId && (
          <View style={layout.wrap}>
            <CategoryOptions
              name="replace-with"
              categories={withoutId(categories, fromId)}
              selectedId={intoId}
              onSelect={setIntoId}
            />
            {moveToNew && (
              <Chip
                testID="category-new"
                icon="plus"
                label={t('categories.addTitle')}
                onPress={() => describeNew({})}
              />
            )}
          </View>
        )
      )}
    </ConfirmDialog>
  );
}

/** A portal hands on props a render late, which would throw the caret to the end. So the text is held here. */
function NewName({ name, onChange }: { name: string; onChange: (name: string) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState({ given: name, shown: name });
  if (name !== text.given) setText({ given: name, shown: name });

  function type(shown: string) {
    setText({ ...text, shown });
    onChange(shown);
  }
  return (
    <CategoryNameField
      flush
      autoFocus
      label={t('categories.addTitle')}
      value={text.shown}
      onChangeText={type}
    />
  );
}

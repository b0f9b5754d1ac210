import { useState } from 'react';
import { View } from 'react-native';

import { CategoryOptions } from '@/components/categories/CategoryOptions';
import { AmountField } from '@/components/ui/AmountField';
import { ListCard } from '@/components/ui/Card';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormPage } from '@/components/ui/FormPage';
import { layout } from '@/components/ui/layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppSelector } from '@/hooks/store';
import { useForm } from '@/hooks/useForm';
import { preselectedCategoryId, selectableCategories } from '@/lib/domain/categories';
import { shiftDay } from '@/lib/domain/days';
import { AMOUNT_RULE } from '@/lib/domain/growth';
import { DEFAULT_WAIT, WAIT_DAYS, type WaitDays } from '@/lib/domain/heldItems';
import { groupDigits } from '@/lib/domain/money';
import { parseNumber } from '@/lib/domain/parseNumber';
import { fitsLength, noteFrom, TEXT_LIMITS } from '@/lib/domain/text';
import { numberErrorText } from '@/lib/i18n/numberErrorText';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectHeldItem, selectToday } from '@/lib/store/selectors';
import { saveHeldItem } from '@/lib/store/thunks/heldItems';

import { useDueText } from './useDueText';

/** Edits the held item with this id, or holds a new one. */
export function HeldItemForm({ id, amount = '' }: { id?: string; amount?: string }) {
  const { t } = useTranslation();
  const dueText = useDueText();
  const today = useAppSelector(selectToday);
  const categories = useAppSelector(selectCategories);
  const stored = useAppSelector((state) => selectHeldItem(state, id));
  const [isChecked, setIsChecked] = useState(false);
  const { draft, initial, change, guard, busy, message, submit } = useForm(() => ({
    name: stored?.name ?? '',
    amount: groupDigits(stored?.amountYen ?? parseNumber(amount, AMOUNT_RULE).value ?? ''),
    categoryId: stored?.categoryId ?? preselectedCategoryId(categories, 'shopping'),
    // A stored item keeps its day until another wait is picked.
    wait: (stored ? undefined : DEFAULT_WAIT) as WaitDays | undefined,
  }));

  const { value: amountYen, error: amountError } = parseNumber(draft.amount, AMOUNT_RULE);
  const nameFits = fitsLength(draft.name.trim(), TEXT_LIMITS.note);
  const dueOn = stored && !draft.wait ? stored.dueOn : shiftDay(today, draft.wait ?? DEFAULT_WAIT);

  async function save() {
    setIsChecked(true);
    if (amountYen && nameFits)
      await submit(
        saveHeldItem(
          { amountYen, categoryId: draft.categoryId, name: noteFrom(draft.name), dueOn },
          stored?.id,
        ),
      );
  }

  return (
    <FormPage
      name="later"
      title={t('later.title')}
      guard={guard}
      saving={busy}
      error={message}
      onSave={save}
    >
      <ListCard>
        <TextField
          testID="later-name"
          label={t('later.name')}
          placeholder={t('later.nameExample')}
          limit={TEXT_LIMITS.note}
          value={draft.name}
          error={!nameFits && t('error.nameTooLong')}
          errorId="later-error"
          onChangeText={(name) => change({ name })}
        />
        <AmountField
          testID="later-amount"
          label={t('later.amount')}
          value={draft.amount}
          error={isChecked && amountError && numberErrorText(t, amountError, AMOUNT_RULE)}
          errorId="later-error"
          onChangeText={(text) => change({ amount: text })}
        />
        <FieldGroup label={dueText(dueOn)}>
          <SegmentedControl
            name="later-wait"
            label={t('later.wait')}
            options={WAIT_DAYS}
            selected={draft.wait}
            labelOf={(count) => t('common.days', { count })}
            onSelect={(wait) => change({ wait })}
          />
        </FieldGroup>
        <FieldGroup label={t('later.category')}>
          <View role="radiogroup" aria-label={t('later.category')} style={layout.wrap}>
            <CategoryOptions
              name="category-chip"
              categories={selectableCategories(categories, initial.categoryId)}
              selectedId={draft.categoryId}
              onSelect={(categoryId) => change({ categoryId })}
            />
          </View>
        </FieldGroup>
      </ListCard>
      <Text variant="bodySmall" color="muted">
        {t('later.hint')}
      </Text>
    </FormPage>
  );
}

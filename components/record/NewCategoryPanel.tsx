import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { TextField } from '@/components/ui/TextField';
import { useAppSelector } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { leastUsedColor } from '@/lib/domain/categories';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';
import { addCategory } from '@/lib/store/thunks/categories';

type Props = { onAdded: (id: string) => void; onCancel: () => void };

export function NewCategoryPanel({ onAdded, onCancel }: Props) {
  const { t } = useTranslation();
  const { busy, message, submit, clearError } = useSubmit();
  const colorKey = useAppSelector((state) => leastUsedColor(selectCategories(state)));
  const [name, setName] = useState('');
  const add = () => submit(addCategory({ name, colorKey, iconKey: GENERIC_ICON }, onAdded));

  return (
    <>
      <TextField
        flush
        autoFocus
        testID="category-name"
        label={t('categories.addTitle')}
        placeholder={t('categories.nameExample')}
        limit={TEXT_LIMITS.categoryName}
        value={name}
        error={message}
        errorId="category-error"
        submitBehavior="submit"
        onSubmitEditing={add}
        onChangeText={(text) => {
          setName(text);
          clearError();
        }}
      />
      <View style={layout.row}>
        <Button mode="text" label={t('common.cancel')} onPress={onCancel} />
        <Button
          testID="category-save"
          label={t('common.add')}
          loading={busy}
          onPress={add}
          style={layout.fill}
        />
      </View>
    </>
  );
}

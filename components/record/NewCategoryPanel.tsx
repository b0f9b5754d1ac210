import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Field } from '@/components/ui/Field';
import { layout } from '@/components/ui/layout';
import { useSelect } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { leastUsedColor } from '@/lib/domain/categories';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useWords } from '@/lib/i18n/useWords';
import { selectCategories } from '@/lib/store/selectors';
import { addCategory } from '@/lib/store/thunks/categories';

type Props = { onAdded: (id: string) => void; onCancel: () => void };

export function NewCategoryPanel({ onAdded, onCancel }: Props) {
  const { t } = useWords();
  const { busy, message, submit, clearProblem } = useSubmit();
  const colorKey = useSelect((state) => leastUsedColor(selectCategories(state)));
  const [name, setName] = useState('');
  const add = () => submit(addCategory({ name, colorKey, iconKey: GENERIC_ICON }, onAdded));

  return (
    <>
      <Field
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
          clearProblem();
        }}
      />
      <View style={layout.row}>
        <ActionButton look="plain" label={t('common.cancel')} onPress={onCancel} />
        <ActionButton
          testID="category-save"
          label={t('common.add')}
          busy={busy}
          onPress={add}
          style={layout.fill}
        />
      </View>
    </>
  );
}

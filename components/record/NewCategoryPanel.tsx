import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CategoryNameField } from '@/components/categories/CategoryNameField';
import { CategoryPresets } from '@/components/categories/CategoryPresets';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { useAppSelector } from '@/hooks/store';
import { useSubmit } from '@/hooks/useSubmit';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { leastUsedColor } from '@/lib/domain/categories';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories } from '@/lib/store/selectors';
import { addCategory } from '@/lib/store/thunks/categories';

type Props = {
  name: string;
  onChangeName: (name: string) => void;
  onClose: (addedId?: string) => void;
};

export function NewCategoryPanel({ name, onChangeName, onClose }: Props) {
  const { t } = useTranslation();
  const { busy, message, submit, clearError } = useSubmit();
  const colorKey = useAppSelector((state) => leastUsedColor(selectCategories(state)));
  const [iconKey, setIconKey] = useState(GENERIC_ICON);
  const add = () => submit(addCategory({ name, colorKey, iconKey }, onClose));

  function rename(text: string) {
    onChangeName(text);
    clearError();
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <CategoryNameField
          flush
          autoFocus
          label={t('categories.addTitle')}
          value={name}
          error={message}
          submitBehavior="submit"
          onSubmitEditing={add}
          onChangeText={rename}
        />
        <CategoryPresets
          onSelect={(preset) => {
            rename(preset.name);
            setIconKey(preset.iconKey);
          }}
        />
      </ScrollView>
      <View style={[layout.row, styles.buttons]}>
        <Button
          mode="text"
          testID="category-cancel"
          label={t('common.cancel')}
          onPress={() => onClose()}
        />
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

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 1 },
  buttons: { paddingTop: 6 },
});

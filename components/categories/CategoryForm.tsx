import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ChipContent } from '@/components/ui/Chip';
import { ColorPicker } from '@/components/ui/ColorPicker';
import { FormPage } from '@/components/ui/FormPage';
import { layout } from '@/components/ui/layout';
import { SwitchItem } from '@/components/ui/ListItem';
import { useAppSelector } from '@/hooks/store';
import { useCategoryDisplay } from '@/hooks/useCategoryDisplay';
import { useForm } from '@/hooks/useForm';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { isLastVisible, leastUsedColor, displayedIcon } from '@/lib/domain/categories';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { selectCategories, selectIsPro } from '@/lib/store/selectors';
import { addCategory, editCategory } from '@/lib/store/thunks/categories';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { CategoryNameField } from './CategoryNameField';
import { CategoryPresets } from './CategoryPresets';
import { IconPicker } from './IconPicker';
import { MergeDialog } from './MergeDialog';

/** Edits the category with this id, or adds one. */
export function CategoryForm({ id }: { id?: string }) {
  const { t } = useTranslation();
  const { dark } = usePalette();
  const categories = useAppSelector(selectCategories);
  const isPro = useAppSelector(selectIsPro);
  const [stored] = useState(() => categories.find((category) => category.id === id));
  const getCategoryDisplay = useCategoryDisplay();
  const [shownName] = useState(stored ? getCategoryDisplay(stored.id).name : '');
  const { draft, change, guard, busy, error, message, submit } = useForm(() => ({
    name: shownName,
    colorKey: stored?.colorKey ?? leastUsedColor(categories),
    iconKey: stored?.iconKey ?? GENERIC_ICON,
    hidden: stored?.hidden ?? false,
  }));
  const [deleting, setDeleting] = useState(false);
  const [refused, setRefused] = useState(false);
  const isRenamed = draft.name.trim() !== shownName;

  function save() {
    setRefused(false);
    return submit(
      stored
        ? editCategory(stored.id, { ...draft, name: isRenamed ? draft.name : undefined })
        : addCategory(draft),
    );
  }
  const mustStay = stored !== undefined && isLastVisible(categories, stored.id);
  const isAboutName = error?.startsWith('name');
  const icon = isPro ? draft.iconKey : stored ? displayedIcon(stored, isPro) : GENERIC_ICON;
  const color = categoryColor(draft.colorKey, dark);

  return (
    <FormPage
      name="category"
      title={t(stored ? 'categories.editTitle' : 'categories.addTitle')}
      guard={guard}
      saving={busy}
      error={refused ? t('error.lastVisible') : !isAboutName && message}
      onSave={save}
    >
      <View testID="category-preview" style={layout.center}>
        <ChipContent
          icon={icon}
          iconColor={color}
          label={draft.name.trim() || t('categories.name')}
        />
      </View>
      <ListCard>
        <CategoryNameField
          label={t('categories.name')}
          value={draft.name}
          error={isAboutName && message}
          onChangeText={(name) => change({ name })}
        >
          {!stored && <CategoryPresets onSelect={change} />}
        </CategoryNameField>
        <ColorPicker selected={draft.colorKey} onSelect={(colorKey) => change({ colorKey })} />
        <IconPicker
          selected={icon}
          color={color}
          locked={!isPro}
          onSelect={(iconKey) => change({ iconKey })}
        />
      </ListCard>
      {stored && (
        <>
          <Card>
            <SwitchItem
              testID="category-hide"
              title={t('categories.hide')}
              description={t('categories.hiddenHint')}
              value={draft.hidden}
              onValueChange={(hidden) => (mustStay ? setRefused(true) : change({ hidden }))}
            />
          </Card>

          <Button
            testID="category-delete"
            mode="outlined"
            danger
            label={t('categories.delete')}
            onPress={() => (mustStay ? setRefused(true) : setDeleting(true))}
          />
          {deleting && (
            <MergeDialog
              id={stored.id}
              name={shownName}
              onCancel={() => setDeleting(false)}
              onMerged={guard.leave}
            />
          )}
        </>
      )}
    </FormPage>
  );
}

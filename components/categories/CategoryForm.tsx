import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card, RowsCard } from '@/components/ui/Card';
import { ChipFace } from '@/components/ui/Chip';
import { DiscardQuestion } from '@/components/ui/DiscardQuestion';
import { Field } from '@/components/ui/Field';
import { Footer } from '@/components/ui/Footer';
import { layout } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Remark } from '@/components/ui/Remark';
import { Swatches } from '@/components/ui/Swatches';
import { goBack } from '@/hooks/navigation';
import { categoryName } from '@/hooks/useCategoryLooks';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSelect } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { GENERIC_ICON } from '@/lib/domain/appearance';
import { isLastVisible, leastUsedColor, shownIcon } from '@/lib/domain/categories';
import { TEXT_LIMITS } from '@/lib/domain/text';
import { useWords } from '@/lib/i18n/useWords';
import { selectCategories, selectIsPro } from '@/lib/store/selectors';
import { addCategory, editCategory } from '@/lib/store/thunks/categories';
import { categoryColor } from '@/lib/theme/palette';
import { usePalette } from '@/lib/theme/usePalette';

import { IconPicker } from './IconPicker';
import { MergeQuestion } from './MergeQuestion';

/** Edits the category with this id, or adds one. */
export function CategoryForm({ id }: { id?: string }) {
  const { t } = useWords();
  const { dark } = usePalette();
  const categories = useSelect(selectCategories);
  const isPro = useSelect(selectIsPro);
  const [stored] = useState(() => categories.find((category) => category.id === id));
  const shownName = stored ? categoryName(stored, t) : '';
  const [draft, setDraft] = useState({
    name: shownName,
    colorKey: stored?.colorKey ?? leastUsedColor(categories),
    iconKey: stored?.iconKey ?? GENERIC_ICON,
    hidden: stored?.hidden ?? false,
  });
  const [deleting, setDeleting] = useState(false);
  const [refused, setRefused] = useState(false);
  const { busy, problem, message, submit, clearProblem } = useSubmit();
  const renamed = draft.name.trim() !== shownName;
  const guard = useDiscardGuard(renamed);

  function change(changes: Partial<typeof draft>) {
    setDraft({ ...draft, ...changes });
    clearProblem();
  }

  // An untouched name stays as stored, so that a built-in goes on being translated.
  const save = () =>
    submit(
      stored
        ? editCategory(stored.id, { ...draft, name: renamed ? draft.name : stored.name })
        : addCategory(draft),
      guard.leave,
    );
  const mustStay = stored !== undefined && isLastVisible(categories, stored.id);
  const isAboutName = problem?.startsWith('name');
  const icon = isPro || !stored ? draft.iconKey : shownIcon(stored, isPro);
  const color = categoryColor(draft.colorKey, dark);

  return (
    <Page
      title={t(stored ? 'categories.editTitle' : 'categories.addTitle')}
      onBack={goBack}
      footer={
        <Footer saveId="category-save" busy={busy} onSave={save} onCancel={goBack}>
          <Remark testID="category-error">{!isAboutName && message}</Remark>
        </Footer>
      }
    >
      <View testID="category-preview" style={layout.centre}>
        <ChipFace icon={icon} iconColor={color} label={draft.name.trim() || t('categories.name')} />
      </View>
      <RowsCard>
        <Field
          testID="category-name"
          autoFocus={!stored}
          label={t('categories.name')}
          placeholder={t('categories.nameExample')}
          limit={TEXT_LIMITS.categoryName}
          value={draft.name}
          error={isAboutName && message}
          errorId="category-error"
          onChangeText={(name) => change({ name })}
        />
        <Swatches chosen={draft.colorKey} onChoose={(colorKey) => change({ colorKey })} />
        <IconPicker
          chosen={icon}
          color={color}
          locked={!isPro}
          onChoose={(iconKey) => change({ iconKey })}
        />
      </RowsCard>
      {stored && (
        <>
          <Card>
            <SwitchRow
              testID="category-hide"
              title={t('categories.hide')}
              detail={t('categories.hiddenHint')}
              on={draft.hidden}
              onChange={(hidden) => (mustStay ? setRefused(true) : change({ hidden }))}
            />
          </Card>
          <Remark centred testID="category-error">
            {refused && t('problem.lastVisible')}
          </Remark>
          <ActionButton
            testID="category-delete"
            look="outlined"
            danger
            label={t('categories.delete')}
            onPress={() => (mustStay ? setRefused(true) : setDeleting(true))}
          />
          {deleting && (
            <MergeQuestion
              id={stored.id}
              name={shownName}
              onCancel={() => setDeleting(false)}
              onMerged={guard.leave}
            />
          )}
        </>
      )}
      <DiscardQuestion guard={guard} />
    </Page>
  );
}

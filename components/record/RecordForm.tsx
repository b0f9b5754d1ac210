import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HelperText } from '@/components/ui/HelperText';
import { goBack } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useRecordDraft, type RecordDraft, type RecordParams } from '@/hooks/useRecordDraft';
import { SPINNER_DELAY_MS, useSubmit } from '@/hooks/useSubmit';
import { findFavorite } from '@/lib/domain/chips';
import { refOf } from '@/lib/domain/ledger';
import { LIMITS, type Skip } from '@/lib/domain/model';
import { isAmount } from '@/lib/domain/money';
import { padTotal } from '@/lib/domain/pad';
import { fitsLength, noteFrom, TEXT_LIMITS } from '@/lib/domain/text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { selectUserData } from '@/lib/store/selectors';
import { saveChip } from '@/lib/store/thunks/chips';
import type { WriteThunk } from '@/lib/store/thunks/commit';
import { deleteSkip, editSkip, recordSkip } from '@/lib/store/thunks/skips';

import { AmountHeader } from './AmountHeader';
import { CategoryGrid } from './CategoryGrid';
import { DetailsRow, type Panel } from './DetailsRow';
import { EditActions } from './EditActions';
import { GoalPanel } from './GoalPanel';
import { NewCategoryPanel } from './NewCategoryPanel';
import { NotePanel } from './NotePanel';
import { NumberPad } from './NumberPad';
import { useConfirmedSave } from './useConfirmedSave';
import { UsualAmounts } from './UsualAmounts';

type Props = {
  params: RecordParams;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
};

export function RecordForm({ params, onDirtyChange, onDone }: Props) {
  const { t } = useTranslation();
  const { skip, chip, initial, draft, isDirty, change, pressKey, offerAmount } =
    useRecordDraft(params);
  const { busy, message, submit } = useSubmit({ busyAfterMs: SPINNER_DELAY_MS });
  const { confirmThen, dialog } = useConfirmedSave();
  const favorites = useAppSelector((state) => selectUserData(state).favorites);
  const [panel, setPanel] = useState<Panel>('pad');

  useEffect(() => onDirtyChange(isDirty), [onDirtyChange, isDirty]);

  const { categoryId, goalId, day, pinned } = draft;
  const fields = {
    amountYen: padTotal(draft.entry),
    categoryId,
    note: noteFrom(draft.note),
    goalId,
    day,
    pinned,
  };
  const isFavorite = findFavorite(favorites, fields) !== undefined;
  const blocker = findBlocker(draft);
  const canSave = !blocker && fields.amountYen > 0;
  const isTyping = panel === 'note' || panel === 'category';
  const showPad = () => setPanel('pad');

  function saveWith(thunk: WriteThunk, previous?: Skip) {
    const isAsked = isFavorite && !previous;
    if (!canSave) return;
    // A hint would hide the reason, should the save fail.
    if (draft.hint) change({ hint: null });
    confirmThen({ ...fields, previous, isFavorite: isAsked }, () => submit(thunk, onDone));
  }

  function save() {
    if (chip) saveWith(saveChip(chip, fields));
    else if (skip) saveWith(editSkip(refOf(skip), fields), skip);
    else saveWith(recordSkip(fields));
  }

  function togglePin() {
    const isOn = !(pinned ?? isFavorite);
    if (isOn === isFavorite) change({ pinned: undefined });
    else if (isOn && favorites.length >= LIMITS.favorites) change({ hint: 'tooManyFavorites' });
    else change({ pinned: isOn });
  }

  const reason = draft.hint ?? blocker;
  return (
    <>
      <HardwareKeys
        pad={isTyping || dialog ? undefined : { onKey: pressKey, onEnter: save }}
        onEscape={goBack}
      />
      <AmountHeader
        title={skip ? t('record.editTitle') : chip && t('chips.editTitle')}
        entry={draft.entry}
        pin={chip ? undefined : { isOn: pinned ?? isFavorite, onToggle: togglePin }}
        onPress={showPad}
      />
      <HelperText centered testID="record-error">
        {reason ? t(`record.${reason}`) : message}
      </HelperText>
      {skip && !isTyping && (
        <EditActions
          skip={skip}
          selectedDay={day}
          canRepeat={canSave}
          onRepeat={() => saveWith(recordSkip(fields, { via: 'repeat' }))}
          onDelete={() => submit(deleteSkip(refOf(skip)), onDone)}
        />
      )}
      {panel === 'category' ? (
        <NewCategoryPanel
          name={draft.newCategoryName}
          onChangeName={(newCategoryName) => change({ newCategoryName })}
          onClose={(addedId = categoryId) => {
            change({ categoryId: addedId, newCategoryName: '' });
            showPad();
          }}
        />
      ) : (
        <>
          <CategoryGrid
            selectedId={categoryId}
            keptId={initial.categoryId}
            onChange={change}
            onPanel={setPanel}
          />
          {!skip && !isTyping && <UsualAmounts categoryId={categoryId} onSelect={offerAmount} />}
          <DetailsRow
            noteOnly={chip !== undefined}
            selectedDay={day}
            isDayRefused={draft.isDayRefused}
            storedAt={skip?.occurredAt}
            goalId={goalId}
            keptGoalId={skip?.goalId}
            note={panel === 'note' ? null : fields.note}
            panel={panel}
            onChange={change}
            onPanel={setPanel}
          />
          {panel === 'pad' && <NumberPad onKey={pressKey} />}
          {panel === 'note' && <NotePanel note={draft.note} onChange={change} onDone={showPad} />}
          {panel === 'goal' && (
            <GoalPanel
              selectedId={goalId}
              keptId={skip?.goalId}
              onSelect={(id) => {
                change({ goalId: id });
                showPad();
              }}
            />
          )}
          <Button
            testID="record-save"
            label={t('common.save')}
            disabled={!canSave}
            loading={busy}
            onPress={save}
            style={styles.save}
          />
        </>
      )}
      {dialog}
    </>
  );
}

/** Why the draft cannot be saved, apart from having no amount yet. */
function findBlocker({ entry, note, isDayRefused }: RecordDraft) {
  if (entry.earlier.length > 0 && !isAmount(padTotal(entry))) return 'sumOutOfRange';
  if (isDayRefused) return 'dayRefused';
  return fitsLength(note.trim(), TEXT_LIMITS.note) ? null : 'noteTooLong';
}

const styles = StyleSheet.create({ save: { marginTop: 6 } });

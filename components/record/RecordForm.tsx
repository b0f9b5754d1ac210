import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { HelperText } from '@/components/ui/HelperText';
import { goBack } from '@/hooks/navigation';
import { useAppSelector } from '@/hooks/store';
import { useRecordDraft, type RecordParams } from '@/hooks/useRecordDraft';
import { useSubmit } from '@/hooks/useSubmit';
import { refOf } from '@/lib/domain/ledger';
import { formatYen, LARGE_AMOUNT } from '@/lib/domain/money';
import { fitsLength, TEXT_LIMITS } from '@/lib/domain/text';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { selectHistoryStart } from '@/lib/store/selectors';
import type { WriteThunk } from '@/lib/store/thunks/commit';
import { deleteSkip, editSkip, recordSkip, repeatSkip } from '@/lib/store/thunks/skips';

import { AmountHeader } from './AmountHeader';
import { CategoryChips } from './CategoryChips';
import { DetailsRow, type Panel } from './DetailsRow';
import { EditActions } from './EditActions';
import { GoalPanel } from './GoalPanel';
import { NewCategoryPanel } from './NewCategoryPanel';
import { NotePanel } from './NotePanel';
import { NumberPad } from './NumberPad';
import { UsualAmounts } from './UsualAmounts';

type Props = { params: RecordParams; onTypedText: (typed: boolean) => void; onDone: () => void };

export function RecordForm({ params, onTypedText, onDone }: Props) {
  const { t } = useTranslation();
  const { draft, editing, hasTypedNote, change, pressKey } = useRecordDraft(params);
  const { busy, message, submit } = useSubmit();

  const historyStart = useAppSelector(selectHistoryStart);
  const [panel, setPanel] = useState<Panel>('pad');
  const [unconfirmed, setUnconfirmed] = useState<{ saving: WriteThunk } | null>(null);

  useEffect(() => onTypedText(hasTypedNote), [onTypedText, hasTypedNote]);

  const { hint, ...fields } = draft;
  const noteFits = fitsLength(draft.note.trim(), TEXT_LIMITS.note);
  const canSave = draft.amountYen > 0 && noteFits;
  const typing = panel === 'note' || panel === 'category';
  const showPad = () => setPanel('pad');

  function saveWith(saving: WriteThunk) {
    if (!canSave) return;
    if (draft.amountYen >= LARGE_AMOUNT && draft.amountYen !== editing?.amountYen)
      setUnconfirmed({ saving });
    else void submit(saving, onDone);
  }

  const save = () => saveWith(editing ? editSkip(refOf(editing), fields) : recordSkip(fields));
  const error = (hint && t(`record.${hint}`)) || (!noteFits && t('record.noteTooLong')) || message;

  return (
    <>
      <HardwareKeys
        pad={typing ? undefined : { onKey: pressKey, onEnter: save }}
        onEscape={goBack}
      />
      <AmountHeader yen={draft.amountYen} onPress={showPad} />
      {!typing &&
        (editing ? (
          <EditActions
            skip={editing}
            onRepeat={() => saveWith(repeatSkip(fields))}
            onDelete={() => submit(deleteSkip(refOf(editing)), onDone)}
          />
        ) : (
          <UsualAmounts categoryId={draft.categoryId} onChange={change} />
        ))}
      <CategoryChips
        selectedId={draft.categoryId}
        keptId={editing?.categoryId}
        onChange={change}
        onPanel={setPanel}
      />
      {panel === 'category' ? (
        <NewCategoryPanel
          onCancel={showPad}
          onAdded={(categoryId) => {
            change({ categoryId });
            showPad();
          }}
        />
      ) : (
        <>
          <DetailsRow
            selectedDay={draft.day}
            storedAt={editing?.occurredAt}
            goalId={draft.goalId}
            hasNote={draft.note.trim() !== ''}
            panel={panel}
            onChange={change}
            onPanel={setPanel}
          />
          {panel === 'pad' && <NumberPad onKey={pressKey} />}
          {panel === 'note' && <NotePanel note={draft.note} onChange={change} onDone={showPad} />}
          {panel === 'goal' && (
            <GoalPanel
              selectedId={draft.goalId}
              keptId={editing?.goalId}
              onSelect={(goalId) => {
                change({ goalId });
                showPad();
              }}
            />
          )}
          <View style={styles.foot}>
            <HelperText centered testID="record-error">
              {error}
            </HelperText>
            <HelperText centered type="info">
              {!error && draft.day !== null && draft.day < historyStart && t('record.beforeWindow')}
            </HelperText>
            <Button
              testID="record-save"
              label={t('common.save')}
              disabled={!canSave}
              loading={busy}
              onPress={save}
            />
          </View>
        </>
      )}
      {unconfirmed && (
        <ConfirmDialog
          title={t('record.largeTitle', { amount: formatYen(draft.amountYen) })}
          body={t('record.largeBody')}
          onCancel={() => setUnconfirmed(null)}
          confirm={{
            label: t('common.save'),
            testID: 'record-confirm',
            onPress: () => {
              setUnconfirmed(null);
              void submit(unconfirmed.saving, onDone);
            },
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ foot: { gap: 6, paddingTop: 6 } });

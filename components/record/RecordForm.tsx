import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Question } from '@/components/ui/Question';
import { Remark } from '@/components/ui/Remark';
import { goBack } from '@/hooks/navigation';
import { useRecordDraft, type RecordParams } from '@/hooks/useRecordDraft';
import { useSelect } from '@/hooks/useStore';
import { useSubmit } from '@/hooks/useSubmit';
import { refOf } from '@/lib/domain/ledger';
import { formatYen, LARGE_AMOUNT } from '@/lib/domain/money';
import { fitsLength, TEXT_LIMITS } from '@/lib/domain/text';
import { useWords } from '@/lib/i18n/useWords';
import { HardwareKeys } from '@/lib/platform/HardwareKeys';
import { selectListedFrom } from '@/lib/store/selectors';
import type { Change } from '@/lib/store/thunks/commit';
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
  const { t } = useWords();
  const { draft, editing, hasTypedNote, change, pressKey } = useRecordDraft(params);
  const { busy, message, submit } = useSubmit();

  const listedFrom = useSelect(selectListedFrom);
  const [panel, setPanel] = useState<Panel>('pad');
  const [unconfirmed, setUnconfirmed] = useState<{ saving: Change } | null>(null);

  useEffect(() => onTypedText(hasTypedNote), [onTypedText, hasTypedNote]);

  const { hint, ...fields } = draft;
  const noteFits = fitsLength(draft.note.trim(), TEXT_LIMITS.note);
  const canSave = draft.amountYen > 0 && noteFits;
  const typing = panel === 'note' || panel === 'category';
  const showPad = () => setPanel('pad');

  function saveWith(saving: Change) {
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
        chosenId={draft.categoryId}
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
            chosenDay={draft.day}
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
              chosenId={draft.goalId}
              keptId={editing?.goalId}
              onChoose={(goalId) => {
                change({ goalId });
                showPad();
              }}
            />
          )}
          <View style={styles.foot}>
            <Remark centred testID="record-error">
              {error}
            </Remark>
            <Remark centred calm>
              {!error && draft.day !== null && draft.day < listedFrom && t('record.beforeWindow')}
            </Remark>
            <ActionButton
              testID="record-save"
              label={t('common.save')}
              disabled={!canSave}
              busy={busy}
              onPress={save}
            />
          </View>
        </>
      )}
      {unconfirmed && (
        <Question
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

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { goBack } from '@/hooks/navigation';
import type { DiscardGuard } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { GUTTER } from '@/lib/theme/tokens';

import { Button } from './Button';
import { DiscardDialog } from './DiscardDialog';
import { HelperText } from './HelperText';
import { layout } from './layout';
import { Page } from './Page';
import { PageFooter } from './PageFooter';
import { InvalidFieldsContext } from './useRevealedOnSubmit';

type Props = {
  title: string;
  /** Test ids are `<name>-save` and `<name>-error`. */
  name: string;
  guard: DiscardGuard;
  saving: boolean;
  /** A reason for failure that belongs to no one field. */
  error: string | null | false;
  onSave: () => unknown;
  children: ReactNode;
};

/** A form with a fixed Cancel and Save. It asks before dropping changes, and shows why Save was refused. */
export function FormPage({ title, name, guard, saving, error, onSave, children }: Props) {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());
  const [attempts, setAttempts] = useState(0);

  useEffect(() => {
    let top = Infinity;
    for (const field of invalidFields) {
      if (!content.current) return;
      field.measureLayout(content.current, (_, y) => {
        top = Math.min(top, y);
        scroller.current?.scrollTo({ y: top, animated: false });
      });
    }
  }, [invalidFields, attempts]);

  async function save() {
    await onSave();
    setAttempts((count) => count + 1);
  }

  return (
    <Page
      title={title}
      onBack={goBack}
      scrollRef={scroller}
      footer={
        <PageFooter>
          <HelperText testID={`${name}-error`}>{error}</HelperText>
          <View style={[layout.row, styles.buttons]}>
            <Button mode="text" label={t('common.cancel')} onPress={goBack} style={layout.shrink} />
            <Button
              testID={`${name}-save`}
              label={t('common.save')}
              loading={saving}
              onPress={save}
              style={styles.save}
            />
          </View>
        </PageFooter>
      }
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
      </View>
      <DiscardDialog guard={guard} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { gap: GUTTER },
  buttons: { justifyContent: 'flex-end' },
  save: { minWidth: 120 },
});

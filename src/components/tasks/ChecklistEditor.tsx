import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { MAX_CHECKLIST_ITEM_COUNT } from '../../domain/limits';
import type { ChecklistLine } from '../../domain/tasks/types';
import { spacing } from '../../theme';
import { BareInput, Field, Icon, IconButton, ListGroup, ListRow, Row } from '../ui';

interface ChecklistEditorProps {
  lines: ChecklistLine[];
  error?: string;
  onChange: (lines: ChecklistLine[]) => void;
}

/** The return key starts the next step, so a list is typed without leaving the keyboard. */
export function ChecklistEditor({ lines, error, onChange }: ChecklistEditorProps) {
  const { t } = useTranslation();
  const [newLineId, setNewLineId] = useState<string | null>(null);
  const isFull = lines.length >= MAX_CHECKLIST_ITEM_COUNT;

  function spliceLines(index: number, removedCount: number, ...addedLines: ChecklistLine[]) {
    onChange([...lines.slice(0, index), ...addedLines, ...lines.slice(index + removedCount)]);
  }

  function insertLine(index: number) {
    const line = { id: createUuid(), text: '' };
    setNewLineId(line.id);
    spliceLines(index, 0, line);
  }

  return (
    <Field
      label={t('tasks.form.checklist')}
      error={error}
      hint={isFull ? t('tasks.issues.tooManySteps') : undefined}
    >
      <ListGroup>
        {lines.map((line, index) => {
          const number = index + 1;
          const previousLine = lines[index - 1];
          return (
            <Row key={line.id} gap="none" style={styles.line}>
              <Icon name="ellipse-outline" color="muted" />
              <BareInput
                label={t('tasks.form.step', { number })}
                placeholder={t('tasks.form.step', { number })}
                autoFocus={line.id === newLineId}
                returnKeyType="next"
                submitBehavior="submit"
                value={line.text}
                onChangeText={text => spliceLines(index, 1, { ...line, text })}
                onSubmitEditing={() => line.text.trim() !== '' && !isFull && insertLine(number)}
                style={styles.input}
              />
              {previousLine && (
                <IconButton
                  icon="arrow-up"
                  color="muted"
                  label={t('tasks.form.moveStepUp', { number })}
                  onPress={() => spliceLines(index - 1, 2, line, previousLine)}
                />
              )}
              <IconButton
                icon="close"
                color="muted"
                label={t('tasks.form.removeStep', { number })}
                onPress={() => spliceLines(index, 1)}
              />
            </Row>
          );
        })}
        <ListRow
          icon="add"
          title={t('tasks.form.addStep')}
          trailing={null}
          disabled={isFull}
          onPress={() => insertLine(lines.length)}
        />
      </ListGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: 14, paddingRight: spacing.xs },
  input: { flex: 1, minWidth: 0, marginLeft: spacing.md, paddingVertical: 14 },
});

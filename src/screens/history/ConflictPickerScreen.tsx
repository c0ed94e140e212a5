import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conflict, Entry } from '../../api/types';
import { ConflictChoice } from '../../components/history/ConflictChoice';
import { TextDifference } from '../../components/history/TextDifference';
import { useFieldText } from '../../components/history/useFieldText';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Header,
  Icon,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Section,
  Stack,
  Text,
  UnavailableScreen,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery, useRecord } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { getEntryTitle } from '../../i18n/entryTexts';
import { getFirstName } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { CONFLICT_TABLES, listOpenConflicts } from '../../repositories/conflictRepository';
import { useWorkspace } from '../../store/contexts';
import { canChangeEntry } from '../../usecases/entries';
import { resolveConflicts } from '../../usecases/history';

function ConflictPicker({ entry, conflicts }: { entry: Entry; conflicts: Conflict[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const { getPerson } = useMembers();
  const getFieldText = useFieldText();
  const [keepsOwnById, setKeepsOwnById] = useState<Record<string, boolean>>({});

  const mayEdit = canChangeEntry(context, entry) && entry.deleted_at === null;
  const keepsOwn = (conflict: Conflict) => mayEdit && (keepsOwnById[conflict.id] ?? true);
  const resolve = useAction(
    async () => {
      await resolveConflicts(context, entry, conflicts, conflicts.filter(keepsOwn));
      navigation.goBack();
    },
    { showsErrorInline: true },
  );

  const header = (
    <Header
      title={t('history.conflict.title')}
      subtitle={getEntryTitle(entry.content)}
      leading="close"
    />
  );
  const [firstConflict] = conflicts;
  if (!firstConflict) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="checkmark-done"
            title={t('history.conflict.none.title')}
            message={t('history.conflict.none.message')}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const summary =
    firstConflict.other_editor_id === context.userId
      ? t('history.conflict.withSelf', { count: conflicts.length })
      : t('history.conflict.withOther', {
          count: conflicts.length,
          name: getFirstName(getPerson(firstConflict.other_editor_id).display_name),
        });
  return (
    <Screen
      header={header}
      footer={
        <Button
          fill
          label={t('history.conflict.keep')}
          isBusy={resolve.isBusy}
          onPress={resolve.run}
        />
      }
    >
      <ScrollContent>
        <Notice
          tone="warning"
          icon="git-compare-outline"
          message={`${summary} ${t('history.conflict.bothKept')}`}
        />
        {!mayEdit && (
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            message={t('history.conflict.readOnly')}
          />
        )}
        {conflicts.map(conflict => {
          const fieldLabel = t(`history.fields.${conflict.field}`);
          const ownText = getFieldText(conflict.content, conflict.field);
          const otherText = getFieldText(entry.content, conflict.field);
          const otherEditor = getPerson(conflict.other_editor_id);
          const chooseSide = (isOwn: boolean) =>
            setKeepsOwnById({ ...keepsOwnById, [conflict.id]: isOwn });
          return (
            <Section key={conflict.id} title={fieldLabel}>
              <Stack role="radiogroup" aria-label={fieldLabel}>
                <ConflictChoice
                  person={context.user}
                  label={t('history.conflict.yours')}
                  editedAt={conflict.client_created_at}
                  isSelected={keepsOwn(conflict)}
                  disabled={!mayEdit}
                  onSelect={() => chooseSide(true)}
                >
                  <TextDifference mode="value" before={otherText} after={ownText} />
                </ConflictChoice>
                <ConflictChoice
                  person={otherEditor}
                  label={
                    otherEditor.id === context.userId
                      ? t('history.conflict.otherDevice')
                      : otherEditor.display_name
                  }
                  editedAt={conflict.other_edited_at}
                  isSelected={!keepsOwn(conflict)}
                  onSelect={() => chooseSide(false)}
                >
                  <TextDifference mode="value" before={ownText} after={otherText} />
                </ConflictChoice>
              </Stack>
            </Section>
          );
        })}
        <ErrorNotice error={resolve.error} />
        <Row>
          <Icon name="checkmark-done" size={18} color="success" />
          <Text variant="caption" color="muted">
            {t('history.conflict.restMerged')}
          </Text>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

export function ConflictPickerScreen({ route }: ScreenProps<'ConflictPicker'>) {
  const { t } = useTranslation();
  const { entryId } = route.params;
  const { data: entry } = useRecord('entry', entryId);
  const { data: conflicts } = useLocalQuery(
    ['conflicts', entryId],
    CONFLICT_TABLES,
    (database, workspaceId) => listOpenConflicts(database, workspaceId, entryId),
  );
  if (entry === null) {
    return <UnavailableScreen title={t('history.conflict.title')} reason="notFound" />;
  }
  return entry && conflicts && <ConflictPicker entry={entry} conflicts={conflicts} />;
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attachment, Task } from '../../api/types';
import { CaptureBar } from '../../components/media/CaptureBar';
import { PhotoStrip } from '../../components/media/PhotoStrip';
import { PercentSlider } from '../../components/tasks/PercentSlider';
import { ToggleButton } from '../../components/tasks/ToggleButton';
import {
  Button,
  Card,
  ErrorNotice,
  Header,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Stack,
  Text,
  TextField,
  UnavailableScreen,
} from '../../components/ui';
import { MAX_TEXT_LENGTH } from '../../domain/limits';
import { countCheckedItems } from '../../domain/tasks/checklist';
import { COMPLETE_PERCENT, isOpen } from '../../domain/tasks/status';
import { useAction } from '../../hooks/useAction';
import { useAttachmentCapture } from '../../hooks/useAttachmentCapture';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useTaskSnapshot } from '../../hooks/useTasks';
import { formatPercent } from '../../i18n/taskTexts';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { addProgress } from '../../usecases/addProgress';

const PRESET_PERCENTS = [25, 50, 75, COMPLETE_PERCENT];

function CompletionNotice({ task }: { task: Task }) {
  const { t } = useTranslation();
  const count = task.checklist.length - countCheckedItems(task.checklist);
  return (
    <Notice
      tone="success"
      message={
        count > 0
          ? t('tasks.progress.completesWithSteps', { count })
          : t('tasks.progress.completes')
      }
    />
  );
}

function ProgressForm({ task, onSaved }: { task: Task; onSaved: () => void }) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const { FileDropTarget } = context.platform;
  const [percent, setPercent] = useState(task.last_progress_percent);
  const [note, setNote] = useState('');
  const [photos, setPhotos] = useState<Attachment[]>([]);
  const capture = useAttachmentCapture(photos.length, photo => setPhotos(list => [...list, photo]));
  const isDirty = percent !== task.last_progress_percent || note.trim() !== '' || photos.length > 0;
  const isNoteTooLong = note.length > MAX_TEXT_LENGTH;
  const completesTask = percent === COMPLETE_PERCENT && isOpen(task);
  const liftGuard = useDiscardGuard(isDirty);

  const save = useAction(
    async () => {
      await addProgress(context, task, { percent, note, photos });
      showToast({
        message: completesTask ? t('tasks.progress.completed') : t('tasks.progress.saved'),
      });
      liftGuard();
      onSaved();
    },
    { showsErrorInline: true },
  );

  return (
    <FileDropTarget isEnabled onFiles={capture.addFiles}>
      <Screen
        header={<Header title={t('tasks.progress.add')} subtitle={task.title} leading="close" />}
        footer={
          <Button
            fill
            label={t('tasks.progress.save')}
            disabled={!isDirty || isNoteTooLong}
            isBusy={save.isBusy || capture.pendingCount > 0}
            onPress={save.run}
          />
        }
      >
        <ScrollContent>
          <ErrorNotice error={save.error} />
          {!isOpen(task) && <Notice tone="warning" message={t('tasks.progress.closed')} />}
          <Card>
            <Stack gap="xs" align="center">
              <Text variant="secondaryStrong" color="secondary" align="center">
                {t('tasks.progress.question')}
              </Text>
              <Text variant="display" isNumeric>
                {formatPercent(percent)}
              </Text>
              <Text variant="caption" color="muted">
                {t('tasks.progress.previous', {
                  percent: formatPercent(task.last_progress_percent),
                })}
              </Text>
            </Stack>
            <PercentSlider percent={percent} onChange={setPercent} />
            <Row role="radiogroup" aria-label={t('tasks.progress.question')}>
              {PRESET_PERCENTS.map(preset => (
                <ToggleButton
                  key={preset}
                  role="radio"
                  label={formatPercent(preset)}
                  isChecked={preset === percent}
                  onPress={() => setPercent(preset)}
                />
              ))}
            </Row>
            {completesTask && <CompletionNotice task={task} />}
          </Card>
          <TextField
            multiline
            label={t('tasks.progress.note')}
            placeholder={t('tasks.progress.notePlaceholder')}
            value={note}
            error={isNoteTooLong ? t('common.tooLong', { limit: MAX_TEXT_LENGTH }) : undefined}
            onChangeText={setNote}
            style={styles.note}
          />
          <PhotoStrip
            attachments={photos}
            pendingCount={capture.pendingCount}
            onChange={setPhotos}
          />
          <CaptureBar capture={capture} />
        </ScrollContent>
      </Screen>
    </FileDropTarget>
  );
}

export function AddProgressScreen({ route, navigation }: ScreenProps<'AddProgress'>) {
  const { t } = useTranslation();
  const task = useTaskSnapshot(route.params.taskId);
  if (task === null) {
    return <UnavailableScreen title={t('tasks.progress.add')} reason="notFound" />;
  }
  return task && <ProgressForm task={task} onSaved={navigation.goBack} />;
}

const styles = StyleSheet.create({ note: { minHeight: 96 } });

import { useFormik } from 'formik';
import { t as translate } from 'i18next';
import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';

import { TrainingSummary } from '../../components/support/SupportBubble';
import {
  Button,
  Card,
  ChoiceRow,
  DateTimeField,
  EmptyState,
  ErrorNotice,
  Field,
  Header,
  ListGroup,
  OfflineNotice,
  Screen,
  ScrollContent,
  SegmentedControl,
  Stack,
  Text,
  TextField,
  type IconName,
} from '../../components/ui';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { removeUnstorableCharacters } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRefreshSupport, type TrainingDetails } from '../../hooks/useSupport';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/contexts';

const DATE_FORMAT = 'YYYY-MM-DD';
const OPTIONAL_PHONE_NUMBER = /^\s*(\+?[\d\s().-]{6,24})?$/;
const TOPICS: { topic: TrainingDetails['topic']; icon: IconName }[] = [
  { topic: 'getting_started', icon: 'book-outline' },
  { topic: 'team', icon: 'people-outline' },
  { topic: 'reports', icon: 'document-text-outline' },
  { topic: 'inventory', icon: 'cube-outline' },
];

type TrainingValues = Omit<TrainingDetails, 'time_zone'> & { notes: string };

function validateTraining({ preferred_date, phone, notes }: TrainingValues) {
  return {
    ...(preferred_date <= moment().format(DATE_FORMAT) && {
      preferred_date: translate('support.training.dateTooEarly'),
    }),
    ...(!OPTIONAL_PHONE_NUMBER.test(phone) && {
      phone: translate('support.training.phoneInvalid'),
    }),
    ...(notes.length > MAX_COMMENT_LENGTH && {
      notes: translate('common.tooLong', { limit: MAX_COMMENT_LENGTH }),
    }),
  };
}

function TrainingForm({ onSent }: { onSent: (training: TrainingDetails) => void }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const refreshSupport = useRefreshSupport();
  const [requestId] = useState(() => createId());

  const send = useAction(
    async ({ notes, ...details }: TrainingValues) => {
      const training = { ...details, phone: details.phone.trim(), time_zone: moment.tz.guess() };
      await api.request('post', '/support/training-requests', {
        body: { id: requestId, text: removeUnstorableCharacters(notes).trim(), training },
      });
      void refreshSupport();
      onSent(training);
    },
    { showsErrorInline: true },
  );
  const form = useFormik<TrainingValues>({
    initialValues: {
      topic: 'getting_started',
      preferred_date: moment().add(1, 'week').format(DATE_FORMAT),
      time_of_day: 'morning',
      phone: '',
      notes: '',
    },
    validate: validateTraining,
    onSubmit: values => send.run(values),
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  useDiscardGuard(form.dirty);

  return (
    <Screen
      header={<Header leading="close" title={t('support.training.title')} />}
      footer={
        <Stack gap="sm" fill>
          <ErrorNotice error={send.error} />
          <Button
            label={t('support.training.send')}
            isBusy={send.isBusy}
            disabled={!isOnline}
            onPress={form.submitForm}
          />
        </Stack>
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('support.training.offline')} />}
        <Text color="secondary">{t('support.training.introduction')}</Text>
        <Field label={t('support.training.topic')}>
          <ListGroup>
            {TOPICS.map(({ topic, icon }) => (
              <ChoiceRow
                key={topic}
                control="radio"
                icon={icon}
                title={t(`support.training.topics.${topic}`)}
                isChecked={form.values.topic === topic}
                onPress={() => form.setFieldValue('topic', topic)}
              />
            ))}
          </ListGroup>
        </Field>
        <DateTimeField
          mode="date"
          label={t('support.training.date')}
          value={form.values.preferred_date}
          onChange={date => form.setFieldValue('preferred_date', date)}
          error={form.errors.preferred_date}
        />
        <SegmentedControl
          label={t('support.training.timeOfDay')}
          options={(['morning', 'afternoon'] as const).map(value => ({
            value,
            label: t(`support.training.timesOfDay.${value}`),
          }))}
          value={form.values.time_of_day}
          onChange={value => form.setFieldValue('time_of_day', value)}
        />
        <TextField
          label={t('support.training.phone')}
          inputMode="tel"
          autoComplete="tel"
          value={form.values.phone}
          onChangeText={form.handleChange('phone')}
          error={errors.phone}
        />
        <TextField
          multiline
          label={t('support.training.notes')}
          placeholder={t('support.training.notesPlaceholder')}
          value={form.values.notes}
          onChangeText={form.handleChange('notes')}
          error={form.errors.notes}
        />
      </ScrollContent>
    </Screen>
  );
}

export function BookTrainingScreen({ navigation }: ScreenProps<'BookTraining'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [sentTraining, setSentTraining] = useState<TrainingDetails | null>(null);

  if (!sentTraining) {
    return <TrainingForm onSent={setSentTraining} />;
  }
  return (
    <Screen
      header={<Header leading="close" title={t('support.training.title')} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('support.training.openChat')}
            onPress={() => navigation.replace('SupportChat')}
          />
          <Button fill label={t('common.done')} onPress={navigation.goBack} />
        </>
      }
    >
      <ScrollContent>
        <Stack gap="none">
          <EmptyState
            icon="checkmark"
            title={t('support.training.sent')}
            message={t('support.training.sentMessage', { email: user.email })}
          />
          <Card>
            <TrainingSummary training={sentTraining} />
          </Card>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSuggestedTitle } from '../../../domain/entries/form';
import {
  createOccurrence,
  getLocalTimestamp,
  moveOccurrence,
} from '../../../domain/entries/occurrence';
import { formatOccurrence } from '../../../i18n/entryTexts';
import { radius, sizes, spacing, useIsWide } from '../../../theme';
import {
  BareInput,
  Button,
  Card,
  DateTimeField,
  FieldError,
  Icon,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
} from '../../ui';
import { useEntryForm } from './useEntryForm';

function OccurrenceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { values, changeValues } = useEntryForm();
  const timestamp = getLocalTimestamp(values.occurred);
  const date = timestamp.slice(0, 10);
  const time = timestamp.slice(11, 16);

  function moveTo(newDate: string, newTime: string) {
    changeValues({ occurred: moveOccurrence(values.occurred, `${newDate}T${newTime}`) });
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('entries.editor.now')}
        onPress={() => changeValues({ occurred: createOccurrence(new Date()) })}
      />
      <Button fill label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('entries.editor.dateAndTime')} onClose={onClose} footer={footer}>
      <Row align="flex-start">
        <Stack fill>
          <DateTimeField
            mode="date"
            label={t('entries.fields.date')}
            value={date}
            onChange={newDate => moveTo(newDate, time)}
          />
        </Stack>
        <Stack fill>
          <DateTimeField
            mode="time"
            label={t('entries.fields.time')}
            value={time}
            onChange={newTime => moveTo(date, newTime)}
          />
        </Stack>
      </Row>
    </Sheet>
  );
}

/** The time, the title and the text. */
export function NoteCard() {
  const { t } = useTranslation();
  const { values, changeValues, getError, getTextProps } = useEntryForm();
  const isWide = useIsWide();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const { error: textError, ...textProps } = getTextProps('text');
  const time = formatOccurrence(values.occurred, { isShort: true });
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${t('entries.editor.dateAndTime')}: ${time}`}
        onPress={() => setIsChoosingTime(true)}
        style={styles.time}
      >
        <Icon name="time-outline" size={18} color="link" />
        <Text variant="secondaryStrong" color="link">
          {time}
        </Text>
      </Touchable>
      <BareInput
        multiline
        // On a phone the keyboard would cover the camera button.
        autoFocus={isWide && !values.title}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        variant="title"
        label={t('entries.fields.title')}
        placeholder={t('entries.fields.title')}
        value={values.title ?? getSuggestedTitle(values)}
        onChangeText={title => changeValues({ title: title.replace(/\n/g, ' ') })}
        style={styles.title}
      />
      <FieldError message={getError('title')} />
      <BareInput
        {...textProps}
        multiline
        placeholder={t('entries.editor.textPlaceholder')}
        style={styles.text}
      />
      <FieldError message={textError} />
      {isChoosingTime && <OccurrenceSheet onClose={() => setIsChoosingTime(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xxs },
  time: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
  title: { paddingTop: spacing.xxs, paddingBottom: spacing.sm },
  text: { minHeight: 70 },
});

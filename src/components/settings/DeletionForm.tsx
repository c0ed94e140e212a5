import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import {
  Button,
  ErrorNotice,
  Header,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  TextField,
} from '../ui';

interface DeletionFormProps {
  title: string;
  warning: string;
  details: string;
  confirmationLabel: string;
  /** What the user types to confirm. */
  expectedText: string;
  keyboardType?: 'email-address';
  onDelete: () => Promise<void>;
  children?: ReactNode;
}

/** A permanent deletion, behind a typed confirmation. */
export function DeletionForm(props: DeletionFormProps) {
  const {
    title,
    warning,
    details,
    confirmationLabel,
    expectedText,
    keyboardType,
    onDelete,
    children,
  } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [typedText, setTypedText] = useState('');
  const deletion = useAction(onDelete, { showsErrorInline: true });
  const isConfirmed = normalizeText(typedText) === normalizeText(expectedText);
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <Button
          fill
          variant="danger"
          label={t('settings.deletion.action')}
          disabled={!isOnline || !isConfirmed}
          isBusy={deletion.isBusy}
          onPress={deletion.run}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <OfflineNotice message={t('settings.needsConnection')} />}
        <Notice tone="warning" title={warning} message={details} />
        {children}
        <TextField
          label={confirmationLabel}
          hint={t('settings.deletion.hint', { text: expectedText })}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType={keyboardType}
          value={typedText}
          onChangeText={setTypedText}
        />
        <ErrorNotice error={deletion.error} />
      </ScrollContent>
    </Screen>
  );
}

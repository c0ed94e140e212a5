import { useFormik } from 'formik';
import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  ErrorNotice,
  Notice,
  OfflineNotice,
  Stack,
  Text,
  TextField,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { getLanguage } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../store/contexts';
import { AuthLayout } from './AuthLayout';
import { CodeStep } from './CodeStep';

export interface SignInExtrasProps {
  /** The address that a code was sent to, or null before that. */
  codeRecipient: string | null;
  onCode: (code: string) => void;
}

interface SignInScreenProps {
  /** True if the server ended the previous session. */
  hasExpired: boolean;
  Extras?: ComponentType<SignInExtrasProps>;
}

const EMAIL_SCHEMA = z.email({ pattern: z.regexes.html5Email }).regex(/@.+\./);

export function SignInScreen({ hasExpired, Extras }: SignInScreenProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { network } = usePlatform();
  const [isConnected, setIsConnected] = useState(true);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  useEffect(() => network.subscribe(state => setIsConnected(state.isConnected)), [network]);

  const requestCode = useAction(
    async (email: string) => {
      await session.requestCode(email, getLanguage());
      setCodeRecipient(email);
    },
    { showsErrorInline: true },
  );
  const form = useFormik({
    initialValues: { email: '' },
    validate: ({ email }) =>
      EMAIL_SCHEMA.safeParse(email.trim()).success ? {} : { email: t('auth.emailInvalid') },
    onSubmit: ({ email }) => requestCode.run(email.trim()),
  });

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} Extras={Extras} onBack={() => setCodeRecipient(null)} />;
  }
  return (
    <AuthLayout title={t('auth.headline')} message={t('auth.introduction')}>
      {hasExpired && <Notice message={t('auth.expired')} />}
      {!isConnected && <OfflineNotice message={t('auth.connectOnce')} />}
      <Stack gap="lg">
        <TextField
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={form.values.email}
          error={form.submitCount > 0 ? form.errors.email : undefined}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={() => form.handleSubmit()}
        />
        <ErrorNotice error={requestCode.error} />
        <Button
          label={t('auth.sendCode')}
          isBusy={requestCode.isBusy}
          disabled={!isConnected}
          onPress={form.handleSubmit}
        />
        <Text variant="caption" color="muted" align="center">
          {t('auth.noPassword')}
        </Text>
      </Stack>
      {Extras && <Extras codeRecipient={null} onCode={() => undefined} />}
    </AuthLayout>
  );
}

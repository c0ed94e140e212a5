import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Stack, TextField } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { getLanguage } from '../../i18n';
import { validateName } from '../../i18n/validateName';
import { useAccount, useSession } from '../../store/contexts';
import { AuthLayout } from './AuthLayout';

/** Asks a new user for their display name. */
export function NameScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const { api } = useAccount();
  const signOut = useSignOut();

  const saveName = useAction(
    async (name: string) =>
      session.setUser(
        await api.request('patch', '/me', {
          body: { display_name: name, language: getLanguage() },
        }),
      ),
    { showsErrorInline: true },
  );
  const form = useFormik({
    initialValues: { name: '' },
    validate({ name }) {
      const error = validateName(name, t('auth.name.required'));
      return error ? { name: error } : {};
    },
    onSubmit: ({ name }) => saveName.run(name),
  });

  return (
    <AuthLayout title={t('auth.name.title')} message={t('auth.name.message')}>
      <Stack gap="lg">
        <TextField
          autoFocus
          label={t('auth.name.label')}
          autoComplete="name"
          autoCapitalize="words"
          value={form.values.name}
          error={form.submitCount > 0 ? form.errors.name : undefined}
          onChangeText={form.handleChange('name')}
          onSubmitEditing={() => form.handleSubmit()}
        />
        <ErrorNotice error={saveName.error} />
        <Button
          label={t('auth.name.submit')}
          isBusy={saveName.isBusy}
          onPress={form.handleSubmit}
        />
        <Button
          variant="link"
          size="compact"
          label={t('auth.signOut.action')}
          onPress={signOut.run}
        />
      </Stack>
    </AuthLayout>
  );
}

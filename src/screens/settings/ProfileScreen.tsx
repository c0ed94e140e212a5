import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { OnlineFormScreen } from '../../components/settings/OnlineFormScreen';
import { useUpdateProfile } from '../../components/settings/useUpdateProfile';
import { Avatar, Field, Row, Text, TextField } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { validateName } from '../../i18n/validateName';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { user, sync } = useAccount();
  const updateProfile = useUpdateProfile();
  const save = useAction(
    async (values: { display_name: string }): Promise<void> => {
      await updateProfile(values);
      // Brings the new name into this device's copies of the member lists.
      void sync.syncNow();
      showToast({ message: t('settings.saved') });
      liftGuard();
      navigation.goBack();
    },
    { showsErrorInline: true },
  );
  const form = useFormik({
    initialValues: { display_name: user.display_name },
    validate({ display_name }) {
      const error = validateName(display_name, t('settings.profile.nameRequired'));
      return error ? { display_name: error } : {};
    },
    onSubmit: values => save.run(values),
  });
  const liftGuard = useDiscardGuard(form.dirty);

  return (
    <OnlineFormScreen
      title={t('settings.profile.title')}
      isDirty={form.dirty}
      save={save}
      onSubmit={form.handleSubmit}
    >
      <Row justify="center">
        <Avatar person={{ id: user.id, ...form.values }} size={84} />
      </Row>
      <TextField
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        value={form.values.display_name}
        error={form.submitCount > 0 ? form.errors.display_name : undefined}
        onChangeText={form.handleChange('display_name')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      <Field label={t('settings.profile.email')} hint={t('settings.profile.emailHint')}>
        <Text selectable>{user.email}</Text>
      </Field>
    </OnlineFormScreen>
  );
}

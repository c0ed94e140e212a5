import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Button, Row, Stack, TextField } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { getLanguage } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { useSession } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { spacing } from '../../theme';
import { AuthLayout } from './AuthLayout';
import type { SignInExtrasProps } from './SignInScreen';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  Extras?: ComponentType<SignInExtrasProps>;
  onBack: () => void;
}

export function CodeStep({ email, Extras, onBack }: CodeStepProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [code, setCode] = useState('');

  const verifyCode = useAction(
    (digits: string) => session.verifyCode(email, digits, getLanguage()),
    { showsErrorInline: true },
  );
  const resendCode = useAction(async () => {
    await session.requestCode(email, getLanguage());
    setCode('');
    showToast({ message: t('auth.code.resent') });
  });

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }
  }, [onBack]);

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      verifyCode.run(digits);
    }
  }

  const isComplete = code.length === CODE_LENGTH;
  return (
    <AuthLayout title={t('auth.code.title')} message={t('auth.code.message', { email })}>
      <Stack gap="lg">
        <TextField
          autoFocus
          label={t('auth.code.label')}
          variant="tabTitle"
          placeholder="000000"
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={verifyCode.error && isComplete ? describeError(verifyCode.error) : undefined}
          onChangeText={changeCode}
          style={styles.code}
        />
        <Button
          label={t('auth.code.submit')}
          isBusy={verifyCode.isBusy}
          disabled={!isComplete}
          onPress={() => verifyCode.run(code)}
        />
        <Row justify="space-between" wrap style={styles.links}>
          <Button
            variant="link"
            size="compact"
            label={t('auth.code.changeEmail')}
            onPress={onBack}
          />
          <Button
            variant="link"
            size="compact"
            label={t('auth.code.resend')}
            isBusy={resendCode.isBusy}
            onPress={resendCode.run}
          />
        </Row>
      </Stack>
      {Extras && <Extras codeRecipient={email} onCode={changeCode} />}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  code: { textAlign: 'center', letterSpacing: spacing.md, fontVariant: ['tabular-nums'] },
  links: { marginHorizontal: -spacing.sm },
});

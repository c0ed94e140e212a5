import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark, Button, Row, Screen, Stack, Text } from '../../components/ui';
import { getLanguage } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { useSettingsStore } from '../../store/settingsStore';
import { createStyles, spacing, useIsWide } from '../../theme';
import { SunriseScene } from './SunriseScene';

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the steps before the workspace picker. */
export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const { privacyUrl, termsUrl } = usePlatform().config;

  function switchLanguage() {
    useSettingsStore.setState({ language: getLanguage() === 'es' ? 'en' : 'es' });
  }

  return (
    <Screen background="surface">
      <Row gap="none" align="stretch" fill role="main">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.form}
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <Stack gap="xl" style={[styles.steps, isWide && styles.centered]}>
            <BrandMark size={64} />
            <Stack>
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text color="secondary">{message}</Text>
            </Stack>
            {children}
          </Stack>
          <Row justify="space-between" wrap style={styles.links}>
            <Button
              variant="link"
              size="compact"
              icon="language-outline"
              label={t('auth.otherLanguage')}
              onPress={switchLanguage}
            />
            <Row gap="none">
              {privacyUrl ? (
                <Button
                  variant="link"
                  size="compact"
                  label={t('auth.privacy')}
                  onPress={() => Linking.openURL(privacyUrl)}
                />
              ) : null}
              {termsUrl ? (
                <Button
                  variant="link"
                  size="compact"
                  label={t('auth.terms')}
                  onPress={() => Linking.openURL(termsUrl)}
                />
              ) : null}
            </Row>
          </Row>
        </ScrollView>
        {isWide && (
          <View style={styles.scene}>
            <SunriseScene />
          </View>
        )}
      </Row>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  form: { flex: 1 },
  scene: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  steps: { flexGrow: 1, paddingTop: spacing.xxxl, paddingBottom: spacing.xl },
  centered: { justifyContent: 'center' },
  links: { marginHorizontal: -spacing.sm, marginBottom: spacing.sm },
}));

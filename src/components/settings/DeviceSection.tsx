import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../api/types';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { applyLanguage, getLanguage } from '../../i18n';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../store/feedbackStore';
import { useSettingsStore } from '../../store/settingsStore';
import { ListGroup, ListRow, OptionSheet, Section } from '../ui';
import { SyncNowRow } from './SyncNowRow';
import { useUpdateProfile } from './useUpdateProfile';

/** Each language is named in itself, so that its speakers find it. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
const APPEARANCES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function DeviceSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { deviceLocale } = usePlatform();
  const isOnline = useIsOnline();
  const updateProfile = useUpdateProfile();
  const language = useSettingsStore(settings => settings.language);
  const appearance = useSettingsStore(settings => settings.appearance);
  const [openSheet, setOpenSheet] = useState<'language' | 'appearance' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getLanguageName = (value: Language | null) =>
    value ? LANGUAGE_NAMES[value] : t('settings.language.system');

  const changeLanguage = useAction(async (newLanguage: Language | null) => {
    useSettingsStore.setState({ language: newLanguage });
    applyLanguage(newLanguage, deviceLocale);
    // The profile's language is that of the user's emails.
    if (isOnline) {
      await updateProfile({ language: getLanguage() });
    } else {
      showToast({ message: t('settings.language.emailsUnchanged', { lng: getLanguage() }) });
    }
  });

  return (
    <Section title={t('settings.sections.device')}>
      <ListGroup>
        <ListRow
          icon="language-outline"
          title={t('settings.language.title')}
          value={getLanguageName(language)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="contrast-outline"
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <SyncNowRow />
        <ListRow
          icon="cloud-done-outline"
          title={t('settings.rows.syncStatus')}
          onPress={() => navigate('SyncStatus')}
        />
        <ListRow
          icon="server-outline"
          title={t('settings.storage.title')}
          onPress={() => navigate('Storage')}
        />
      </ListGroup>
      {openSheet === 'language' && (
        <OptionSheet<Language | null>
          title={t('settings.language.title')}
          options={([null, 'en', 'es'] as const).map(value => ({
            value,
            label: getLanguageName(value),
          }))}
          selectedValues={[language]}
          onSelect={changeLanguage.run}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance.title')}
          options={APPEARANCES.map(option => ({
            ...option,
            label: t(`settings.appearance.${option.value}`),
          }))}
          selectedValues={[appearance]}
          onSelect={value => useSettingsStore.setState({ appearance: value })}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

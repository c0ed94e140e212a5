import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadSupportReplies } from '../../hooks/useSupport';
import { useAccount } from '../../store/contexts';
import { ListGroup, ListRow, Pill, Section } from '../ui';
import { ExternalLinkRow } from './ExternalLinkRow';

export function HelpSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, platform } = useAccount();
  const { privacyUrl, termsUrl } = platform.config;
  const replyCount = useUnreadSupportReplies().length;
  return (
    <Section title={t('settings.sections.help')}>
      <ListGroup>
        <ListRow
          icon="chatbubbles-outline"
          title={t('settings.rows.support')}
          trailing={
            replyCount > 0 ? (
              <Pill tone="info" label={t('settings.unreadReplies', { count: replyCount })} />
            ) : undefined
          }
          onPress={() => navigate('SupportChat')}
        />
        <ListRow
          icon="school-outline"
          title={t('settings.rows.training')}
          onPress={() => navigate('BookTraining')}
        />
        {user.is_support_staff && (
          <ListRow
            icon="file-tray-full-outline"
            title={t('settings.rows.supportInbox')}
            onPress={() => navigate('SupportInbox')}
          />
        )}
        {privacyUrl ? (
          <ExternalLinkRow
            icon="shield-checkmark-outline"
            title={t('settings.rows.privacy')}
            url={privacyUrl}
          />
        ) : null}
        {termsUrl ? (
          <ExternalLinkRow icon="reader-outline" title={t('settings.rows.terms')} url={termsUrl} />
        ) : null}
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          onPress={() => navigate('About')}
        />
      </ListGroup>
    </Section>
  );
}

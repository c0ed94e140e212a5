import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeviceSection } from '../../components/settings/DeviceSection';
import { HelpSection } from '../../components/settings/HelpSection';
import { WorkspaceSection } from '../../components/settings/WorkspaceSection';
import { TabHeader } from '../../components/shell/TabHeader';
import { Avatar, ListGroup, ListRow, Screen, ScrollContent, Section } from '../../components/ui';
import { useSignOut } from '../../hooks/useSignOut';
import { useWorkspace } from '../../store/contexts';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, can } = useWorkspace();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar person={user} size={48} />}
            title={user.display_name}
            subtitle={user.email}
            onPress={() => navigate('Profile')}
          />
        </ListGroup>
        <WorkspaceSection />
        <DeviceSection />
        <HelpSection />
        <Section title={t('settings.sections.account')}>
          <ListGroup>
            <ListRow
              icon="phone-portrait-outline"
              title={t('settings.devices.title')}
              onPress={() => navigate('Devices')}
            />
            <ListRow
              icon="log-out-outline"
              title={t('auth.signOut.action')}
              trailing={null}
              onPress={signOut.run}
            />
          </ListGroup>
        </Section>
        <ListGroup>
          {can('delete_workspace') && (
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('settings.deleteWorkspace.title')}
              onPress={() => navigate('DeleteWorkspace')}
            />
          )}
          <ListRow
            isDestructive
            icon="person-remove-outline"
            title={t('settings.deleteAccount.title')}
            onPress={() => navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}

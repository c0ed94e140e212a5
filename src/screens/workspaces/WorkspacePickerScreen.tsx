import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import type { Workspace } from '../../api/types';
import { LeaveWorkspaceButton } from '../../components/members/LeaveWorkspaceButton';
import { ReceivedInvitations } from '../../components/members/ReceivedInvitations';
import { OrphanedWork } from '../../components/sync/OrphanedWork';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  ListGroup,
  ListRow,
  OfflineNotice,
  Row,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
} from '../../components/ui';
import { WorkspaceLogo } from '../../components/workspaces/WorkspaceLogo';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { usePullToSync, useSyncStatus } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { useAccount } from '../../store/contexts';
import { getCurrentPlan } from '../../domain/plans';

function WorkspaceRow({ workspace }: { workspace: Workspace }) {
  const { t } = useTranslation();
  const { currentWorkspace, selectWorkspace } = useAccount();
  const openWorkspace = useAction(() => selectWorkspace(workspace.id));
  const isCurrent = workspace.id === currentWorkspace?.id;
  return (
    <Row gap="none">
      <View style={styles.fill}>
        <ListRow
          leading={<WorkspaceLogo workspace={workspace} size={44} />}
          title={workspace.name}
          subtitle={`${t(`common.roles.${workspace.role}`)} · ${t(`common.plans.${getCurrentPlan(workspace)}`)}`}
          trailing={
            isCurrent ? (
              <Icon
                name="checkmark-circle"
                size={24}
                color="link"
                label={t('workspaces.current')}
              />
            ) : undefined
          }
          onPress={openWorkspace.run}
        />
      </View>
      <LeaveWorkspaceButton workspace={workspace} />
    </Row>
  );
}

export function WorkspacePickerScreen({ navigation, route }: ScreenProps<'WorkspacePicker'>) {
  const { t } = useTranslation();
  const { user, workspaces, currentWorkspace } = useAccount();
  const isOnline = useSyncStatus(status => status.isOnline);
  const hasSynced = useSyncStatus(status => status.lastSyncedAt !== null);
  const signOut = useSignOut();
  const pullToSync = usePullToSync();

  return (
    <Screen
      header={
        <Header
          title={t('workspaces.title')}
          subtitle={user.email}
          leading={currentWorkspace ? 'back' : 'none'}
        >
          <Button
            variant="link"
            size="compact"
            label={t('auth.signOut.action')}
            onPress={signOut.run}
          />
        </Header>
      }
      footer={
        <Button
          fill
          variant={workspaces.length > 0 ? 'secondary' : 'primary'}
          icon="add"
          label={t('workspaces.create')}
          onPress={() => navigation.navigate('NewWorkspace')}
        />
      }
    >
      <ScrollContent refreshControl={<RefreshControl {...pullToSync} />}>
        {!isOnline && <OfflineNotice message={t('workspaces.offline')} />}
        <ReceivedInvitations linkedInvitationId={route.params?.invitationId} />
        <OrphanedWork />
        {workspaces.length > 0 && (
          <Section title={t('workspaces.yours')}>
            <ListGroup>
              {workspaces.map(workspace => (
                <WorkspaceRow key={workspace.id} workspace={workspace} />
              ))}
            </ListGroup>
          </Section>
        )}
        {workspaces.length === 0 &&
          (isOnline && !hasSynced ? (
            <SkeletonList rowCount={2} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('workspaces.empty.title')}
              message={t('workspaces.empty.message')}
            />
          ))}
        {!currentWorkspace && isOnline && (
          <Button
            variant="dangerLink"
            size="compact"
            label={t('workspaces.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
            style={styles.deleteAccount}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  deleteAccount: { alignSelf: 'center', marginTop: 'auto' },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import type { Member, Role } from '../../api/types';
import { InviteButton } from '../../components/members/InviteButton';
import { MemberSections } from '../../components/members/MemberSections';
import { PendingInvitations } from '../../components/members/PendingInvitations';
import { useDescribeLogbooks } from '../../components/members/useDescribeLogbooks';
import {
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
  Text,
  TextField,
  UnavailableScreen,
  type IconName,
} from '../../components/ui';
import { normalizeText } from '../../domain/text';
import { useMemberSyncTimes } from '../../hooks/useMemberActions';
import { useMembers } from '../../hooks/useMembers';
import { useIsOnline, usePullToSync } from '../../hooks/useSyncStatus';
import { formatTimeAgo } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';

const SEARCH_THRESHOLD = 12;
const ROLES: { role: Role; icon: IconName }[] = [
  { role: 'owner', icon: 'key-outline' },
  { role: 'admin', icon: 'shield-checkmark-outline' },
  { role: 'member', icon: 'create-outline' },
  { role: 'viewer', icon: 'eye-outline' },
];

function getRoleIndex(member: Member): number {
  return ROLES.findIndex(({ role }) => role === member.role);
}

function RoleGuide() {
  const { t } = useTranslation();
  return (
    <Section title={t('members.sections.roles')}>
      <ListGroup>
        {ROLES.map(({ role, icon }) => (
          <ListRow
            key={role}
            icon={icon}
            title={t(`common.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
          />
        ))}
        <ListRow
          icon="book-outline"
          title={t('members.collaborator')}
          subtitle={t('members.collaboratorDescription')}
        />
      </ListGroup>
    </Section>
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const { workspace, userId, can } = useWorkspace();
  const { members, isSolo } = useMembers();
  const syncTimes = useMemberSyncTimes();
  const describeLogbooks = useDescribeLogbooks();
  const isOnline = useIsOnline();
  const pullToSync = usePullToSync();
  const [query, setQuery] = useState('');

  if (!can('manage_members')) {
    return <UnavailableScreen title={t('members.title')} reason="notAllowed" />;
  }

  const matches = members
    .filter(member =>
      normalizeText(`${member.display_name} ${member.email}`).includes(normalizeText(query)),
    )
    .sort((first, second) => getRoleIndex(first) - getRoleIndex(second));

  function describeLastSync(member: Member): string {
    const syncedAt = syncTimes.get(member.id);
    if (member.id === userId || syncedAt === undefined) {
      return member.email;
    }
    return syncedAt
      ? t('members.lastSync', { time: formatTimeAgo(syncedAt) })
      : t('members.neverSynced');
  }

  function describeMember(member: Member): string {
    return member.logbook_ids
      ? `${describeLogbooks(member.logbook_ids)}\n${describeLastSync(member)}`
      : describeLastSync(member);
  }

  return (
    <Screen
      header={<Header title={t('members.title')} subtitle={workspace.name} />}
      footer={<InviteButton />}
    >
      <ScrollContent refreshControl={<RefreshControl {...pullToSync} />}>
        {!isOnline && <OfflineNotice message={t('members.offline')} />}
        {members.length === 0 && <SkeletonList rowCount={2} />}
        {members.length > SEARCH_THRESHOLD && (
          <TextField
            hidesLabel
            icon="search-outline"
            label={t('members.search')}
            placeholder={t('members.search')}
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        )}
        {query !== '' && matches.length === 0 && (
          <Text color="muted" align="center">
            {t('common.noMatches')}
          </Text>
        )}
        <MemberSections members={matches} describeMember={describeMember} />
        {isSolo && workspace.usage.member_count === 0 && (
          <Notice
            icon="people-outline"
            title={t('members.solo.title')}
            message={t('members.solo.message')}
          />
        )}
        <PendingInvitations />
        <RoleGuide />
      </ScrollContent>
    </Screen>
  );
}

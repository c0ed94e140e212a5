import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { InviteButton } from '../../components/members/InviteButton';
import { MemberSections } from '../../components/members/MemberSections';
import { PendingInvitations } from '../../components/members/PendingInvitations';
import { useDescribeLogbooks } from '../../components/members/useDescribeLogbooks';
import {
  Avatar,
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
  UnavailableScreen,
} from '../../components/ui';
import { canReadLogbook, isCollaborator } from '../../domain/members/grants';
import { useAction } from '../../hooks/useAction';
import { useRecord, useRecordMap } from '../../hooks/useLocalQuery';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useMembers } from '../../hooks/useMembers';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

/** The collaborators on other logbooks, each of whom one press adds to `logbookId`. */
function OtherCollaborators({ logbookId }: { logbookId: string }) {
  const { t } = useTranslation();
  const { members } = useMembers();
  const { updateMember } = useMemberActions();
  const logbooksById = useRecordMap('logbook');
  const describeLogbooks = useDescribeLogbooks();
  const isOnline = useIsOnline();
  const collaborators = members.filter(member => !canReadLogbook(member, logbookId));

  const grantAccess = useAction(async (member: Member) => {
    const currentIds = member.logbook_ids?.filter(id => logbooksById.has(id)) ?? [];
    await updateMember(member.id, {
      role: member.role === 'viewer' ? 'viewer' : 'member',
      logbook_ids: [...currentIds, logbookId],
    });
    showToast({ message: t('members.accessSaved', { name: member.display_name }) });
  });

  if (collaborators.length === 0) {
    return null;
  }
  return (
    <Section title={t('members.logbook.otherCollaborators')}>
      <ListGroup>
        {collaborators.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar person={member} />}
            title={member.display_name}
            subtitle={describeLogbooks(member.logbook_ids ?? [])}
            actionLabel={t('members.logbook.grantAccess')}
            disabled={!isOnline || grantAccess.isBusy}
            onPress={() => grantAccess.run(member)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function LogbookAccessScreen({ route }: ScreenProps<'LogbookAccess'>) {
  const { logbookId } = route.params;
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { data: logbook } = useRecord('logbook', logbookId);
  const readers = useMembers().listLogbookMembers(logbookId);
  const isOnline = useIsOnline();
  const describeLogbooks = useDescribeLogbooks();
  const canManage = can('manage_members');

  if (logbook === null) {
    return <UnavailableScreen title={t('members.logbook.title')} reason="notFound" />;
  }

  return (
    <Screen
      header={<Header title={t('members.logbook.title')} subtitle={logbook?.name} />}
      footer={canManage && <InviteButton logbookId={logbookId} />}
    >
      <ScrollContent>
        {canManage && !isOnline && <OfflineNotice message={t('members.offline')} />}
        {readers.length === 0 && <SkeletonList rowCount={2} />}
        {canManage && !readers.some(isCollaborator) && (
          <Notice
            icon="book-outline"
            title={t('members.logbook.shareTitle')}
            message={t('members.logbook.shareMessage')}
          />
        )}
        <MemberSections
          members={readers}
          describeMember={member =>
            member.logbook_ids ? describeLogbooks(member.logbook_ids) : t('members.allLogbooks')
          }
        />
        {canManage && <PendingInvitations logbookId={logbookId} />}
        {canManage && <OtherCollaborators logbookId={logbookId} />}
      </ScrollContent>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { canReadLogbook } from '../../domain/members/grants';
import { hasPermission } from '../../domain/permissions';
import { useAction } from '../../hooks/useAction';
import { useMemberActions } from '../../hooks/useMemberActions';
import { useMembers } from '../../hooks/useMembers';
import { useOpenTasks } from '../../hooks/useTasks';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { Avatar, Button, ErrorNotice, Notice, OptionSheet, SelectField, Sheet } from '../ui';

interface RemoveMemberSheetProps {
  member: Member;
  onRemoved: () => void;
  onClose: () => void;
}

/** Confirms a removal, and asks who takes the member's open tasks. */
export function RemoveMemberSheet({ member, onRemoved, onClose }: RemoveMemberSheetProps) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { members } = useMembers();
  const { removeMember } = useMemberActions();
  const { data: openTasks = [] } = useOpenTasks();
  const [recipientId, setRecipientId] = useState<string | null>(userId);
  const [isChoosingRecipient, setIsChoosingRecipient] = useState(false);

  const tasks = openTasks.filter(task => task.assignee_id === member.id);
  const candidates = members.filter(
    candidate =>
      candidate.id !== member.id &&
      hasPermission(candidate.role, 'work_on_tasks') &&
      tasks.every(task => canReadLogbook(candidate, task.logbook_id)),
  );
  const recipient = candidates.find(candidate => candidate.id === recipientId);
  const question = t('members.removal.taskRecipient', { count: tasks.length });

  const remove = useAction(
    async () => {
      await removeMember(member.id, recipient?.id ?? null);
      onRemoved();
      showToast({ message: t('members.removal.done', { name: member.display_name }) });
    },
    { showsErrorInline: true },
  );

  return (
    <Sheet
      title={t('members.removal.title', { name: member.display_name })}
      subtitle={t('members.removal.message')}
      onClose={onClose}
      footer={
        <>
          <Button fill variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button
            fill
            variant="danger"
            label={t('members.removal.confirm')}
            isBusy={remove.isBusy}
            onPress={remove.run}
          />
        </>
      }
    >
      <Notice tone="neutral" message={t('members.removal.unsyncedWork')} />
      {tasks.length > 0 && (
        <SelectField
          label={question}
          value={recipient?.display_name ?? t('members.removal.nobody')}
          leading={recipient && <Avatar person={recipient} size={28} />}
          onPress={() => setIsChoosingRecipient(true)}
        />
      )}
      <ErrorNotice error={remove.error} />
      {isChoosingRecipient && (
        <OptionSheet
          title={question}
          options={[
            ...candidates.map(candidate => ({
              value: candidate.id,
              label: candidate.display_name,
              leading: <Avatar person={candidate} size={28} />,
            })),
            { value: null, label: t('members.removal.nobody') },
          ]}
          selectedValues={[recipientId]}
          onSelect={setRecipientId}
          onClose={() => setIsChoosingRecipient(false)}
        />
      )}
    </Sheet>
  );
}

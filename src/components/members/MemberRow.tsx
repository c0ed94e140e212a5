import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../api/types';
import { useWorkspace } from '../../store/contexts';
import type { Tone } from '../../theme';
import { Avatar, ListRow, Pill } from '../ui';

const ROLE_TONES: Record<Role, Tone> = {
  owner: 'violet',
  admin: 'info',
  member: 'neutral',
  viewer: 'neutral',
};

interface MemberRowProps {
  member: Member;
  subtitle?: string;
  /** Called when an admin presses a member other than the owner. */
  onEdit: (member: Member) => void;
}

export function MemberRow({ member, subtitle, onEdit }: MemberRowProps) {
  const { t } = useTranslation();
  const { userId, can } = useWorkspace();
  const isEditable = can('manage_members') && member.role !== 'owner';
  const name = member.display_name || member.email;
  return (
    <ListRow
      leading={<Avatar person={{ id: member.id, display_name: name }} />}
      title={member.id === userId ? t('members.you', { name }) : name}
      subtitle={subtitle}
      trailing={
        <Pill
          label={t(`common.roles.${member.role}`)}
          tone={ROLE_TONES[member.role]}
          trailingIcon={isEditable ? 'chevron-down' : undefined}
        />
      }
      onPress={isEditable ? () => onEdit(member) : undefined}
    />
  );
}

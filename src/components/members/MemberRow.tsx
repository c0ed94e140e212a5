import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Member, Role } from '../../api/types';
import { useWorkspace } from '../../store/contexts';
import type { Tone } from '../../theme';
import { Avatar, ListRow, Pill } from '../ui';

/** On a narrower screen, or with larger text, the role goes under the name. */
const MIN_WIDTH_FOR_PILL = 340;
const ROLE_TONES: Record<Role, Tone> = {
  owner: 'violet',
  admin: 'info',
  member: 'neutral',
  viewer: 'neutral',
};

interface MemberRowProps {
  member: Member;
  subtitle: string;
  /** Called when an admin presses a member other than the owner. */
  onEdit: (member: Member) => void;
}

export function MemberRow({ member, subtitle, onEdit }: MemberRowProps) {
  const { t } = useTranslation();
  const { userId, can } = useWorkspace();
  const isEditable = can('manage_members') && member.role !== 'owner';
  const name = member.display_name || member.email;
  const roleName = t(`common.roles.${member.role}`);
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForPill = width / fontScale >= MIN_WIDTH_FOR_PILL;
  return (
    <ListRow
      leading={<Avatar person={{ id: member.id, display_name: name }} />}
      title={member.id === userId ? t('members.you', { name }) : name}
      subtitle={hasRoomForPill ? subtitle : `${roleName}\n${subtitle}`}
      trailing={
        hasRoomForPill ? (
          <Pill
            label={roleName}
            tone={ROLE_TONES[member.role]}
            trailingIcon={isEditable ? 'chevron-down' : undefined}
          />
        ) : undefined
      }
      onPress={isEditable ? () => onEdit(member) : undefined}
    />
  );
}

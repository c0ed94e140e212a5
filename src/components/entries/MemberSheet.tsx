import { useMembers } from '../../hooks/useMembers';
import { Avatar, IconTile, OptionSheet } from '../ui';

const AVATAR_SIZE = 32;

interface MemberSheetProps {
  title: string;
  /** Names the choice of no member. */
  emptyLabel: string;
  /** Offers only those who can see this logbook. */
  logbookId?: string;
  userId: string | null;
  onChange: (userId: string | null) => void;
  onClose: () => void;
}

/** Picks one member, or none. */
export function MemberSheet(props: MemberSheetProps) {
  const { title, emptyLabel, logbookId, userId, onChange, onClose } = props;
  const { members, listLogbookMembers } = useMembers();
  const emptyIcon = <IconTile name="people-outline" tone="neutral" size={AVATAR_SIZE} />;
  return (
    <OptionSheet<string | null>
      title={title}
      options={[
        { value: null, label: emptyLabel, leading: emptyIcon },
        ...(logbookId ? listLogbookMembers(logbookId) : members).map(member => ({
          value: member.id,
          label: member.display_name,
          leading: <Avatar person={member} size={AVATAR_SIZE} />,
        })),
      ]}
      selectedValues={[userId]}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

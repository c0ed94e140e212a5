import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { isCollaborator } from '../../domain/members/grants';
import { ListGroup, Section } from '../ui';
import { MemberAccessSheet } from './MemberAccessSheet';
import { MemberRow } from './MemberRow';

interface MemberSectionsProps {
  members: Member[];
  describeMember: (member: Member) => string;
}

/** Lists `members` as the team and the collaborators. An admin presses a row to change its access. */
export function MemberSections({ members, describeMember }: MemberSectionsProps) {
  const { t } = useTranslation();
  const [editedMember, setEditedMember] = useState<Member | null>(null);
  const sections = [
    { name: 'team', people: members.filter(member => !isCollaborator(member)) },
    { name: 'collaborators', people: members.filter(isCollaborator) },
  ] as const;

  return (
    <>
      {sections
        .filter(({ people }) => people.length > 0)
        .map(({ name, people }) => (
          <Section key={name} title={t(`members.sections.${name}`, { total: people.length })}>
            <ListGroup>
              {people.map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  subtitle={describeMember(member)}
                  onEdit={setEditedMember}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      {editedMember && (
        <MemberAccessSheet member={editedMember} onClose={() => setEditedMember(null)} />
      )}
    </>
  );
}

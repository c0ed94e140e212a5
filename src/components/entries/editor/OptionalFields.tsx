import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembers } from '../../../hooks/useMembers';
import { hasPermission } from '../../../domain/permissions';
import { useWorkspace } from '../../../store/contexts';
import { TagList } from '../../tags/TagList';
import { TagPickerSheet } from '../../tags/TagPickerSheet';
import { Avatar, AvatarStack, FieldError, ListGroup, OptionSheet } from '../../ui';
import { FactRow, PersonValue } from '../FactRow';
import { MemberSheet } from '../MemberSheet';
import { MoneyFields } from './MoneyFields';
import { useEntryForm } from './useEntryForm';

/** The rarer fields, each collapsed to one row. */
export function OptionalFields({ logbookId }: { logbookId: string }) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const { isSolo, getPerson, listLogbookMembers } = useMembers();
  const { values, changeValues, getError } = useEntryForm();
  const [openSheet, setOpenSheet] = useState<'tags' | 'responsible' | 'signers' | null>(null);
  const { tags, responsible_id: responsibleId, signer_ids: signerIds } = values;
  const signers = listLogbookMembers(logbookId).filter(
    member => member.id !== userId && hasPermission(member.role, 'sign'),
  );
  const closeSheet = () => setOpenSheet(null);

  function toggleSigner(signerId: string) {
    const otherIds = signerIds.filter(id => id !== signerId);
    changeValues({ signer_ids: signerIds.includes(signerId) ? otherIds : [...otherIds, signerId] });
  }

  return (
    <>
      <ListGroup>
        <FactRow
          icon="pricetags-outline"
          label={t('tags.title')}
          actionLabel={t('common.add')}
          onPress={() => setOpenSheet('tags')}
        >
          {tags.length > 0 && <TagList tags={tags} />}
        </FactRow>
        {(!isSolo || responsibleId) && (
          <FactRow
            icon="person-outline"
            label={t('entries.fields.responsible')}
            actionLabel={t('entries.editor.choose')}
            onPress={() => setOpenSheet('responsible')}
          >
            {responsibleId && <PersonValue userId={responsibleId} />}
          </FactRow>
        )}
        <MoneyFields />
        {signers.length > 0 && (
          <FactRow
            icon="ribbon-outline"
            label={t('entries.editor.requestSignature')}
            actionLabel={t('entries.editor.choose')}
            onPress={() => setOpenSheet('signers')}
          >
            {signerIds.length > 0 && <AvatarStack people={signerIds.map(getPerson)} />}
          </FactRow>
        )}
      </ListGroup>
      <FieldError message={getError('tags')} />
      {openSheet === 'tags' && (
        <TagPickerSheet
          selectedTags={tags}
          onChange={newTags => changeValues({ tags: newTags })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'responsible' && (
        <MemberSheet
          title={t('entries.fields.responsible')}
          emptyLabel={t('entries.editor.nobody')}
          logbookId={logbookId}
          userId={responsibleId}
          onChange={newId => changeValues({ responsible_id: newId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'signers' && (
        <OptionSheet
          allowsMultiple
          title={t('entries.editor.requestSignature')}
          subtitle={t('entries.editor.requestSignatureHint')}
          options={signers.map(member => ({
            value: member.id,
            label: member.display_name,
            leading: <Avatar person={member} size={32} />,
          }))}
          selectedValues={signerIds}
          onSelect={toggleSigner}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

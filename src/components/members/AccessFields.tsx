import { useTranslation } from 'react-i18next';

import { GRANTABLE_ROLES, type AccessGrant } from '../../domain/members/grants';
import { useRecords } from '../../hooks/useLocalQuery';
import { ChoiceRow, Field, ListGroup } from '../ui';

interface AccessFieldsProps {
  value: AccessGrant;
  onChange: (grant: AccessGrant) => void;
  /** Leaves out the admin role and the access to every logbook. */
  isForCollaborator?: boolean;
  disabled?: boolean;
}

/** Chooses a role and its logbooks, for an invitation or a member. */
export function AccessFields({ value, onChange, isForCollaborator, disabled }: AccessFieldsProps) {
  const { t } = useTranslation();
  const { data: logbooks = [] } = useRecords('logbook');
  const chosenIds = value.logbook_ids;
  const roles = GRANTABLE_ROLES.filter(role => !isForCollaborator || role !== 'admin');
  const sortedLogbooks = [...logbooks].sort((first, second) =>
    first.name.localeCompare(second.name),
  );

  function toggleLogbook(ids: string[], logbookId: string) {
    const newIds = ids.includes(logbookId)
      ? ids.filter(id => id !== logbookId)
      : [...ids, logbookId];
    onChange({ ...value, logbook_ids: newIds });
  }

  return (
    <>
      <Field label={t('members.role')}>
        <ListGroup>
          {roles.map(role => (
            <ChoiceRow
              key={role}
              control="radio"
              title={t(`common.roles.${role}`)}
              subtitle={t(`members.roleDescriptions.${role}`)}
              isChecked={value.role === role}
              disabled={disabled}
              onPress={() => onChange({ role, logbook_ids: role === 'admin' ? null : chosenIds })}
            />
          ))}
        </ListGroup>
      </Field>
      {value.role !== 'admin' && (logbooks.length > 0 || chosenIds !== null) && (
        <Field
          label={t('common.tabs.logbooks')}
          error={chosenIds?.length === 0 ? t('members.chooseLogbook') : undefined}
        >
          <ListGroup>
            {!isForCollaborator && (
              <ChoiceRow
                control="switch"
                title={t('members.allLogbooks')}
                subtitle={t('members.allLogbooksHint')}
                isChecked={chosenIds === null}
                disabled={disabled}
                onPress={() => onChange({ ...value, logbook_ids: chosenIds === null ? [] : null })}
              />
            )}
            {chosenIds !== null &&
              sortedLogbooks.map(logbook => (
                <ChoiceRow
                  key={logbook.id}
                  control="checkbox"
                  title={logbook.name}
                  value={logbook.archived ? t('members.archived') : undefined}
                  isChecked={chosenIds.includes(logbook.id)}
                  disabled={disabled}
                  onPress={() => toggleLogbook(chosenIds, logbook.id)}
                />
              ))}
          </ListGroup>
        </Field>
      )}
    </>
  );
}

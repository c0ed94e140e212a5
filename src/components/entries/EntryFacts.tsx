import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EntryContent } from '../../api/types';
import { useTask } from '../../hooks/useTasks';
import { listEntryFacts, type FactName } from '../../i18n/entryTexts';
import { Icon, ListGroup, Text, type IconName } from '../ui';
import { FactRow, PersonValue } from './FactRow';

const FACT_ICONS: Record<FactName, IconName> = {
  item_name: 'cube-outline',
  sku: 'barcode-outline',
  in: 'arrow-down-circle-outline',
  out: 'arrow-up-circle-outline',
  person_name: 'id-card-outline',
  role: 'briefcase-outline',
  organization: 'business-outline',
  purpose: 'flag-outline',
  cost: 'cash-outline',
  income: 'cash-outline',
  supplier: 'storefront-outline',
};

function ProgressRow({ progress }: { progress: NonNullable<EntryContent['progress']> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: task } = useTask(progress.task_id);
  if (!task) {
    return (
      <FactRow icon="trending-up" label={t('entries.fields.progress')}>
        {`${progress.percent}%`}
      </FactRow>
    );
  }
  return (
    <FactRow
      icon="checkbox-outline"
      label={t('entries.fields.task')}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
    >
      <Text variant="secondaryStrong" color="link" align="right">
        {`${task.title} · ${progress.percent}% `}
        <Icon name="chevron-forward" size={13} color="link" />
      </Text>
    </FactRow>
  );
}

/** The structured fields that have a value. */
export function EntryFacts({ content }: { content: EntryContent }) {
  const { t } = useTranslation();
  const facts = listEntryFacts(content);
  if (facts.length === 0 && !content.responsible_id && !content.progress) {
    return null;
  }
  return (
    <ListGroup>
      {facts.map(({ name, label, value }) => (
        <FactRow key={name} icon={FACT_ICONS[name]} label={label}>
          {value}
        </FactRow>
      ))}
      {content.responsible_id && (
        <FactRow icon="person-outline" label={t('entries.fields.responsible')}>
          <PersonValue userId={content.responsible_id} />
        </FactRow>
      )}
      {content.progress && <ProgressRow progress={content.progress} />}
    </ListGroup>
  );
}

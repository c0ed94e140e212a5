import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { countTrialDaysLeft, getCurrentPlan } from '../../domain/plans';
import { useMembers } from '../../hooks/useMembers';
import { formatCount } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { ListGroup, ListRow, Section } from '../ui';
import { WorkspaceLogo } from '../workspaces/WorkspaceLogo';

/** Lists only what the user's role can open. */
export function WorkspaceSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { workspace, can } = useWorkspace();
  const { members } = useMembers();
  const plan = getCurrentPlan(workspace);
  const planParts = [
    t(`common.plans.${plan}`),
    plan === 'pro_trial' && t('billing.daysLeft', { count: countTrialDaysLeft(workspace) }),
  ];
  return (
    <Section title={t('settings.sections.workspace')}>
      <ListGroup>
        <ListRow
          leading={<WorkspaceLogo workspace={workspace} size={40} />}
          title={workspace.name}
          subtitle={
            can('manage_workspace')
              ? t('settings.workspace.summary')
              : t(`common.roles.${workspace.role}`)
          }
          onPress={can('manage_workspace') ? () => navigate('WorkspaceSettings') : undefined}
        />
        <ListRow
          icon="sparkles-outline"
          title={t('billing.title')}
          value={planParts.filter(Boolean).join(' · ')}
          onPress={() => navigate('Plan')}
        />
        {can('manage_members') && (
          <ListRow
            icon="people-outline"
            title={t('settings.rows.members')}
            value={formatCount(members.length)}
            onPress={() => navigate('Members')}
          />
        )}
        <ListRow
          icon="pulse-outline"
          title={t('settings.rows.activity')}
          onPress={() => navigate('Activity')}
        />
        {can('manage_tags') && (
          <ListRow
            icon="pricetags-outline"
            title={t('settings.rows.tags')}
            onPress={() => navigate('Tags')}
          />
        )}
        {can('manage_templates') && (
          <ListRow
            icon="document-text-outline"
            title={t('settings.rows.templates')}
            onPress={() => navigate('ReportTemplates')}
          />
        )}
        {can('transfer_data') && (
          <ListRow
            icon="archive-outline"
            title={t('settings.rows.export')}
            onPress={() => navigate('ExportWorkspace')}
          />
        )}
      </ListGroup>
    </Section>
  );
}

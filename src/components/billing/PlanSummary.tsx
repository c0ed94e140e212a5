import { useTranslation } from 'react-i18next';

import type { Workspace } from '../../api/types';
import { countTrialDaysLeft, getCurrentPlan, TRIAL_DAY_COUNT } from '../../domain/plans';
import { formatDate } from '../../i18n/format';
import { Card, IconTile, Notice, Pill, ProgressBar, Row, Text } from '../ui';

const URGENT_DAY_COUNT = 3;

export function PlanSummary({ workspace }: { workspace: Workspace }) {
  const { t } = useTranslation();
  const { trial_ends_at, pro_ends_at } = workspace;
  const plan = getCurrentPlan(workspace);
  const dayCount = countTrialDaysLeft(workspace);
  const daysLeft = t('billing.daysLeft', { count: dayCount });
  const descriptions = {
    free: t('billing.status.free'),
    pro_trial: t('billing.status.trial', { date: formatDate(trial_ends_at) }),
    pro: pro_ends_at
      ? t('billing.status.proUntil', { date: formatDate(pro_ends_at) })
      : t('billing.status.pro'),
  };
  return (
    <>
      <Card>
        <Row gap="md" wrap>
          <IconTile
            name={plan === 'free' ? 'leaf' : 'sparkles'}
            tone={plan === 'free' ? 'success' : 'violet'}
            size={44}
          />
          <Text role="heading" aria-level={2} variant="title">
            {t(`common.plans.${plan}`)}
          </Text>
          {plan === 'pro_trial' && (
            <Pill label={daysLeft} tone={dayCount > URGENT_DAY_COUNT ? 'violet' : 'warning'} />
          )}
        </Row>
        {plan === 'pro_trial' && (
          <ProgressBar label={daysLeft} fraction={dayCount / TRIAL_DAY_COUNT} color="violet" />
        )}
        <Text variant="secondary" color="secondary">
          {descriptions[plan]}
        </Text>
      </Card>
      {plan === 'free' && (pro_ends_at ?? trial_ends_at) && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={pro_ends_at ? t('billing.ended.pro') : t('billing.ended.trial')}
          message={t('billing.ended.message')}
        />
      )}
    </>
  );
}

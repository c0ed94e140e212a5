import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PlanSummary } from '../../components/billing/PlanSummary';
import { ProBenefits } from '../../components/billing/ProBenefits';
import { StorePurchase } from '../../components/billing/StorePurchase';
import { UsageMeter } from '../../components/billing/UsageMeter';
import { useTrial } from '../../components/billing/useTrial';
import {
  Button,
  Card,
  ErrorNotice,
  Header,
  ListGroup,
  Notice,
  OfflineNotice,
  Screen,
  ScrollContent,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import { getCurrentPlan } from '../../domain/plans';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';

function OwnerActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workspace, platform } = useWorkspace();
  const isOnline = useIsOnline();
  const trial = useTrial();
  return (
    <>
      {!isOnline && <OfflineNotice message={t('billing.offline')} />}
      <ErrorNotice error={trial.error} />
      {trial.isAvailable && (
        <Stack gap="sm">
          <Button
            label={t('billing.startTrial')}
            disabled={!isOnline}
            isBusy={trial.isBusy}
            onPress={trial.run}
          />
          <Text variant="caption" color="muted" align="center">
            {t('billing.trialHint')}
          </Text>
        </Stack>
      )}
      {platform.billing && (
        <StorePurchase billing={platform.billing} isMainAction={!trial.isAvailable} />
      )}
      {!platform.billing && getCurrentPlan(workspace) !== 'pro' && (
        <Notice
          title={t('billing.noStore.title')}
          message={t('billing.noStore.message')}
          action={{
            label: t('billing.noStore.action'),
            onPress: () => navigation.navigate('SupportChat'),
          }}
        />
      )}
    </>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { workspace, can } = useWorkspace();
  const plan = getCurrentPlan(workspace);
  return (
    <Screen header={<Header title={t('billing.title')} subtitle={workspace.name} />}>
      <ScrollContent>
        <PlanSummary workspace={workspace} />
        <Section title={t('billing.usage.title')}>
          <ListGroup>
            <UsageMeter name="logbook_count" />
            <UsageMeter name="member_count" />
            <UsageMeter name="media_bytes" />
          </ListGroup>
          {plan === 'free' && (
            <Text variant="caption" color="muted">
              {t('billing.usage.hint')}
            </Text>
          )}
        </Section>
        <Section title={t('billing.benefits.title')}>
          <Card>
            <ProBenefits />
            {can('manage_plan') ? (
              <OwnerActions />
            ) : (
              <Notice tone="neutral" message={t('billing.ownerOnly')} />
            )}
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

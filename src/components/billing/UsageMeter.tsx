import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Workspace } from '../../api/types';
import { FREE_LIMITS, getCurrentPlan } from '../../domain/plans';
import { formatBytes, formatCount } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { ProgressBar, Row, Stack, Text } from '../ui';

/** One of the workspace's figures against its limit, for a `ListGroup`. */
export function UsageMeter({ name }: { name: keyof Workspace['usage'] }) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const formatValue = name === 'media_bytes' ? formatBytes : formatCount;
  const isLimited = getCurrentPlan(workspace) === 'free';
  const fraction = workspace.usage[name] / FREE_LIMITS[name];
  const isFull = isLimited && fraction >= 1;
  const label = t(`billing.usage.${name}`);
  const values = {
    used: formatValue(workspace.usage[name]),
    limit: formatValue(FREE_LIMITS[name]),
  };
  return (
    <Stack gap="sm" style={styles.meter}>
      <Row justify="space-between">
        <Text>{label}</Text>
        <Text
          variant="secondaryStrong"
          color={isFull ? 'warning' : 'muted'}
          isNumeric
          style={styles.value}
        >
          {isLimited ? t('billing.usage.ofLimit', values) : t('billing.usage.noLimit', values)}
        </Text>
      </Row>
      {isLimited && (
        <ProgressBar
          label={label}
          fraction={Math.min(fraction, 1)}
          color={isFull ? 'warning' : 'primary'}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ meter: { padding: 14 }, value: { flexShrink: 0 } });

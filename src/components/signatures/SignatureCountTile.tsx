import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenRequestCount } from '../../hooks/useSignatures';
import { formatCount } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { StatTile } from '../ui';

/** The `StatTile` that opens the To sign queue. */
export function SignatureCountTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const requestCount = useOpenRequestCount();
  if (!can('sign')) {
    return null;
  }
  return (
    <StatTile
      value={formatCount(requestCount)}
      label={t('signatures.queue.title')}
      color="warning"
      onPress={() => navigation.navigate('SignatureQueue')}
    />
  );
}

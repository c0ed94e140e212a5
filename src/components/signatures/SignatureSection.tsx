import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Entry } from '../../api/types';
import { useMembers } from '../../hooks/useMembers';
import { useEntrySignatures } from '../../hooks/useSignatures';
import { useWorkspace } from '../../store/contexts';
import { spacing } from '../../theme';
import { Button, Section } from '../ui';
import { SignatureCard } from './SignatureCard';
import { SignerSheet } from './SignerSheet';

/** The signatures and requests of an entry, with their actions. */
export function SignatureSection({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const { isSolo } = useMembers();
  const { data: signatures } = useEntrySignatures(entry.id);
  const [isRequesting, setIsRequesting] = useState(false);
  const canRequest = can('sign') && !isSolo && entry.deleted_at === null;
  if (signatures === undefined || (signatures.length === 0 && !canRequest)) {
    return null;
  }
  return (
    <Section title={t('signatures.title')}>
      {signatures.map(signature => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          signatures={signatures}
          entry={entry}
        />
      ))}
      {canRequest && (
        <Button
          variant="link"
          size="compact"
          icon="ribbon-outline"
          label={t('signatures.request.action')}
          onPress={() => setIsRequesting(true)}
          style={styles.requestButton}
        />
      )}
      {isRequesting && (
        <SignerSheet entry={entry} signatures={signatures} onClose={() => setIsRequesting(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  requestButton: { alignSelf: 'flex-start', marginLeft: -6, marginVertical: -spacing.xs },
});

import { useTranslation } from 'react-i18next';

import { SupportConversation } from '../../components/support/SupportConversation';
import { Header } from '../../components/ui';
import { useAccount } from '../../store/contexts';

export function SupportChatScreen() {
  const { t } = useTranslation();
  const { userId } = useAccount();
  return (
    <SupportConversation
      customerId={userId}
      header={<Header title={t('support.title')} subtitle={t('support.subtitle')} />}
    />
  );
}

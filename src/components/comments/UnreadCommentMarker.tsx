import { useTranslation } from 'react-i18next';

import { useUnreadComments } from '../../hooks/useComments';
import { Icon } from '../ui';

/** A small icon for a list row whose record has unread comments. */
export function UnreadCommentMarker({ targetId }: { targetId: string }) {
  const { t } = useTranslation();
  const count = useUnreadComments(targetId).length;
  if (count === 0) {
    return null;
  }
  return <Icon name="chatbubble" size={14} color="link" label={t('comments.unread', { count })} />;
}

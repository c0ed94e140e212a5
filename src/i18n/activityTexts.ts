/** Feed and inbox items in the user's words. A component that calls these also calls `useTranslation`. */
import { t } from 'i18next';

import type { Entry, RecordOf, Role } from '../api/types';
import type { FeedItem } from '../repositories/feedRepository';
import type { InboxItem } from '../repositories/notificationRepository';
import { getEntryTitle } from './entryTexts';

type Activity = RecordOf<'activity'>;
type EntryAction = 'entry_added' | 'entry_edited' | 'entry_deleted';
export type ActionKind = Activity['kind'] | InboxItem['kind'] | EntryAction;

export interface ActionDescription {
  kind: ActionKind;
  /** Who did what: `Luis Mora commented`. */
  headline: string;
  /** What it was done to, or its result. */
  subject: string | null;
  excerpt: string | null;
  /** The app path of the entry or task. */
  path: string | null;
}

type GetName = (userId: string) => string;

function getRecordPath({ entry_id, task_id }: Pick<Activity, 'entry_id' | 'task_id'>) {
  if (entry_id) {
    return `/entries/${entry_id}`;
  }
  return task_id && `/tasks/${task_id}`;
}

function describeSubject({ kind, subject }: Activity | InboxItem): string | null {
  switch (kind) {
    case 'member_joined':
      return t('activity.role', { role: t(`common.roles.${subject as Role}`) });
    case 'role_changed':
      return t('activity.newRole', { role: t(`common.roles.${subject as Role}`) });
    case 'member_left':
    case 'member_removed':
      return null;
    case 'access_changed':
      return subject ? t('members.onlyLogbooks', { names: subject }) : t('members.allLogbooks');
    default:
      return subject.trim() || t('activity.untitled');
  }
}

function getEntryAction(entry: Entry): EntryAction {
  if (entry.deleted_at) {
    return 'entry_deleted';
  }
  return entry.version > 1 ? 'entry_edited' : 'entry_added';
}

export function describeFeedItem(item: FeedItem, getName: GetName): ActionDescription {
  const actor = getName(item.actorId);
  switch (item.type) {
    case 'entry': {
      const kind = getEntryAction(item.entry);
      return {
        kind,
        headline: t(`activity.feed.${kind}`, { actor }),
        subject: getEntryTitle(item.entry.content),
        excerpt: null,
        path: `/entries/${item.id}`,
      };
    }
    case 'comment': {
      const { comment, target } = item;
      return {
        kind: 'commented',
        headline: t('activity.inbox.commented', { actor }),
        subject: target && ('content' in target ? getEntryTitle(target.content) : target.title),
        excerpt: comment.text,
        path: `/${comment.target_type === 'entry' ? 'entries' : 'tasks'}/${comment.target_id}`,
      };
    }
    case 'activity': {
      const { kind, target_user_id } = item.activity;
      const person = target_user_id && getName(target_user_id);
      return {
        kind,
        headline: t(`activity.feed.${kind}`, { actor, person }),
        subject: describeSubject(item.activity),
        excerpt: null,
        path: getRecordPath(item.activity),
      };
    }
  }
}

export function describeInboxItem(item: InboxItem, getName: GetName): ActionDescription {
  const path = getRecordPath(item);
  return {
    kind: item.kind,
    headline: t(`activity.inbox.${item.kind}`, { actor: getName(item.actor_id) }),
    subject: item.kind === 'access_changed' ? null : describeSubject(item),
    excerpt: item.commentText,
    path: item.kind === 'correction_proposed' ? `${path}/history` : path,
  };
}

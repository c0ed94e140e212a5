import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { getLocalTimestamp } from '../../domain/entries/occurrence';
import type { ReportColumn } from '../../domain/reports/templates';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { formatMovement } from '../../i18n/entryTexts';
import { formatDate, formatMoney, formatTime } from '../../i18n/format';

export type PreviewCells = Record<ReportColumn, string>;

/** Returns the text of each column for each of `entries`. */
export function usePreviewCells(entries: Entry[]): PreviewCells[] {
  const { t } = useTranslation();
  const { getPerson } = useMembers();
  const logbooks = useRecordMap('logbook');
  return entries.map(({ content, ...entry }) => {
    const { details, money, progress, attachments } = content;
    const timestamp = getLocalTimestamp(content.occurred);
    return {
      number: String(entry.entry_number ?? ''),
      date: `${formatDate(timestamp)}, ${formatTime(timestamp)}`,
      logbook: logbooks.get(entry.logbook_id)?.name ?? '',
      title: content.title,
      text: content.text.slice(0, 200),
      kind: t(`entries.kinds.${details.kind}`),
      author: getPerson(entry.author_id).display_name,
      responsible: content.responsible_id ? getPerson(content.responsible_id).display_name : '',
      tags: content.tags.map(tag => tag.label).join(', '),
      supplier: content.supplier,
      item: details.kind === 'item_movement' ? details.item_name : '',
      quantity: details.kind === 'item_movement' ? formatMovement(details) : '',
      person: details.kind === 'person' ? details.person_name : '',
      progress: progress ? `${progress.percent}%` : '',
      amount: money ? formatMoney(money) : '',
      photos: String(listVisiblePhotos(attachments).length || ''),
      signatures: entry.is_locked ? '✓' : '',
      transcript: attachments.some(attachment => attachment.type === 'audio') ? '…' : '',
    };
  });
}

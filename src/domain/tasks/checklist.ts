/** The per-item merge of a checklist, shared with the server through `contracts/checklist.json`. */
import type { ChecklistItem, ChecklistLine } from './types';

export const UNCHECKED = { checked_by_id: null, checked_at: null };

/** Applies an editor's additions, removals, renames and order, and keeps what others did to `items`. */
export function mergeChecklist(
  items: ChecklistItem[],
  baseLines: ChecklistLine[],
  newLines: ChecklistLine[],
): ChecklistItem[] {
  const itemsById = new Map(items.map(item => [item.id, item]));
  const baseTexts = new Map(baseLines.map(line => [line.id, line.text]));
  const mergedItems: ChecklistItem[] = [];
  for (const line of newLines) {
    const item = itemsById.get(line.id);
    itemsById.delete(line.id);
    if (line.text !== baseTexts.get(line.id)) {
      mergedItems.push({ ...(item ?? UNCHECKED), ...line });
    } else if (item) {
      mergedItems.push(item);
    }
  }
  return [...mergedItems, ...[...itemsById.values()].filter(item => !baseTexts.has(item.id))];
}

export function countCheckedItems(items: ChecklistItem[]): number {
  return items.filter(item => item.checked_at !== null).length;
}

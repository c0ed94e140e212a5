import { z } from 'zod';

import type { EntryKind, Logbook } from '../api/types';
import { isWithinLength } from './entries/validation';
import { MAX_NAME_LENGTH } from './limits';

export type LogbookType = Logbook['type'];
export type LogbookSettings = Pick<Logbook, 'name' | 'icon' | 'type'>;

export const DEFAULT_ENTRY_KINDS: Record<LogbookType, EntryKind> = {
  general: 'general',
  inventory: 'item_movement',
  people: 'person',
};

const nameSchema = z
  .string()
  .trim()
  .min(1, 'nameMissing')
  .refine(name => isWithinLength(name, MAX_NAME_LENGTH), 'nameTooLong');

export function findLogbookNameProblem(name: string): 'nameMissing' | 'nameTooLong' | undefined {
  const [issue] = nameSchema.safeParse(name).error?.issues ?? [];
  return issue?.message as 'nameMissing' | 'nameTooLong' | undefined;
}

/** An `EntryFilter` in a URL. */
import { z } from 'zod';

import { AMOUNT_PATTERN } from '../entries/decimals';
import type { EntryFilter } from '../entries/filter';
import { MAX_NAME_LENGTH, MAX_TAG_COUNT } from '../limits';

const shortText = z.string().max(MAX_NAME_LENGTH);
const amount = z.string().regex(AMOUNT_PATTERN);

const filterSchema: z.ZodType<EntryFilter> = z
  .object({
    text: shortText,
    logbook_id: z.guid(),
    kind: z.enum(['general', 'item_movement', 'person']),
    tag_ids: z.array(z.guid()).max(MAX_TAG_COUNT),
    date_from: z.iso.date(),
    date_to: z.iso.date(),
    amount_min: amount,
    amount_max: amount,
    supplier: shortText,
    responsible_id: z.guid(),
    is_signed: z.boolean(),
  })
  .partial();

/** Returns the empty filter for a `parameter` that is not a valid filter in JSON. */
export function parseFilterParameter(parameter: string): EntryFilter {
  try {
    return filterSchema.parse(JSON.parse(parameter));
  } catch {
    return {};
  }
}

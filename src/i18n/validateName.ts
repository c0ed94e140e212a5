import { t } from 'i18next';
import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../domain/limits';

/** Returns why `name` is not a valid required name, or undefined. */
export function validateName(name: string, requiredMessage: string): string | undefined {
  const schema = z
    .string()
    .trim()
    .min(1, requiredMessage)
    .max(MAX_NAME_LENGTH, t('common.tooLong', { limit: MAX_NAME_LENGTH }));
  return schema.safeParse(name).error?.issues[0]?.message;
}

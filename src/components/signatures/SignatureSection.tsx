import type { Entry } from '../../api/types';

/** The signatures and requests of an entry, with their actions. */
export function SignatureSection(_props: { entry: Entry }) {
  return null;
}

import type { Entry } from '../../api/types';

/** A small icon for a list row: signed, outdated or requested. */
export function SignatureIcon(_props: { entry: Entry }) {
  return null;
}

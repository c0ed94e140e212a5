export const MAX_INVITATION_ADDRESS_COUNT = 50;

/** A mail client's `Ana Ruiz <ana@example.com>`, which is what a pasted contact looks like. */
const NAMED_ADDRESS = /^[^@<>]*<([^<>]+)>\s*$/;

/** Returns the distinct lowercase items of a typed or pasted list. It does not validate them. */
export function splitAddresses(text: string): string[] {
  const items = text
    .toLowerCase()
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap(item => item.replace(NAMED_ADDRESS, '$1').split(/\s+/));
  return [...new Set(items.filter(item => item !== ''))];
}

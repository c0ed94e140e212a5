import type { Logbook } from '../../api/types';
import type { Tone } from '../../theme';
import { IconTile, type IconName } from '../ui';

/** The keys are what a logbook stores, so they never change. */
export const LOGBOOK_ICONS = {
  construction: { name: 'construct', tone: 'info' },
  inventory: { name: 'cube', tone: 'warning' },
  people: { name: 'people', tone: 'success' },
  tools: { name: 'build', tone: 'violet' },
  farm: { name: 'leaf', tone: 'success' },
  store: { name: 'storefront', tone: 'danger' },
  school: { name: 'school', tone: 'info' },
  art: { name: 'color-palette', tone: 'violet' },
  vehicle: { name: 'car', tone: 'danger' },
  home: { name: 'home', tone: 'warning' },
  office: { name: 'briefcase', tone: 'neutral' },
  notes: { name: 'book', tone: 'info' },
} as const satisfies Record<string, { name: IconName; tone: Tone }>;

export type LogbookIconKey = keyof typeof LOGBOOK_ICONS;

export const LOGBOOK_ICON_KEYS = Object.keys(LOGBOOK_ICONS) as LogbookIconKey[];

/** A newer release may have stored a key that this one lacks. */
function getIcon(logbook: Pick<Logbook, 'icon'>) {
  return LOGBOOK_ICONS[LOGBOOK_ICON_KEYS.find(key => key === logbook.icon) ?? 'notes'];
}

/** Returns the outline icon, for a row or the sidebar. */
export function getLogbookIconName(logbook: Pick<Logbook, 'icon'>): IconName {
  return `${getIcon(logbook).name}-outline`;
}

export function LogbookIcon({ logbook, size }: { logbook: Pick<Logbook, 'icon'>; size?: number }) {
  return <IconTile {...getIcon(logbook)} size={size} />;
}

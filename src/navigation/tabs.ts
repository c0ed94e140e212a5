export const WORK_TABS = [
  { name: 'Logbooks', labelKey: 'common.tabs.logbooks', icon: 'book-outline', activeIcon: 'book' },
  {
    name: 'Tasks',
    labelKey: 'common.tabs.tasks',
    icon: 'checkbox-outline',
    activeIcon: 'checkbox',
  },
  { name: 'Search', labelKey: 'common.tabs.search', icon: 'search-outline', activeIcon: 'search' },
] as const;

export const SETTINGS_TAB = {
  name: 'Settings',
  labelKey: 'common.tabs.settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
} as const;

export const TABS = [...WORK_TABS, SETTINGS_TAB];

export const TABS = [
  { name: 'Logbooks', labelKey: 'common.tabs.logbooks', icon: 'book-outline', activeIcon: 'book' },
  {
    name: 'Tasks',
    labelKey: 'common.tabs.tasks',
    icon: 'checkbox-outline',
    activeIcon: 'checkbox',
  },
  { name: 'Search', labelKey: 'common.tabs.search', icon: 'search-outline', activeIcon: 'search' },
  {
    name: 'Settings',
    labelKey: 'common.tabs.settings',
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
] as const;

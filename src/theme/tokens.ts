import { Platform, type TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 8, md: 12, lg: 16, full: 999 } as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  thumbnail: 68,
  /** List padding that clears the floating button. */
  floatingButtonClearance: 96,
  wideBreakpoint: 900,
  sidebarWidth: 248,
  listPaneWidth: 440,
  dialogWidth: 480,
  contentWidth: 720,
} as const;

const fontFamily = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const typography = {
  display: { fontFamily, fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.7 },
  tabTitle: { fontFamily, fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontFamily, fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.3 },
  header: { fontFamily, fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontFamily, fontSize: 16, lineHeight: 23, fontWeight: '400' },
  bodyStrong: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.1 },
  secondary: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontFamily, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  badge: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  sectionLabel: {
    fontFamily,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.05)',
  floating: '0 6px 16px rgba(36, 99, 235, 0.32)',
  overlay: '0 16px 48px rgba(16, 24, 40, 0.28)',
} as const;

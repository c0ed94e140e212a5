export const lightColors = {
  primary: '#2463EB',
  onPrimary: '#FFFFFF',
  link: '#1D4FD7',
  accent: '#FBBF24',
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceAlt: '#EBEFF5',
  text: '#1D283A',
  secondary: '#344256',
  muted: '#5C6B7F',
  border: '#E1E7EF',
  strongBorder: '#B6C2D2',
  infoTint: '#E8F0FE',
  success: '#15733A',
  successTint: '#E3F6E9',
  warning: '#9A4A06',
  warningTint: '#FEF3D7',
  danger: '#C11F1F',
  dangerFill: '#C11F1F',
  dangerTint: '#FDE8E8',
  violet: '#6D28D9',
  violetTint: '#F0E9FD',
  highlight: '#FDE68A',
  /** The offline strip and toasts. */
  slate: '#344256',
  scrim: 'rgba(17, 20, 29, 0.6)',
  photoBackdrop: '#000000',
  hover: 'rgba(29, 40, 58, 0.04)',
  pressed: 'rgba(29, 40, 58, 0.1)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  link: '#7DB4FB',
  background: '#11141D',
  surface: '#1A202C',
  surfaceAlt: '#2A2F3C',
  text: '#E7EBEF',
  secondary: '#CBD5E1',
  muted: '#95A1B2',
  border: '#2F3541',
  strongBorder: '#4B5567',
  infoTint: '#1B2A47',
  success: '#5BD68A',
  successTint: '#14301F',
  warning: '#F6B94A',
  warningTint: '#38290E',
  danger: '#F98B8B',
  dangerTint: '#3D1A1D',
  violet: '#C4A9FB',
  violetTint: '#2C2148',
  highlight: '#5C4510',
  scrim: 'rgba(0, 0, 0, 0.65)',
  hover: 'rgba(255, 255, 255, 0.05)',
  pressed: 'rgba(255, 255, 255, 0.12)',
};

/** A foreground and the tint behind it, with a contrast of at least 4.5. */
export const tones = {
  neutral: { foreground: 'secondary', tint: 'surfaceAlt' },
  info: { foreground: 'link', tint: 'infoTint' },
  success: { foreground: 'success', tint: 'successTint' },
  warning: { foreground: 'warning', tint: 'warningTint' },
  danger: { foreground: 'danger', tint: 'dangerTint' },
  violet: { foreground: 'violet', tint: 'violetTint' },
} as const satisfies Record<string, { foreground: ColorName; tint: ColorName }>;

export type Tone = keyof typeof tones;

/** Colours of avatars, tags and report headers. Each carries white text in both schemes. */
export const swatches = {
  blue: '#1D4FD7',
  teal: '#0E7490',
  violet: '#7C3AED',
  amber: '#B45309',
  pink: '#BE185D',
  green: '#15803D',
  red: '#DC2626',
  slate: '#475569',
} as const;

export const markupColors = {
  red: '#FF3B30',
  yellow: '#FBBF24',
  green: '#22C55E',
  blue: '#3B82F6',
  white: '#FFFFFF',
  black: '#000000',
} as const;

/** Returns the same swatch for `id` on every device. */
export function getSwatchForId(id: string): string {
  const values = Object.values(swatches);
  return values[parseInt(id.slice(-4), 16) % values.length] ?? swatches.blue;
}

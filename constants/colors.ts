// Plain data with no React Native import: the server-rendered pages use these values too.
export const colors = {
  background: '#000000',
  card: '#1A1A1A',
  raised: '#242424',
  divider: '#2A2A2A',
  tabBar: '#0A0A0A',
  sheet: '#0F0F0F',
  backdrop: '#000000B8',
  transparent: '#00000000',

  textPrimary: '#FFFFFF',
  textSecondary: '#A0A0A0',
  placeholder: '#949494',
  inputBorder: '#666666',

  actionFill: '#14B8A6',
  actionFillDark: '#0D9488',
  actionText: '#2DD4BF',
  onActionFill: '#000000',

  aiFill: '#7C3AED',
  aiFillDark: '#6D28D9',
  aiText: '#A78BFA',
  aiPanel: '#2D1B4E',

  gain: '#34D399',
  loss: '#F87171',
  warning: '#FBBF24',
  info: '#60A5FA',
} as const;

/** The palette of a printed page or PDF. */
export const printColors = {
  background: '#FFFFFF',
  card: '#F5F5F5',
  raised: '#EAEAEA',
  textPrimary: '#111111',
  textSecondary: '#555555',
  actionText: '#0F6B63',
  aiText: '#6D28D9',
  gain: '#046C4E',
  loss: '#B91C1C',
  warning: '#8A4B08',
} as const;

export const toneColors = {
  primary: colors.textPrimary,
  secondary: colors.textSecondary,
  action: colors.actionText,
  ai: colors.aiText,
  gain: colors.gain,
  loss: colors.loss,
  warning: colors.warning,
  info: colors.info,
} as const;

export type Tone = keyof typeof toneColors;

export const assetTypeTones = { stock: 'action', etf: 'info', crypto: 'warning' } as const;

export const directionTones = { up: 'gain', down: 'loss', flat: 'secondary' } as const;

const TINT_ALPHA = 0.13;

/** Returns the translucent `#RRGGBBAA` colour that sits behind text or an icon of `tone`. */
export function getTint(tone: Tone, alpha: number = TINT_ALPHA): string {
  const alphaByte = Math.round(alpha * 255);
  return toneColors[tone] + alphaByte.toString(16).padStart(2, '0');
}

/** A meaning that has a text colour and a matching background tint. */
export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'violet';

const sharedColors = {
  gold: '#F2B53C',
  onGold: '#0F2247',
  onGradient: '#FFFFFF',
  onGradientMuted: 'rgba(255, 255, 255, 0.88)',
  gradientOverlay: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(6, 10, 20, 0.6)',
  inverseSurface: '#39414F',
  viewerBackground: '#000000',
  plateBackground: '#FFFFFF',
  plateText: '#141B2A',
  plateStripe: '#1E40AF',
};

export const lightColors = {
  ...sharedColors,
  gradientStart: '#0F2247',
  gradientEnd: '#214B8A',
  background: '#F4F6F9',
  surface: '#FFFFFF',
  muted: '#ECEFF4',
  text: '#141B2A',
  border: '#E1E5EC',
  inputBorder: '#C3CAD6',
  progress: '#16A34A',
  primary: '#1B3F7A',
  neutral: '#566072',
  success: '#166534',
  warning: '#854D0E',
  danger: '#B42318',
  info: '#1E40AF',
  violet: '#5B21B6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  gradientStart: '#1C3C74',
  gradientEnd: '#2F62B0',
  background: '#0C111B',
  surface: '#161D2B',
  muted: '#212A3A',
  text: '#EFF2F7',
  border: '#2A3446',
  inputBorder: '#3F4B61',
  progress: '#22C55E',
  primary: '#9DBDF5',
  neutral: '#A5AFC0',
  success: '#86EFAC',
  warning: '#FCD34D',
  danger: '#FDA4AF',
  info: '#93C5FD',
  violet: '#C4B5FD',
};

export const lightTints: Record<Tone, string> = {
  primary: '#E9EFF9',
  neutral: lightColors.muted,
  success: '#DCFCE7',
  warning: '#FEF3C7',
  danger: '#FEE9E7',
  info: '#DBEAFE',
  violet: '#EDE9FE',
};

export const darkTints: Record<Tone, string> = {
  primary: '#1D2D4D',
  neutral: darkColors.muted,
  success: '#12301E',
  warning: '#3A2C0A',
  danger: '#43141F',
  info: '#15264A',
  violet: '#2B1D52',
};

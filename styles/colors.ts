export const lightColors = {
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  border: '#e5e7eb',
  controlBorder: '#64748b',
  text: '#111827',
  textSecondary: '#4b5563',
  primary: '#003470',
  onPrimary: '#ffffff',
  banner: '#003470',
  onBanner: '#ffffff',
  onBannerSecondary: '#bfdbfe',
  onBannerMuted: 'rgba(255, 255, 255, 0.2)',
  accent: '#1d4ed8',
  selectedFill: '#dbeafe',
  selectedBorder: '#93c5fd',
  selectedText: '#1e3a8a',
  successText: '#166534',
  successFill: '#d4edda',
  dangerText: '#b91c1c',
  dangerFill: '#f8d7da',
  warningText: '#92400e',
  warningFill: '#fef3c7',
  streak: '#fbbf24',
  onStreak: '#111827',
  flame: '#ea580c',
  like: '#e11d48',
  paper: '#ffffff',
  backdrop: 'rgba(2, 6, 23, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0b1220',
  surface: '#151e30',
  surfaceMuted: '#1e293b',
  border: '#2a3750',
  text: '#f1f5f9',
  textSecondary: '#a3b1c6',
  primary: '#93c5fd',
  onPrimary: '#0b1220',
  banner: '#12366b',
  accent: '#93c5fd',
  selectedFill: '#1b3358',
  selectedBorder: '#3b6db3',
  selectedText: '#dbeafe',
  successText: '#86efac',
  successFill: '#123524',
  dangerText: '#fca5a5',
  dangerFill: '#451a22',
  warningText: '#fcd34d',
  warningFill: '#3b2c0c',
  like: '#fb7185',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export type Tone =
  'neutral' | 'info' | 'success' | 'warning' | 'danger' | 'streak';

export const toneColors: Record<Tone, {fill: ColorName; text: ColorName}> = {
  neutral: {fill: 'surfaceMuted', text: 'textSecondary'},
  info: {fill: 'selectedFill', text: 'selectedText'},
  success: {fill: 'successFill', text: 'successText'},
  warning: {fill: 'warningFill', text: 'warningText'},
  danger: {fill: 'dangerFill', text: 'dangerText'},
  streak: {fill: 'streak', text: 'onStreak'},
};

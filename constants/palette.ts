import type { EraId } from '@/lib/corpus/types';

export type ThemeName = 'light' | 'dark';

export interface EraColors {
  /** Text and icons. */
  foreground: string;
  container: string;
}

const LIGHT_TOKENS = {
  background: '#F6F2E8',
  surface: '#FFFFFF',
  border: '#E3DCCB',
  text: '#221D16',
  textMuted: '#675F52',
  primary: '#147A5A',
  primaryEdge: '#0C563F',
  primaryContainer: '#E1F1E9',
  secondary: '#2B66B0',
  secondaryEdge: '#1C477E',
  secondaryContainer: '#E3EDF9',
  onPrimary: '#FFFFFF',
  error: '#B53A24',
  errorEdge: '#822818',
  errorContainer: '#FBE6E0',
  reward: '#E9AE2B',
  onReward: '#221D16',
  rewardText: '#7D5400',
  rewardContainer: '#FBEFCF',
  panel: '#F8EBD0',
  panelBorder: '#E2CB9C',
  scrim: '#221D1680',
};

export type ColorToken = keyof typeof LIGHT_TOKENS;

export type Palette = Record<ColorToken, string> & { eras: Record<EraId, EraColors> };

export const PALETTES: Record<ThemeName, Palette> = {
  light: {
    ...LIGHT_TOKENS,
    eras: {
      'early-rus': { foreground: '#1F7268', container: '#DCEFE9' },
      'kievan-rus': { foreground: '#8A5E08', container: '#FBEDC8' },
      'muscovite-rus': { foreground: '#AE3F28', container: '#FBE3D9' },
      imperial: { foreground: '#2B5FA3', container: '#E0EBF9' },
      'twentieth-century': { foreground: '#5F4C86', container: '#EAE3F4' },
    },
  },
  dark: {
    background: '#16140F',
    surface: '#24211A',
    border: '#3A352A',
    text: '#F4EFE3',
    textMuted: '#B0A794',
    primary: '#4CC79B',
    primaryEdge: '#2B8E6B',
    primaryContainer: '#17352A',
    secondary: '#7FB2F0',
    secondaryEdge: '#4C7DB8',
    secondaryContainer: '#1B2B40',
    onPrimary: '#10201A',
    error: '#FF8F78',
    errorEdge: '#C2604C',
    errorContainer: '#41211A',
    reward: '#E9AE2B',
    onReward: '#221D16',
    rewardText: '#F2C75C',
    rewardContainer: '#3A2F14',
    panel: '#312919',
    panelBorder: '#54462A',
    scrim: '#000000B3',
    eras: {
      'early-rus': { foreground: '#6CCDBD', container: '#17332F' },
      'kievan-rus': { foreground: '#EDBF58', container: '#392E13' },
      'muscovite-rus': { foreground: '#F5967D', container: '#3E211A' },
      imperial: { foreground: '#8FB9F2', container: '#1B2A40' },
      'twentieth-century': { foreground: '#BFAAEA', container: '#2C2440' },
    },
  },
};

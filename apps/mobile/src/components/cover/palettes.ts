export interface Palette {
  start: string;
  end: string;
  accent1: string;
  accent2: string;
  /** The last stop of the accent gradient, where `accent2` does not blend with `accent1`. */
  gradientEnd?: string;
  tint: string;
  shade: string;
  text: string;
  isLight?: boolean;
}

const palettes = {
  violet: {
    start: '#2f1480',
    end: '#6d34e0',
    accent1: '#ffc257',
    accent2: '#ff6f8b',
    tint: '#fff3d6',
    shade: '#1e0d55',
    text: '#fff8e7',
  },
  orange: {
    start: '#a82c14',
    end: '#c94116',
    accent1: '#ffd470',
    accent2: '#ff9a62',
    tint: '#fff3d6',
    shade: '#4d1226',
    text: '#fffdf5',
  },
  green: {
    start: '#053329',
    end: '#0b6b53',
    accent1: '#f9d566',
    accent2: '#3fc496',
    tint: '#f3f7d9',
    shade: '#03241d',
    text: '#f7fae3',
  },
  navy: {
    start: '#0b173f',
    end: '#1d449e',
    accent1: '#ffb877',
    accent2: '#f9667a',
    tint: '#e3f3ff',
    shade: '#070f2e',
    text: '#f4f9ff',
  },
  purple: {
    start: '#4a0c36',
    end: '#a31b5d',
    accent1: '#ffc9a8',
    accent2: '#ff7a59',
    tint: '#fff0e6',
    shade: '#2e0723',
    text: '#fff4ec',
  },
  yellow: {
    start: '#ffe7a8',
    end: '#ffc45e',
    accent1: '#f9772f',
    accent2: '#d92f45',
    tint: '#fffaeb',
    shade: '#3d1747',
    text: '#33133c',
    isLight: true,
  },
  blue: {
    start: '#d7f0fd',
    end: '#8fd0f6',
    accent1: '#ff9068',
    accent2: '#2f6fe0',
    gradientEnd: '#f2476f',
    tint: '#ffffff',
    shade: '#0d2558',
    text: '#0d2558',
    isLight: true,
  },
  pink: {
    start: '#ffe2df',
    end: '#ffb0be',
    accent1: '#ff7d4d',
    accent2: '#8348f0',
    tint: '#fff8ee',
    shade: '#38114f',
    text: '#38114f',
    isLight: true,
  },
  lime: {
    start: '#e6f6cf',
    end: '#a6e2b0',
    accent1: '#ffab40',
    accent2: '#11906c',
    gradientEnd: '#f2643a',
    tint: '#fffdf0',
    shade: '#07392f',
    text: '#07392f',
    isLight: true,
  },
};

export type PaletteName = keyof typeof palettes;

export const PALETTES: Record<PaletteName, Palette> = palettes;

/** The dark palette that replaces a light one behind light text. */
export const DARK_PALETTE_NAMES: Partial<Record<PaletteName, PaletteName>> = {
  yellow: 'orange',
  blue: 'navy',
  pink: 'purple',
  lime: 'green',
};

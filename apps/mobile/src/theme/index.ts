export * from './colors';
export * from './haptics';
export * from './ThemeProvider';
export * from './tokens';
export * from './typography';
export * from './useIsNarrow';

import { darkColors, lightColors, tones } from './colors';

function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(first: string, second: string) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(Object.entries(tones))('gives the %s tone a contrast of 4.5', (_tone, pair) => {
    expect(
      computeContrast(colors[pair.foreground], colors[pair.background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it.each([
    'screenBackground',
    'cardBackground',
    'controlBackground',
    'selectionBackground',
  ] as const)('gives subtle text a contrast of 4.5 on %s', (background) => {
    expect(computeContrast(colors.foregroundSubtle, colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

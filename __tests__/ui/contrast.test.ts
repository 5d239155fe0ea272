import {
  colors,
  computeContrastRatio,
  monogramColors,
  selectLegibleColor,
  tones,
} from '../../src/styles';

const MIN_TEXT_CONTRAST_RATIO = 4.5;

describe('colour tokens', () => {
  it.each(Object.entries(tones))('give the %s tone legible text', (_, tone) => {
    expect(
      computeContrastRatio(colors[tone.foreground], colors[tone.background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST_RATIO);
  });

  it.each(monogramColors)('give a monogram on %s legible text', color => {
    expect(computeContrastRatio(colors.textStrong, color)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST_RATIO,
    );
  });
});

describe('computeContrastRatio', () => {
  it('returns 21 for black and white', () => {
    expect(computeContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  });
});

describe('selectLegibleColor', () => {
  it('keeps a legible preferred colour', () => {
    expect(selectLegibleColor('#ffffff', '#00529f')).toBe('#00529f');
  });

  it('returns white when both colours are dark', () => {
    expect(selectLegibleColor('#010e80', '#000000')).toBe(colors.textStrong);
  });

  it('prefers white to black on red', () => {
    expect(selectLegibleColor('#fb090b', '#000000')).toBe(colors.textStrong);
  });

  it('returns black when both colours are light', () => {
    expect(selectLegibleColor('#6cabdd', '#ffffff')).toBe(colors.onPrimary);
  });
});

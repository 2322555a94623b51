import { ALERT_COLOR, getPriorityColors, ON_ALERT_COLOR, THEME_IDS, THEMES } from '..';

const MIN_CONTRAST_RATIO = 4.5;
const PRIORITIES = [1, 2, 3, 4, 5];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findWeakPairs(textColors, backgroundColors) {
  return textColors.flatMap(text =>
    backgroundColors
      .map(background => ({ text, background, ratio: getContrastRatio(text, background) }))
      .filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO),
  );
}

describe.each(THEME_IDS)('theme %s', themeId => {
  const theme = THEMES[themeId];
  const priorityColors = PRIORITIES.map(priority => getPriorityColors(theme, priority));

  it('has readable text on each surface and row tint', () => {
    const surfaces = [
      theme.background,
      theme.faintFill,
      theme.fill,
      ...priorityColors.map(({ tint }) => tint),
    ];

    expect(findWeakPairs([theme.foreground, theme.secondary], surfaces)).toEqual([]);
  });

  it('has readable status text on the page and on a pressed row', () => {
    const statusColors = [theme.danger, theme.warning, theme.success];

    expect(findWeakPairs(statusColors, [theme.background, theme.faintFill])).toEqual([]);
  });

  it('has readable text on each priority fill', () => {
    expect(priorityColors.flatMap(({ fill, onFill }) => findWeakPairs([onFill], [fill]))).toEqual(
      [],
    );
  });
});

it('has readable text on the alert colour', () => {
  expect(findWeakPairs([ON_ALERT_COLOR], [ALERT_COLOR])).toEqual([]);
});

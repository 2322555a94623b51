import { changeRangeEnd, getTimeBounds, splitAtMatches } from '..';

it.each([
  ['Kühlraum 3', 'KUHL', ['Kühl']],
  ['Ku\u0308hlraum', 'kü', ['Ku\u0308']],
  ['Große Straße 5', 'strasse 5', ['Straße', '5']],
  ['🔥 三階で火災', '火災', ['火災']],
  ['ｶﾞｽ漏れ', 'ガス', ['ｶﾞｽ']],
  ['Tank (50%)', '(50% _', ['(50%']],
  ['Tank', ' ', []],
])('splits %j at the matches of %j', (text, query, expectedMatches) => {
  const segments = splitAtMatches(text, query);

  expect(segments.filter(part => part.isMatch).map(part => part.text)).toEqual(expectedMatches);
  expect(segments.map(part => part.text).join('')).toBe(text);
});

it('starts the 7-day preset at local midnight six days ago', () => {
  expect(getTimeBounds('week', new Date(2026, 2, 30, 0, 30).getTime())).toEqual({
    from: new Date(2026, 2, 24).toISOString(),
  });
});

it('includes the whole last day of a range', () => {
  const day = new Date(2026, 2, 29, 15);

  expect(getTimeBounds({ firstDay: day, lastDay: day }, 0)).toEqual({
    from: new Date(2026, 2, 29).toISOString(),
    to: new Date(2026, 2, 30).toISOString(),
  });
});

it('moves the last day when the first day passes it', () => {
  const range = { firstDay: new Date(2026, 0, 1), lastDay: new Date(2026, 0, 2) };
  const day = new Date(2026, 0, 5);

  expect(changeRangeEnd(range, 'firstDay', day)).toEqual({ firstDay: day, lastDay: day });
});

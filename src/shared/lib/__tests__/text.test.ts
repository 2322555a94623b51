import { getInitials } from '../text';

it.each([
  ['Mia Keller', 'MK'],
  ['  control room east ', 'CR'],
  ['Dr. Jürgen Müller', 'JM'],
  ['Prof. Dr. Ana Costa', 'AC'],
  ['J. Weber', 'JW'],
  ['Dr.', 'D'],
])('getInitials(%j) returns %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

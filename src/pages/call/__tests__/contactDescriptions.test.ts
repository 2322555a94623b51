import { formatContactNumber } from '../model/contactDescriptions';

it('shows the extension parameter as a pause', () => {
  expect(formatContactNumber('+1 418 555 0154;ext=102')).toBe('+1 418 555 0154, 102');
});

it('leaves a wait before further digits unchanged', () => {
  expect(formatContactNumber('030 23125104;12')).toBe('030 23125104;12');
});

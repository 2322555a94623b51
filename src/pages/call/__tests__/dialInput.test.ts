import {
  createDialInput,
  deleteBackward,
  insertText,
  MAX_DIAL_INPUT_LENGTH,
} from '../model/dialInput';

it('inserts at the cursor', () => {
  expect(insertText(createDialInput('417', 2), '2')).toEqual(createDialInput('4127', 3));
});

it('replaces the selection', () => {
  expect(insertText({ text: '4127', selection: { start: 1, end: 3 } }, '0').text).toBe('407');
});

it('deletes the character before the cursor', () => {
  expect(deleteBackward(createDialInput('4127', 2))).toEqual(createDialInput('427', 1));
});

it('deletes nothing at the start', () => {
  expect(deleteBackward(createDialInput('4127', 0)).text).toBe('4127');
});

it('ignores a key at the length limit', () => {
  const input = createDialInput('1'.repeat(MAX_DIAL_INPUT_LENGTH));
  expect(insertText(input, '2')).toEqual(input);
});

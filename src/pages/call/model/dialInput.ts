export interface DialInput {
  text: string;
  selection: { start: number; end: number };
}

export const MAX_DIAL_INPUT_LENGTH = 64;

export function createDialInput(text = '', cursorIndex = text.length): DialInput {
  return { text, selection: { start: cursorIndex, end: cursorIndex } };
}

export function insertText({ text, selection }: DialInput, insertion: string): DialInput {
  const head = text.slice(0, selection.start) + insertion;
  const nextText = head + text.slice(selection.end);
  return nextText.length > MAX_DIAL_INPUT_LENGTH
    ? { text, selection }
    : createDialInput(nextText, head.length);
}

/** Deletes the selection, or the character before the cursor. */
export function deleteBackward({ text, selection: { start, end } }: DialInput): DialInput {
  const deletionStart = start === end ? Math.max(0, start - 1) : start;
  return createDialInput(text.slice(0, deletionStart) + text.slice(end), deletionStart);
}

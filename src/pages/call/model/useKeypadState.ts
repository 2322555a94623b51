import { useState } from 'react';
import { createDialInput } from './dialInput';

/** Held by the screen, because a rotation or a change of section remounts the keypad. */
export function useKeypadState() {
  const [input, setInput] = useState(createDialInput);
  const [chosenSystemId, setChosenSystemId] = useState<string>();
  return { input, setInput, chosenSystemId, setChosenSystemId };
}

export type KeypadState = ReturnType<typeof useKeypadState>;

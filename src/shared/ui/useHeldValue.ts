import { useState } from 'react';

/** Returns `value`, or while `isHeld` the value that it had when the hold began. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}

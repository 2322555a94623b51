import { useEffect, useState } from 'react';
import { useDevice } from '../../../shared/store';

const ARMING_DELAY_MS = 700;

/**
 * `false` for a moment after mounting, so that a double tap, or a tap that was meant for the screen
 * underneath, cannot answer an alarm that the user has not seen.
 */
export function useIsArmed(): boolean {
  const { clock } = useDevice();
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => clock.setTimer(ARMING_DELAY_MS, () => setIsArmed(true)), [clock]);
  return isArmed;
}

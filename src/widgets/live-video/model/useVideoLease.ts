import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/store';

/** Holds the audio session for video, which a call, a conference or the baby phone takes over. */
export function useVideoLease(): 'pending' | 'active' | 'suspended' {
  const { audio } = useServices();
  const [leaseState, setLeaseState] = useState<'pending' | 'active' | 'suspended'>('pending');

  useEffect(() => {
    const lease = audio.acquire('video', {
      onSuspend: () => setLeaseState('suspended'),
      onResume: () => setLeaseState('active'),
    });
    void lease.activation.then(isActive => setLeaseState(isActive ? 'active' : 'suspended'));
    return () => lease.release();
  }, [audio]);

  return leaseState;
}

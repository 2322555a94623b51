import { selectIsOnline, type ConnectionsState } from '../../src/entities/system';
import { signIn } from '../../src/features/sign-in';
import type { AppDispatch } from '../../src/shared/store';
import { waitUntil } from '../waitUntil';
import { STAND_IN_PIN } from './handleHttpRequest';
import type { StandInSystem } from './StandInSystem';

/** Signs the runtime in through the system's first listed server, and waits until it is online. */
export async function signInToStandIn(
  { dispatch, store }: { dispatch: AppDispatch; store: { getState(): ConnectionsState } },
  system: StandInSystem,
): Promise<void> {
  const address = system.profile.servers[0]?.url ?? system.primary.url;
  const { username } = system.user;
  const { status } = await dispatch(signIn({ address, username, pin: STAND_IN_PIN }));
  if (status !== 'signedIn') throw new Error(`Sign-in at ${address} gave the status ${status}`);
  await waitUntil(() => selectIsOnline(store.getState(), system.id));
}

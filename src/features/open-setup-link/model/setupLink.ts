import { selectSystems, type SystemsState } from '../../../entities/system';
import { normaliseServerAddress } from '../../../shared/api';
import { routeRequested } from '../../../shared/navigation';
import type { AppThunk } from '../../../shared/store';

const SETUP_LINK_PATTERN = /^klaxa:\/\/setup\/?\?([^#]*)/i;

/** Returns the server address of `klaxa://setup?address=...`, or `undefined` for any other URL. */
export function parseSetupLink(url: string): string | undefined {
  const query = SETUP_LINK_PATTERN.exec(url)?.[1];
  const address = query && new URLSearchParams(query).get('address');
  return address ? normaliseServerAddress(address) : undefined;
}

/** Only fills in the form. Any app or page can send a link, so it never starts a request. */
export function openSetupLink(url: string): AppThunk<SystemsState, void> {
  return (dispatch, getState) => {
    const address = parseSetupLink(url);
    const systems = selectSystems(getState());
    // Android repeats the launch link when it recreates the window.
    if (!address || systems.some(system => system.signInUrl === address)) return;
    const params = { address };
    dispatch(
      routeRequested(
        systems.length > 0 ? { name: 'AddSystem', params } : { name: 'SignIn', params },
      ),
    );
  };
}

import { useEffect } from 'react';
import { useAppDispatch, useDevice } from '../../../shared/store';
import { openSetupLink } from './setupLink';

/** A hook and not a process, because on Android the runtime can start long before the window. */
export function useSetupLinks(): void {
  const dispatch = useAppDispatch();
  const { incomingLinks, crashReporter } = useDevice();

  useEffect(() => {
    const handleUrl = (url: string | undefined) => url && dispatch(openSetupLink(url));
    incomingLinks.getLaunchUrl().then(handleUrl, crashReporter.reportError);
    return incomingLinks.subscribe(handleUrl);
  }, [incomingLinks, crashReporter, dispatch]);
}

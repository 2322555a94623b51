import { useState } from 'react';
import type { ApiSchemas } from '../../../shared/api';
import { useAppDispatch, useRemoteData } from '../../../shared/store';
import { loadPhoto } from '../model/photoFiles';

/** Loads a photo, again whenever `refreshKey` changes or `reload` is called. */
export function usePhoto(
  photo: { systemId: string; id: string; variant: ApiSchemas['ImageVariant'] },
  refreshKey: string,
) {
  const dispatch = useAppDispatch();
  const [reloadCount, setReloadCount] = useState(0);
  const { data: uri, error } = useRemoteData(
    () => dispatch(loadPhoto(photo.systemId, photo.id, photo.variant)),
    `${refreshKey}:${reloadCount}`,
  );
  return {
    uri,
    isUnavailable: error !== undefined,
    reload: () => setReloadCount(count => count + 1),
  };
}

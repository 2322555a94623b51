import type { ReactNode } from 'react';
import { DetailStateContext, type DetailState } from '../../shared/navigation';

// Route parameters must be serialisable, so a detail screen finds its state through `listId`.
const detailStateByListId = new Map<string, DetailState>();

export function createDetailState(listId: string): void {
  detailStateByListId.set(listId, new Map());
}

export function deleteDetailState(listId: string): void {
  detailStateByListId.delete(listId);
}

interface DetailStateProviderProps {
  /** Undefined for a detail that no list opened, which never moves. */
  listId?: string;
  children: ReactNode;
}

/** Gives the side pane and the detail screen of one list the same `useDetailState` values. */
export function DetailStateProvider({ listId, children }: DetailStateProviderProps) {
  const detailState = listId === undefined ? undefined : detailStateByListId.get(listId);
  return <DetailStateContext value={detailState}>{children}</DetailStateContext>;
}

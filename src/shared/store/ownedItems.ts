import type { systemSignedOut } from '../api';

/** Input that a user has not sent yet. It outlives a forced sign-out, hidden from other users. */
export interface OwnedItem {
  systemId: string;
  userId: string;
}

export interface SignedInUsersState {
  systems: { items: { id: string; user: { id: string } }[] };
}

export function isSameOwner(first: OwnedItem, second: OwnedItem): boolean {
  return first.systemId === second.systemId && first.userId === second.userId;
}

export function selectOwner(state: SignedInUsersState, systemId: string): OwnedItem | undefined {
  const system = state.systems.items.find(({ id }) => id === systemId);
  return system && { systemId, userId: system.user.id };
}

export function isOwnerSignedIn(state: SignedInUsersState, item: OwnedItem): boolean {
  return selectOwner(state, item.systemId)?.userId === item.userId;
}

/** The reducer of `systemSignedOut` for a list of owned items. */
export function removeSignedOutItems<Item extends OwnedItem>(
  items: Item[],
  { payload }: ReturnType<typeof systemSignedOut>,
): Item[] {
  return payload.reason === 'user' ? items.filter(item => !isSameOwner(item, payload)) : items;
}

import { createSelector, freeze } from '@reduxjs/toolkit';
import { FALLBACK_DIAL_PLAN, type DialPlan } from '../../../shared/dial-plan';
import { combineUnsubscribes, type Unsubscribe } from '../../../shared/lib';
import { runInTimeSlices, watchState, type ProcessThunk } from '../../../shared/store';
import { phoneBookIndexed } from './contactsSlice';
import { buildPhoneBook, type PhoneBookSources } from './phoneBook';
import type { ContactsRootState } from './types';

export interface PhoneBookSourcesState extends ContactsRootState {
  calls: { lineBySystemId: Record<string, { dialPlan: DialPlan }> };
}

/** The first system's plan decides which numbers of a device contact are duplicates. */
const selectPlan = createSelector(
  [(state: PhoneBookSourcesState) => state.calls.lineBySystemId],
  lineBySystemId => Object.values(lineBySystemId)[0]?.dialPlan ?? FALLBACK_DIAL_PLAN,
  // A reconnection loads an equal plan, which must not start the indexing again.
  {
    memoizeOptions: {
      resultEqualityCheck: (first, second) => JSON.stringify(first) === JSON.stringify(second),
    },
  },
);

const selectSources = createSelector(
  (state: PhoneBookSourcesState) => state.contacts.directoryBySystemId,
  (state: PhoneBookSourcesState) => state.contacts.deviceContacts,
  selectPlan,
  (directoryBySystemId, deviceContacts, plan) => ({ directoryBySystemId, deviceContacts, plan }),
);

/** Indexes in time slices, so that no alarm waits for it. The previous index serves until the end. */
export function startPhoneBookIndexing(): ProcessThunk<PhoneBookSourcesState> {
  return (dispatch, getState, { device }) => {
    let cancelIndexing: Unsubscribe | undefined;

    function restartIndexing(sources: PhoneBookSources) {
      cancelIndexing?.();
      cancelIndexing = runInTimeSlices(device.clock, buildPhoneBook(sources), phoneBook =>
        // Immer skips a frozen array, and would otherwise freeze every contact in one task.
        dispatch(phoneBookIndexed(freeze(phoneBook))),
      );
    }

    restartIndexing(selectSources(getState()));
    return combineUnsubscribes(dispatch(watchState(selectSources, restartIndexing)), () =>
      cancelIndexing?.(),
    );
  };
}

import { isAwaitingResponse, selectActiveAlarms } from '../../entities/alarm';
import { selectUnseenMissedCount } from '../../entities/call';
import { selectContactsAccess } from '../../entities/contact';
import { selectOfferedTaskCount } from '../../entities/task';
import type { RootState } from '../runtime';

export function selectTabBadgeCount(state: RootState, routeName: string): number {
  switch (routeName) {
    case 'Alarms':
      return selectActiveAlarms(state).filter(isAwaitingResponse).length;
    case 'Tasks':
      return selectOfferedTaskCount(state);
    case 'Call':
      // Recent, which clears the count, is hidden while access to the contacts is denied.
      return selectContactsAccess(state) === 'denied' ? 0 : selectUnseenMissedCount(state);
    default:
      return 0;
  }
}

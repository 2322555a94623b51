import type { Schemas } from '../api/types.js';
import { runTransaction, type Transaction } from '../db/database.js';
import { createBatcher } from '../lib/batcher.js';
import { applyActionsOnce, type Action, type ActionOutcome } from '../realtime/actions.js';
import { defineFrame, type FrameHandler } from '../realtime/frameHandlers.js';
import type { ServerContext } from '../serverModule.js';
import { findAlarmDeliveries } from './alarmRepository.js';
import { createAlarmView } from './alarmView.js';
import { applyAlarmAction } from './responses.js';

type AlarmAction = Action<Schemas['AlarmActionFrame']>;

/** Applies all waiting actions on one alarm in one transaction and one version. */
export function createAlarmActionHandler({ db, alarms }: ServerContext): FrameHandler {
  async function applyActions(
    transaction: Transaction,
    alarmId: string,
    actions: AlarmAction[],
  ): Promise<ActionOutcome[]> {
    let codes: (string | undefined)[] = actions.map(() => 'alarmNotFound');
    await alarms.change(transaction, alarmId, change => {
      codes = actions.map(({ frame, session }) => applyAlarmAction(change, frame, session.userId));
    });
    return codes.map(code => (code ? { status: 'refused', code } : { status: 'applied' }));
  }

  const submitAction = createBatcher(async (actions: AlarmAction[], alarmId) => {
    const getOutcome = await runTransaction(db, transaction =>
      applyActionsOnce(transaction, actions, newActions =>
        applyActions(transaction, alarmId, newActions),
      ),
    );
    const [delivery] = await findAlarmDeliveries(db, [alarmId]);
    return { getOutcome, delivery };
  });

  const handler = defineFrame('AlarmActionFrame', async (frame, connection) => {
    const { session } = connection;
    const action = { frame, session };
    const { getOutcome, delivery } = await submitAction(action, frame.alarmId);
    const alarm = delivery?.recipientIds.includes(session.userId)
      ? createAlarmView(delivery.snapshot, session.userId)
      : undefined;
    connection.send({
      type: 'action.result',
      actionId: frame.actionId,
      ...getOutcome(action),
      alarm,
    });
  });
  return { ...handler, isAction: true };
}

import type { Schemas } from '../api/types.js';
import type { Session } from '../auth/sessions.js';
import {
  isDataError,
  queryRows,
  runTransaction,
  type Database,
  type Queryable,
  type Transaction,
} from '../db/database.js';
import { Problem } from '../http/problem.js';
import { defineFrame, type FrameHandler } from './frameHandlers.js';

type ActionSchemaName = {
  [Name in keyof Schemas]: Schemas[Name] extends { type: string; actionId: string } ? Name : never;
}[keyof Schemas];

export type ActionOutcome = Pick<Schemas['ActionResultFrame'], 'status' | 'code'>;
export type ActionRecords = Omit<
  Schemas['ActionResultFrame'],
  'type' | 'actionId' | 'status' | 'code'
>;

export interface Action<Frame> {
  frame: Frame;
  session: Session;
}

export interface ActionHandler<Frame> {
  /** Runs once per `actionId`. Throwing a Problem undoes its writes and refuses the action. */
  apply(transaction: Transaction, frame: Frame, session: Session): Promise<unknown>;
  /** Reads the current record for the result, after the commit. Also runs for repeats. */
  getRecords?(db: Queryable, frame: Frame, session: Session): Promise<ActionRecords>;
}

/** Handles the action frames of one component schema of openapi.yaml. */
export function defineAction<Name extends ActionSchemaName>(
  db: Database,
  schemaName: Name,
  handler: ActionHandler<Schemas[Name]>,
): FrameHandler {
  const frameHandler = defineFrame(schemaName, async (frame, connection) => {
    const { session } = connection;
    const action = { frame, session };
    const getOutcome = await runTransaction(db, transaction =>
      applyActionsOnce(transaction, [action], async () => [
        await applyInSavepoint(transaction, () => handler.apply(transaction, frame, session)),
      ]),
    );
    const records = await handler.getRecords?.(db, frame, session);
    const { actionId } = frame;
    connection.send({ type: 'action.result', actionId, ...getOutcome(action), ...records });
  });
  return { ...frameHandler, isAction: true };
}

async function applyInSavepoint(
  transaction: Transaction,
  apply: () => Promise<unknown>,
): Promise<ActionOutcome> {
  await transaction.query('SAVEPOINT action');
  try {
    await apply();
    return { status: 'applied' };
  } catch (error) {
    const code = getRefusalCode(error);
    if (!code) throw error;
    await transaction.query('ROLLBACK TO SAVEPOINT action');
    return { status: 'refused', code };
  }
}

/** Returns undefined for a transient failure, which gets no result so that the app retries. */
export function getRefusalCode(error: unknown): string | undefined {
  if (error instanceof Problem && error.status < 500) return error.code;
  return isDataError(error) ? 'invalidFrame' : undefined;
}

type AnyAction = Action<{ actionId: string }>;

function getActionKey({ session, frame }: AnyAction): string {
  return `${session.userId}:${frame.actionId.toLowerCase()}`;
}

/**
 * Calls `apply` with the actions that have no stored result, and stores the outcomes that it
 * returns, in the same order. Returns a function that gives the outcome of any of `actions`.
 */
export async function applyActionsOnce<Item extends AnyAction>(
  transaction: Transaction,
  actions: Item[],
  apply: (newActions: Item[]) => Promise<ActionOutcome[]>,
): Promise<(action: Item) => ActionOutcome> {
  const uniqueActions = [...new Map(actions.map(item => [getActionKey(item), item])).values()];
  const outcomes = await claimActions(transaction, uniqueActions);
  const newActions = uniqueActions.filter(action => !outcomes.has(getActionKey(action)));
  const getOutcome = (action: Item) => {
    const outcome = outcomes.get(getActionKey(action));
    if (!outcome) throw new Error(`No outcome for actionId ${action.frame.actionId}`);
    return outcome;
  };
  if (newActions.length === 0) return getOutcome;

  const newOutcomes = await apply(newActions);
  newActions.forEach((action, index) => outcomes.set(getActionKey(action), newOutcomes[index]));
  await transaction.query(
    `UPDATE action_results SET status = result.status, code = result.code
     FROM unnest($1::uuid[], $2::uuid[], $3::text[], $4::text[])
       AS result (user_id, action_id, status, code)
     WHERE (action_results.user_id, action_results.action_id) = (result.user_id, result.action_id)`,
    [
      ...getKeyColumns(newActions),
      newOutcomes.map(outcome => outcome.status),
      newOutcomes.map(outcome => outcome.code),
    ],
  );
  return getOutcome;
}

function getKeyColumns(actions: AnyAction[]): string[][] {
  return [actions.map(item => item.session.userId), actions.map(item => item.frame.actionId)];
}

/** Locks each action's row. A repeat writes it again, so that its result is a replicated one. */
async function claimActions(
  transaction: Transaction,
  actions: AnyAction[],
): Promise<Map<string, ActionOutcome | undefined>> {
  const rows = await queryRows<{
    key: string;
    status: ActionOutcome['status'] | null;
    code: string | null;
  }>(
    transaction,
    `INSERT INTO action_results (user_id, action_id)
     SELECT * FROM unnest($1::uuid[], $2::uuid[]) ORDER BY 1, 2
     ON CONFLICT (user_id, action_id) DO UPDATE SET received_at = now()
     RETURNING user_id || ':' || action_id AS key, status, code`,
    getKeyColumns(actions),
  );
  return new Map(
    rows.flatMap(({ key, status, code }) =>
      status ? [[key, { status, code: code ?? undefined }]] : [],
    ),
  );
}

import { createApiTask, startTaskPhone, type TaskPhone } from '../../../../test/startTaskPhone';
import {
  listAllowedActions,
  MAX_CLOSED_TASK_COUNT,
  selectTasksByTab,
  storeTasks,
  type TaskAction,
  type TaskState,
} from '..';

describe('listAllowedActions', () => {
  const closingActions: TaskAction[] = ['closePositive', 'closeNegative'];

  it.each<[TaskState, TaskAction[]]>([
    ['open', ['accept', 'reject']],
    ['accepted', ['start', 'suspend', 'release', ...closingActions]],
    ['inProgress', ['suspend', 'release', ...closingActions]],
    ['suspended', ['continue', 'release', ...closingActions]],
    ['rejected', []],
    ['closedPositive', []],
    ['closedNegative', []],
  ])('in state %s allows %j', (state, expectedActions) => {
    const actions = listAllowedActions({
      state,
      isRecipient: true,
      isHeldByUser: state !== 'open',
    });

    expect(new Set(actions)).toEqual(new Set(expectedActions));
  });

  it('allows nothing on a task that a colleague holds', () => {
    expect(
      listAllowedActions({ state: 'accepted', isRecipient: true, isHeldByUser: false }),
    ).toEqual([]);
  });

  it('allows nothing to a creator who is not a recipient', () => {
    expect(listAllowedActions({ state: 'open', isRecipient: false, isHeldByUser: false })).toEqual(
      [],
    );
  });
});

describe('the task store', () => {
  let phone: TaskPhone;
  beforeEach(async () => {
    phone = await startTaskPhone();
  });
  afterEach(() => phone.stop());

  function receiveTasks(...tasks: ReturnType<typeof createApiTask>[]) {
    phone.runtime.dispatch(
      storeTasks({ systemId: phone.system.id, userId: phone.system.user.id }, tasks),
    );
  }

  it('lists inProgress under accepted and rejected under closed', () => {
    receiveTasks(createApiTask({ state: 'inProgress' }), createApiTask({ state: 'rejected' }));

    expect(selectTasksByTab(phone.getState())).toMatchObject({
      open: [],
      accepted: [{ state: 'inProgress' }],
      closed: [{ state: 'rejected' }],
    });
  });

  it('orders open tasks by due time, with undated ones last', () => {
    receiveTasks(
      createApiTask({ title: 'undated' }),
      createApiTask({ title: 'later', dueAt: '2030-01-02T00:00:00Z' }),
      createApiTask({ title: 'sooner', dueAt: '2030-01-01T00:00:00Z' }),
    );

    const titles = selectTasksByTab(phone.getState()).open.map(task => task.title);
    expect(titles).toEqual(['sooner', 'later', 'undated']);
  });

  it('ignores an older version', () => {
    const task = createApiTask();
    receiveTasks({ ...task, version: 2, state: 'accepted' });

    receiveTasks(task);

    expect(phone.getTask(task)?.state).toBe('accepted');
  });

  it('drops the oldest closed task beyond the limit', () => {
    const tasks = Array.from({ length: MAX_CLOSED_TASK_COUNT + 1 }, (_, index) =>
      createApiTask({ state: 'closedPositive', closedAt: new Date(index * 1000).toISOString() }),
    );

    receiveTasks(...tasks);

    expect(tasks.filter(task => !phone.getTask(task))).toEqual([tasks[0]]);
  });
});

import { useTranslation } from 'react-i18next';
import { listAllowedActions, type TaskAction, type TaskView } from '../../../entities/task';
import { useDetailState } from '../../../shared/navigation';
import { Button, ButtonRow, CollapsibleActions, useConfirmation } from '../../../shared/ui';
import { useTaskTransition } from '../model/useTaskTransition';
import { CloseTaskSheet, type ClosingAction } from './CloseTaskSheet';

// The closing buttons take the position of Accept, and they ask before they act.
const BUTTON_ROWS: TaskAction[][] = [
  ['suspend', 'start', 'continue'],
  ['reject', 'accept', 'closeNegative', 'closePositive'],
];

export function TaskActionBar({ task }: { task: TaskView }) {
  const { t } = useTranslation();
  const sendTransition = useTaskTransition(task);
  const requestConfirmation = useConfirmation();
  const [closingAction, setClosingAction] = useDetailState<ClosingAction | undefined>(
    'closingAction',
    undefined,
  );
  const allowedActions = listAllowedActions(task);
  const rows = BUTTON_ROWS.map(row => row.filter(action => allowedActions.includes(action)));

  function confirmRejection() {
    return requestConfirmation({
      title: t('tasks.reject.title'),
      message: t('tasks.reject.message'),
      confirmLabel: t('tasks.action.reject'),
      isDestructive: true,
    });
  }

  async function runAction(action: TaskAction) {
    if (action === 'closePositive' || action === 'closeNegative') return setClosingAction(action);
    // PIN Verify is a confirmation already.
    if (action === 'reject' && !task.requiresPin && !(await confirmRejection())) return;
    await sendTransition({ action });
  }

  function getVariant(action: TaskAction) {
    if (action === allowedActions[0]) return 'primary';
    return action === 'reject' || action === 'closeNegative' ? 'danger' : 'outline';
  }

  const renderButton = (action: TaskAction) => (
    <Button
      key={action}
      variant={getVariant(action)}
      label={t(`tasks.action.${action}`)}
      onPress={() => runAction(action)}
    />
  );
  const mainAction = allowedActions.length > 1 ? allowedActions[0] : undefined;

  return (
    <>
      <CollapsibleActions mainButton={mainAction && renderButton(mainAction)}>
        {rows
          .filter(row => row.length > 0)
          .map(row => (
            <ButtonRow key={row.join()}>{row.map(renderButton)}</ButtonRow>
          ))}
      </CollapsibleActions>
      {closingAction && allowedActions.includes(closingAction) && (
        <CloseTaskSheet
          task={task}
          action={closingAction}
          onClose={() => setClosingAction(undefined)}
        />
      )}
    </>
  );
}

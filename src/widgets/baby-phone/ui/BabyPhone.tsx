import { useSelector } from 'react-redux';
import { selectBabyListener, selectBabyParent } from '../../../entities/baby-monitor';
import { MicrophoneBlocked } from '../../../features/voice-controls';
import { usePermission } from '../../../shared/store';
import { ListenMode } from './ListenMode';
import { ModeSetup } from './ModeSetup';
import { ParentMode } from './ParentMode';

export function BabyPhone() {
  const listener = useSelector(selectBabyListener);
  const parent = useSelector(selectBabyParent);
  const permission = usePermission('microphone');
  if (listener) return <ListenMode listener={listener} />;
  if (parent) return <ParentMode parent={parent} />;
  if (permission.status === 'blocked') return <MicrophoneBlocked permission={permission} />;
  return <ModeSetup />;
}

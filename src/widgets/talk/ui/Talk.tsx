import { useSelector } from 'react-redux';
import { selectVoiceSession, type VoiceState } from '../../../entities/voice-room';
import { MicrophoneBlocked } from '../../../features/voice-controls';
import { usePermission } from '../../../shared/store';
import { ChannelList } from './ChannelList';
import { JoinedChannel } from './JoinedChannel';

/** Push to talk: the list of channels, or the joined one. */
export function Talk() {
  const session = useSelector((state: VoiceState) => selectVoiceSession(state, 'channel'));
  const permission = usePermission('microphone');
  if (session) return <JoinedChannel session={session} />;
  if (permission.status === 'blocked') return <MicrophoneBlocked permission={permission} />;
  return <ChannelList />;
}

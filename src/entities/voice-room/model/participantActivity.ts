import type { VoiceParticipant, VoiceStatus } from './types';

export type ParticipantActivity =
  'speaking' | 'microphoneOn' | 'listening' | 'connecting' | 'reconnecting';

export function getParticipantActivity(
  participant: VoiceParticipant,
  status: VoiceStatus,
): ParticipantActivity {
  if (participant.id === status.participantId) {
    return status.isTransmitting ? 'microphoneOn' : 'listening';
  }
  // A mesh connection outranks the server's view: audio continues while no server is reachable.
  const peer = status.peers[participant.id];
  if (peer?.state !== 'connected') {
    if (participant.isReconnecting) return 'reconnecting';
    if (peer) return peer.state;
  }
  if (peer?.isSpeaking || participant.id === status.room?.floorParticipantId) return 'speaking';
  return participant.isMicrophoneOn ? 'microphoneOn' : 'listening';
}

import type { WebRtc } from '../../shared/device';

// On Android the library passes these keys on to libwebrtc as audio constraints.
const UNPROCESSED_AUDIO_CONSTRAINTS: Record<string, boolean> = {
  googAutoGainControl: false,
  googEchoCancellation: false,
  googNoiseSuppression: false,
  googHighpassFilter: false,
};

export async function loadWebRtc(): Promise<WebRtc> {
  const { mediaDevices, registerGlobals, RTCPeerConnection } = await import('react-native-webrtc');
  registerGlobals();
  return {
    async openMicrophone({ isUnprocessed = false } = {}) {
      const stream = await mediaDevices.getUserMedia({
        audio: isUnprocessed ? UNPROCESSED_AUDIO_CONSTRAINTS : true,
      });
      return {
        stream,
        close() {
          // stop() only disables a track; release() frees the microphone.
          stream.getTracks().forEach(track => track.stop());
          stream.release();
        },
      };
    },
    // The constructor rewrites its argument, which callers reuse.
    createPeerConnection: ({ iceServers, iceTransportPolicy }) =>
      new RTCPeerConnection({
        iceServers: iceServers.map(iceServer => ({ ...iceServer })),
        iceTransportPolicy,
      }),
    // libwebrtc plays every remote audio track until its connection closes.
    playRemoteAudio: () => () => undefined,
  };
}

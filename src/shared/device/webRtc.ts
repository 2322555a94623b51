import type { Unsubscribe } from '../lib';

// The subset of the W3C WebRTC API that both react-native-webrtc and browsers implement.

export interface IceConfiguration {
  iceServers: { urls: string[]; username?: string; credential?: string }[];
  iceTransportPolicy: 'all' | 'relay';
}

export interface AudioTrack {
  enabled: boolean;
}

export interface AudioStream {
  getAudioTracks(): AudioTrack[];
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate?: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface RtpSendParameters {
  encodings: { active?: boolean }[];
}

export interface RtpSender {
  getParameters(): RtpSendParameters;
  setParameters(parameters: RtpSendParameters): Promise<void>;
}

export interface StatsEntry {
  type: string;
  /** The peak amplitude, from 0 to 1. */
  audioLevel?: number;
  packetsReceived?: number;
  packetsLost?: number;
  nominated?: boolean;
  currentRoundTripTime?: number;
}

export type PeerConnectionState =
  'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed';

export interface PeerConnection {
  readonly connectionState: PeerConnectionState;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(
    type: 'icecandidate',
    listener: (event: { candidate: IceCandidate | null }) => void,
  ): void;
  addTrack(track: AudioTrack, stream: AudioStream): RtpSender;
  createOffer(options?: { offerToReceiveAudio?: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  getStats(): Promise<{ forEach(callback: (entry: StatsEntry) => void): void }>;
  close(): void;
}

export interface Microphone {
  /** The platform's `MediaStream`, which JsSIP accepts as `mediaStream`. */
  stream: AudioStream;
  close(): void;
}

export interface MicrophoneOptions {
  /** Turns off noise suppression and gain control, which distort levels. iOS ignores it. */
  isUnprocessed?: boolean;
}

export interface WebRtc {
  openMicrophone(options?: MicrophoneOptions): Promise<Microphone>;
  createPeerConnection(configuration: IceConfiguration): PeerConnection;
  /** Plays the connection's current and future remote audio, until the returned function is called. */
  playRemoteAudio(connection: PeerConnection): Unsubscribe;
}

/** Loads the library on first use, and defines the globals (`RTCPeerConnection`) that JsSIP reads. */
export type LoadWebRtc = () => Promise<WebRtc>;

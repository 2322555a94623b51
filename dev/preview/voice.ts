import type { DeviceServices, LevelMeter, WebRtc } from '../../src/shared/device';

const SAMPLE_INTERVAL_MS = 100;
const TEST_TONE_FREQUENCY_HZ = 440;

interface BrowserMicrophone {
  stream: MediaStream;
  close(): void;
}

function measureRmsDbfs(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return Math.max(-160, 10 * Math.log10(meanSquare));
}

/** The computer's microphone, or a generated tone once `setToneAmplitude` has been called. */
function createMicrophoneSource() {
  const toneGains = new Set<GainNode>();
  let toneAmplitude: number | undefined;
  let openCount = 0;

  function openTone(amplitude: number): BrowserMicrophone {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: TEST_TONE_FREQUENCY_HZ });
    const gain = new GainNode(context, { gain: amplitude });
    const destination = context.createMediaStreamDestination();
    oscillator.connect(gain).connect(destination);
    oscillator.start();
    toneGains.add(gain);
    return {
      stream: destination.stream,
      close: () => toneGains.delete(gain) && void context.close(),
    };
  }

  async function openDevice(isProcessed: boolean): Promise<BrowserMicrophone> {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: {
        autoGainControl: isProcessed,
        echoCancellation: isProcessed,
        noiseSuppression: isProcessed,
      },
    });
    return { stream, close: () => stream.getTracks().forEach(track => track.stop()) };
  }

  return {
    async openMicrophone({ isUnprocessed = false } = {}): Promise<BrowserMicrophone> {
      const { stream, close } =
        toneAmplitude === undefined ? await openDevice(!isUnprocessed) : openTone(toneAmplitude);
      openCount += 1;
      return {
        stream,
        close() {
          openCount -= 1;
          close();
        },
      };
    },
    /** `amplitude` is from 0 to 1. */
    setToneAmplitude(amplitude: number) {
      toneAmplitude = amplitude;
      toneGains.forEach(gain => (gain.gain.value = amplitude));
    },
    isOpen: () => openCount > 0,
  };
}

type MicrophoneSource = ReturnType<typeof createMicrophoneSource>;

function createBrowserLevelMeter(source: MicrophoneSource): LevelMeter {
  let stopMetering: (() => Promise<void>) | undefined;
  return {
    async start(onSample) {
      const microphone = await source.openMicrophone({ isUnprocessed: true });
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 4096 });
      context.createMediaStreamSource(microphone.stream).connect(analyser);
      const timer = setInterval(
        () => onSample({ dbfs: measureRmsDbfs(analyser), measure: 'rms' }),
        SAMPLE_INTERVAL_MS,
      );
      stopMetering = () => {
        clearInterval(timer);
        microphone.close();
        return context.close();
      };
    },
    async stop() {
      const stop = stopMetering;
      stopMetering = undefined;
      await stop?.();
    },
  };
}

/** The browser's WebRTC and microphone, with controls for the dev panel and the end-to-end tests. */
export function createPreviewVoiceServices() {
  const microphone = createMicrophoneSource();
  const playingConnections = new Set<RTCPeerConnection>();

  const webRtc: WebRtc = {
    openMicrophone: microphone.openMicrophone,
    createPeerConnection: configuration => new RTCPeerConnection(configuration),
    playRemoteAudio(connection) {
      if (!(connection instanceof RTCPeerConnection)) {
        throw new TypeError('connection must be an RTCPeerConnection');
      }
      const element = Object.assign(new Audio(), { autoplay: true });
      const attachTracks = () => {
        element.srcObject = new MediaStream(connection.getReceivers().map(({ track }) => track));
      };
      attachTracks();
      connection.addEventListener('track', attachTracks);
      playingConnections.add(connection);
      return () => {
        playingConnections.delete(connection);
        connection.removeEventListener('track', attachTracks);
        element.srcObject = null;
      };
    },
  };

  const services = {
    levelMeter: createBrowserLevelMeter(microphone),
    loadWebRtc: async () => webRtc,
  } satisfies Partial<DeviceServices>;
  return { ...services, microphone, playingConnections };
}

import type { CallQuality, Clock, PeerConnection } from '../device';
import type { Unsubscribe } from '../lib';

const SAMPLE_INTERVAL_MS = 2000;
// The round trips are twice the one-way delays of ITU-T G.114: 150 ms and 400 ms.
const FAIR_THRESHOLD = { lossRatio: 0.02, roundTripSec: 0.3 };
const POOR_THRESHOLD = { lossRatio: 0.08, roundTripSec: 0.8 };

export interface ReceptionSample {
  packetsReceived: number;
  packetsLost: number;
  roundTripSec: number;
}

/** Rates the interval between two samples. Silence, as on hold, loses no packet and is not a fault. */
export function rateQuality(previous: ReceptionSample, current: ReceptionSample): CallQuality {
  const lostCount = Math.max(0, current.packetsLost - previous.packetsLost);
  const expectedCount = lostCount + current.packetsReceived - previous.packetsReceived;
  const lossRatio = expectedCount > 0 ? lostCount / expectedCount : 0;
  const exceedsThreshold = (threshold: typeof FAIR_THRESHOLD) =>
    lossRatio >= threshold.lossRatio || current.roundTripSec >= threshold.roundTripSec;
  if (exceedsThreshold(POOR_THRESHOLD)) return 'poor';
  return exceedsThreshold(FAIR_THRESHOLD) ? 'fair' : 'good';
}

async function readSample(connection: PeerConnection): Promise<ReceptionSample> {
  const sample = { packetsReceived: 0, packetsLost: 0, roundTripSec: 0 };
  (await connection.getStats()).forEach(entry => {
    if (entry.type === 'inbound-rtp') {
      sample.packetsReceived += entry.packetsReceived ?? 0;
      sample.packetsLost += entry.packetsLost ?? 0;
    } else if (entry.type === 'candidate-pair' && entry.nominated) {
      sample.roundTripSec = entry.currentRoundTripTime ?? 0;
    }
  });
  return sample;
}

export function monitorQuality(
  connection: PeerConnection,
  clock: Clock,
  onQuality: (quality: CallQuality) => void,
): Unsubscribe {
  let previousSample: ReceptionSample = { packetsReceived: 0, packetsLost: 0, roundTripSec: 0 };
  let cancelTimer: Unsubscribe;

  function takeSample() {
    cancelTimer = clock.setTimer(SAMPLE_INTERVAL_MS, takeSample);
    readSample(connection).then(
      sample => {
        onQuality(rateQuality(previousSample, sample));
        previousSample = sample;
      },
      // getStats() rejects only when the connection closes during the request.
      () => cancelTimer(),
    );
  }

  takeSample();
  return () => cancelTimer();
}

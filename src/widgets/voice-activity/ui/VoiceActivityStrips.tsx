import { BabyPhoneStrip } from './BabyPhoneStrip';
import { ChannelStrip, ConferenceOfferStrip, ConferenceStrip } from './RoomStrips';

/** Shows each running voice activity on every screen but its own. */
export function VoiceActivityStrips() {
  return (
    <>
      <ConferenceOfferStrip />
      <ConferenceStrip />
      <ChannelStrip />
      <BabyPhoneStrip />
    </>
  );
}

import { LOCATION_SCENARIOS } from '../../fakes/fakeLocation';
import { CELLULAR_STATE, OFFLINE_STATE, WIFI_STATE } from '../../fakes/phone';
import type { PanelSection } from '../../panel/types';
import { createCallSection } from './callSection';

/** The dev panel's controls for the stand-ins of the phone in `phoneWindow`. */
export function createPhoneSections(phoneWindow: Window): PanelSection[] {
  const getDevice = () => phoneWindow.klaxa.device;
  return [
    {
      title: 'This phone',
      controls: {
        'Go offline': () => getDevice().network.setState(OFFLINE_STATE),
        'Wi-Fi': () => getDevice().network.setState(WIFI_STATE),
        'Mobile data': () => getDevice().network.setState(CELLULAR_STATE),
        'Enrol fingerprint': () => getDevice().biometrics.setOutcome('match'),
        'Show the alarm lock screen': () => phoneWindow.klaxa.showLockScreen(),
        'Restart app': () => phoneWindow.location.reload(),
        'Open a second phone': () => window.open('/', '_blank', 'noopener'),
      },
    },
    {
      title: 'Location',
      controls: {
        'Outdoors (GPS)': () => getDevice().location.setScenario(LOCATION_SCENARIOS.outdoors),
        'Boiler room (Wi-Fi)': () =>
          getDevice().location.setScenario(LOCATION_SCENARIOS.boilerRoom),
        'Off site': () => getDevice().location.setScenario(LOCATION_SCENARIOS.offSite),
        'No signal': () => getDevice().location.setScenario(LOCATION_SCENARIOS.noSignal),
        'Skip 5 minutes': () => getDevice().clock.advance(5 * 60_000),
      },
    },
    createCallSection(getDevice),
    {
      title: 'Microphone',
      controls: {
        'Quiet tone': () => getDevice().microphone.setToneAmplitude(0.001),
        'Loud tone': () => getDevice().microphone.setToneAmplitude(0.1),
      },
    },
  ];
}

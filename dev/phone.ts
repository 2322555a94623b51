/** The phone's development entry: the native services, with a stand-in push gateway and PBX. */
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { DevSettings } from 'react-native';
import { registerApp } from '../src/app';
import { selectSystems } from '../src/entities/system';
import { createNativeServices } from '../src/native';
import type { ApiSchemas } from '../src/shared/api';
import { createFakePushGateway } from './fakes/fakePushGateway';
import { createDevTelephonyClient, createFakePbx } from './fakes/fakeTelephony';

/** Long enough to lock the phone or to leave the app. */
const EMIT_DELAY_MS = 10_000;

const SAMPLE_ALARMS: Record<string, Partial<ApiSchemas['Alarm']>> = {
  'fire alarm': {},
  'nurse call': {
    type: 'nurse',
    priority: 2,
    message: 'Patient call, bed 2',
    location: 'Room 104',
  },
  'building alarm': { type: 'bms', priority: 3, message: 'Fridge at 9.4 °C', location: 'Pharmacy' },
};

const nativeServices = createNativeServices();
const pushGateway = createFakePushGateway(nativeServices.pushGateway);
const pbx = createFakePbx(nativeServices.clock);
const createTelephonyClient = createDevTelephonyClient(nativeServices, pbx);
const runtimePromise = registerApp({ ...nativeServices, createTelephonyClient, pushGateway });

DevSettings.addMenuItem(`Ring this phone in ${EMIT_DELAY_MS / 1000} s`, () => {
  nativeServices.clock.setTimer(EMIT_DELAY_MS, () => pbx.ringPhone({ number: '4127' }));
});

for (const [name, fields] of Object.entries(SAMPLE_ALARMS)) {
  DevSettings.addMenuItem(`Emit a ${name} in ${EMIT_DELAY_MS / 1000} s`, async () => {
    const [system] = selectSystems((await runtimePromise).store.getState());
    if (!system) throw new Error('Sign in before emitting an alarm');
    nativeServices.clock.setTimer(EMIT_DELAY_MS, () => pushGateway.emitAlarm(system.id, fields));
  });
}

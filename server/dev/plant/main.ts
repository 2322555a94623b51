/** The simulated plant, as a child process. It reports its addresses, then runs named commands. */
import { EventState } from '@bacnet-js/client';
import { startBacnetDevice } from './bacnetDevice.js';
import { startCamera } from './camera.js';
import { startEspaPanel } from './espaPanel.js';
import {
  AIR_HANDLER_INSTANCE,
  createHospitalConnectors,
  FLOOD_ROOM_COUNT,
} from './hospitalConnectors.js';
import { startModbusDevice } from './modbusDevice.js';
import { startMqttBroker } from './mqttBroker.js';

const CHATTER_COUNT = 1000;

const controller = await startModbusDevice();
const broker = await startMqttBroker();
const airHandler = await startBacnetDevice(AIR_HANDLER_INSTANCE);
const nurseCall = await startEspaPanel();
const camera = await startCamera();

function setFridgeRegister(value: number): void {
  controller.setPluggedIn(true);
  controller.setRegister(0, value);
}

async function reportFilter(state: EventState, value: number): Promise<void> {
  await airHandler.firstPoll;
  await airHandler.sendConfirmed(airHandler.setEvent({ instance: 1, state, value, limit: 250 }));
}

async function publishWhenSubscribed(topic: string, value: string | object): Promise<void> {
  await broker.firstSubscription;
  await broker.publish(topic, value);
}

async function setRoomTemperatures(temperature: number): Promise<void> {
  for (let index = 0; index < FLOOD_ROOM_COUNT; index++) {
    await publishWhenSubscribed(
      `rooms/C${100 + index}/temperature`,
      String(temperature + (index % 20) / 10),
    );
  }
}

async function toggleSumpLevel(): Promise<void> {
  for (let index = 0; index < CHATTER_COUNT; index++) {
    await publishWhenSubscribed('basement/sump', index % 2 === 0 ? 'on' : 'off');
  }
}

const commands = new Map<string, () => unknown>([
  ['Fridge warm', () => setFridgeRegister(94)],
  ['Fridge warmer', () => setFridgeRegister(112)],
  ['Fridge sensor broken', () => setFridgeRegister(-32_768)],
  ['Fridge unplugged', () => controller.setPluggedIn(false)],
  ['Fridge normal', () => setFridgeRegister(46)],
  ['Filter blocked', () => reportFilter(EventState.HIGH_LIMIT, 287)],
  ['Filter changed', () => reportFilter(EventState.NORMAL, 90)],
  ['Lift trapped', () => publishWhenSubscribed('lifts/2/status', { trapped: true, floor: '4–5' })],
  ['Lift freed', () => publishWhenSubscribed('lifts/2/status', { trapped: false, floor: 4 })],
  ['Door forced', () => publishWhenSubscribed('doors/B-07', 'open')],
  ['Door shut', () => publishWhenSubscribed('doors/B-07', 'closed')],
  ['Bed call', () => nurseCall.sendCall({ text: 'CALL ROOM 112' })],
  ['Bed call reset', () => nurseCall.sendCall({ text: 'CALL ROOM 112', isReset: true })],
  ['Chatter 1,000 times', toggleSumpLevel],
  ['Flood of 500', () => setRoomTemperatures(27)],
  ['End flood', () => setRoomTemperatures(21)],
  ['Camera off', () => camera.setPluggedIn(false)],
  ['Camera on', () => camera.setPluggedIn(true)],
]);

async function runCommand({ id, name }: { id: number; name: string }): Promise<void> {
  try {
    const command = commands.get(name);
    if (!command) throw new Error(`Unknown plant command "${name}"`);
    await command();
    process.send?.({ id });
  } catch (error) {
    process.send?.({ id, error: String(error) });
  }
}

setFridgeRegister(46);
airHandler.setEvent({ instance: 1, state: EventState.NORMAL, value: 90 });
process.on('message', runCommand).on('disconnect', () => process.exit());
process.send?.({
  commandNames: [...commands.keys()],
  videoUrl: camera.url,
  connectors: createHospitalConnectors({
    modbusPort: controller.port,
    mqttUrl: broker.url,
    bacnetDevicePort: airHandler.port,
    bacnetListenPort: airHandler.recipientPort,
    espaPort: nurseCall.port,
  }),
});

import type { SiteInput } from '../../src/site/siteSchema.js';
import { LOOPBACK_HOST } from './loopback.js';

export const AIR_HANDLER_INSTANCE = 1201;
export const FLOOD_ROOM_COUNT = 500;

interface PlantAddresses {
  modbusPort: number;
  mqttUrl: string;
  bacnetDevicePort: number;
  bacnetListenPort: number;
  espaPort: number;
}

/** The `connectors` section for the fictional hospital's simulated plant. */
export function createHospitalConnectors(addresses: PlantAddresses): SiteInput['connectors'] {
  return [
    {
      name: 'Pharmacy controller',
      protocol: 'modbus',
      host: LOOPBACK_HOST,
      port: addresses.modbusPort,
      pollIntervalSec: 1,
      silenceTimeoutSec: 20,
      points: [
        {
          name: 'Vaccine fridge',
          table: 'holdingRegister',
          address: 0,
          dataType: 'int16',
          scale: 0.1,
          faultValue: -32_768,
          unit: '°C',
          lowLimit: 2,
          highLimit: 8,
          deadband: 0.5,
          offDelaySec: 2,
          category: 'cooling',
          location: 'Pharmacy · Cold store',
          equipment: 'Fridge 1, 600 l',
          instructions: [
            'Check that the door is shut.',
            'Move stock to fridge 2.',
            'Call the duty pharmacist, 4410.',
          ],
        },
      ],
    },
    {
      name: 'Roof plant',
      protocol: 'bacnet',
      listenHost: LOOPBACK_HOST,
      listenPort: addresses.bacnetListenPort,
      pollIntervalSec: 2,
      devices: [
        {
          instance: AIR_HANDLER_INSTANCE,
          name: 'AHU-2',
          host: LOOPBACK_HOST,
          port: addresses.bacnetDevicePort,
          defaults: { category: 'ventilation', location: 'Roof · AHU-2', offDelaySec: 2 },
          points: [
            {
              object: 'analog-input:1',
              name: 'Air filter pressure',
              unit: 'Pa',
              instructions: ['Stop the fan.', 'Fit a new F7 filter from store 3.'],
            },
          ],
        },
      ],
    },
    {
      name: 'Building bus',
      protocol: 'mqtt',
      url: addresses.mqttUrl,
      points: [
        {
          name: 'Lift {1}',
          topic: 'lifts/+/status',
          valuePath: 'trapped',
          type: 'lift',
          priority: 2,
          message: 'Passenger trapped in lift {1}',
          location: 'Main building',
          lift: { car: '{1}', floor: '{floor}', extension: '480{1}' },
          offDelaySec: 0,
          instructions: ['Call the car and calm the passenger.', 'Lift service: +41 44 555 01 23.'],
        },
        {
          name: 'Door {1}',
          topic: 'doors/+',
          type: 'intrusion',
          message: 'Door forced',
          location: 'Basement · Medical gas store',
          zone: '{1}',
          offDelaySec: 0,
        },
        {
          name: 'Sump pump',
          topic: 'basement/sump',
          message: 'Sump level high',
          location: 'Basement · Pump room',
        },
        {
          name: 'Room {1}',
          topic: 'rooms/+/temperature',
          category: 'airConditioning',
          priority: 4,
          location: 'Block C',
          unit: '°C',
          highLimit: 26,
          offDelaySec: 0,
        },
      ],
    },
    {
      name: 'Nurse call, Ward 3',
      protocol: 'espa',
      host: LOOPBACK_HOST,
      port: addresses.espaPort,
      sendsResets: true,
      rules: [
        {
          pattern: '^CALL ROOM (?<room>\\d+)',
          key: '{room}',
          type: 'nurse',
          priority: 3,
          message: 'Patient call',
          location: 'Ward 3 · Room {room}',
          bedTerminal: '2{room}',
        },
      ],
    },
    { name: 'Monitoring', protocol: 'alertmanager' },
  ];
}

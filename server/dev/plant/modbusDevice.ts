import { createServer } from 'node:net';
import modbus from 'jsmodbus';
import { listenOnLoopback } from './loopback.js';

/** A Modbus TCP controller with 1,024 coils and 1,024 holding registers. */
export async function startModbusDevice() {
  const coils = Buffer.alloc(128);
  const holding = Buffer.alloc(2048);
  const server = createServer();
  new modbus.ModbusTCPServer(server, { coils, holding });

  return {
    ...(await listenOnLoopback(server)),
    setCoil(address: number, isOn: boolean): void {
      const mask = 1 << (address % 8);
      const byte = coils.readUInt8(address >> 3);
      coils.writeUInt8(isOn ? byte | mask : byte & ~mask, address >> 3);
    },
    setRegister(address: number, value: number): void {
      holding.writeInt16BE(value, 2 * address);
    },
  };
}

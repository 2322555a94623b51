import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { connect, type Socket } from 'node:net';
import { join } from 'node:path';
import { WAV_HEADER_BYTES } from '../../scripts/sounds/synthesis';
import { measureToneAmplitude, TELEPHONE_SAMPLE_RATE_HZ } from './tone';

const BYTES_PER_SAMPLE = 2;
const MEASUREMENT_SAMPLE_COUNT = TELEPHONE_SAMPLE_RATE_HZ / 10;

interface TerminalEvent {
  type?: string;
  param?: string;
}

/** Controls baresip through its ctrl_tcp module, which exchanges JSON in netstrings. */
export class Terminal {
  readonly events: TerminalEvent[] = [];
  private receivedText = '';

  private constructor(
    private readonly socket: Socket,
    private readonly registrar: string,
    private readonly recordingDirectory: string,
  ) {
    // Latin-1 keeps one character per byte, which is the unit of a netstring's length.
    socket.setEncoding('latin1').on('data', text => this.readEvents(String(text)));
  }

  static async connect(
    controlPort: number,
    registrar: string,
    recordingDirectory: string,
  ): Promise<Terminal> {
    const socket = connect(controlPort, '127.0.0.1');
    await once(socket, 'connect');
    return new Terminal(socket, registrar, recordingDirectory);
  }

  /** Runs `command` as the account `user`. */
  sendCommand(
    user: string,
    command: 'dial' | 'accept' | 'hangup' | 'hold' | 'resume',
    params = '',
  ): void {
    for (const request of [
      { command: 'uafind', params: `sip:${user}@${this.registrar}` },
      { command, params },
    ]) {
      const json = JSON.stringify(request);
      this.socket.write(`${json.length}:${json},`);
    }
  }

  countEvents(type: string): number {
    return this.events.filter(event => event.type === type).length;
  }

  getReceivedDigits(): string {
    return this.events.map(event => (event.type === 'CALL_DTMF_START' ? event.param : '')).join('');
  }

  /** The samples that the newest call has decoded so far, as 16-bit PCM. */
  async readReceivedAudio(): Promise<Buffer> {
    const names = (await readdir(this.recordingDirectory)).filter(name =>
      name.endsWith('-dec.wav'),
    );
    const name = names.sort().at(-1);
    if (!name) return Buffer.alloc(0);
    return (await readFile(join(this.recordingDirectory, name))).subarray(WAV_HEADER_BYTES);
  }

  /** The amplitude, from 0 to 1, of `frequencyHz` in the last 100 ms after byte `startOffset`. */
  async measureReceivedTone(frequencyHz: number, startOffset = 0): Promise<number | undefined> {
    const audio = await this.readReceivedAudio();
    const offset =
      audio.length -
      (audio.length % BYTES_PER_SAMPLE) -
      MEASUREMENT_SAMPLE_COUNT * BYTES_PER_SAMPLE;
    if (offset < startOffset) return undefined;
    const samples = Array.from(
      { length: MEASUREMENT_SAMPLE_COUNT },
      (_, index) => audio.readInt16LE(offset + index * BYTES_PER_SAMPLE) / 0x8000,
    );
    return measureToneAmplitude(samples, frequencyHz, TELEPHONE_SAMPLE_RATE_HZ);
  }

  disconnect(): void {
    this.socket.destroy();
  }

  private readEvents(text: string): void {
    this.receivedText += text;
    for (;;) {
      const start = this.receivedText.indexOf(':') + 1;
      const end = start + parseInt(this.receivedText, 10);
      if (start === 0 || end >= this.receivedText.length) return;
      this.events.push(JSON.parse(this.receivedText.slice(start, end)));
      this.receivedText = this.receivedText.slice(end + 1);
    }
  }
}

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import credentials from '../credentials.json';
import { findFreePorts, readDevelopmentSite, type Installation } from '../installation';
import { PbxProcess } from './PbxProcess';
import { Terminal } from './Terminal';
import { createTerminalToneFile } from './tone';

const DOMAIN = '127.0.0.1';
const FIRST_RTP_PORT = 20_000;
const RTP_RANGE_SIZE = 200;

/** 2104 and the trunk answer and play a tone, 2103 sends 183 with SDP, and 2108 only rings. */
const ANSWER_MODES = { 2104: 'auto', trunk: 'auto', 2103: 'early', 2108: 'manual' };

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

/** Debian's Kamailio, rtpengine and baresip on loopback, in a temporary directory. */
export class TestPbx {
  private readonly password = randomBytes(12).toString('hex');
  private readonly processes: PbxProcess[] = [];
  private directory?: string;
  private webSocketPort = 0;
  private kamailio?: PbxProcess;
  private startedTerminal?: Terminal;

  /** rtpengine shares a bound port with other instances, so `instanceIndex` selects separate ones. */
  constructor(private readonly instanceIndex = 0) {}

  get webSocketUrl(): string {
    return `ws://127.0.0.1:${this.webSocketPort}`;
  }

  get terminal(): Terminal {
    if (!this.startedTerminal) throw new Error('terminal is available after start()');
    return this.startedTerminal;
  }

  getDialledNumbers(): string[] {
    return [...(this.kamailio?.output ?? '').matchAll(/dialled (\S+)/g)].map(
      match => match[1] ?? '',
    );
  }

  getOutput(): string {
    return this.processes.map(({ output }) => output).join('\n');
  }

  async start(): Promise<void> {
    const directory = await mkdtemp(join(tmpdir(), 'klaxa-pbx-'));
    this.directory = directory;
    const [webSocketPort = 0, sipPort = 0, rtpenginePort = 0, controlPort = 0] =
      await findFreePorts(4);
    this.webSocketPort = webSocketPort;
    const relayPort = FIRST_RTP_PORT + 2 * RTP_RANGE_SIZE * this.instanceIndex;
    await this.writeConfiguration(directory, {
      RELAY_FIRST_PORT: relayPort,
      RELAY_LAST_PORT: relayPort + RTP_RANGE_SIZE - 1,
      TERMINAL_FIRST_PORT: relayPort + RTP_RANGE_SIZE,
      TERMINAL_LAST_PORT: relayPort + 2 * RTP_RANGE_SIZE - 1,
      WEBSOCKET_PORT: webSocketPort,
      SIP_PORT: sipPort,
      RTPENGINE_PORT: rtpenginePort,
      CONTROL_PORT: controlPort,
      PASSWORD: this.password,
    });
    const startProcess = (...command: string[]) => {
      const pbxProcess = new PbxProcess(command, directory);
      this.processes.push(pbxProcess);
      return pbxProcess;
    };

    const rtpengine = startProcess('rtpengine', `--config-file=${directory}/rtpengine.conf`);
    await rtpengine.waitUntil('start', () => rtpengine.output.includes('Startup complete'));
    this.kamailio = startProcess(
      'kamailio',
      '-DD',
      '-E',
      '-f',
      `${directory}/kamailio.cfg`,
      '-Y',
      directory,
    );
    await this.kamailio.waitUntil('listen', () => isListening(webSocketPort));
    const baresip = startProcess('baresip', '-4', '-s', '-f', directory);
    await baresip.waitUntil('register', () =>
      Object.keys(ANSWER_MODES).every(user => new RegExp(`${user}@.*200 OK`).test(baresip.output)),
    );
    this.startedTerminal = await Terminal.connect(
      controlPort,
      `${DOMAIN}:${sipPort}`,
      join(directory, 'recordings'),
    );
  }

  /** Adds this PBX to the site file, and gives each test login an account on it. */
  async connectInstallation(installation: Installation, webSocketUrls = [this.webSocketUrl]) {
    const telephony = Object.assign(
      { pbx: { webSocketUrls, domain: DOMAIN } },
      readDevelopmentSite().telephony,
    );
    await installation.applySite({ telephony });
    const path = join(this.directory ?? '', 'sip-accounts.csv');
    const rows = credentials.users.map(({ username }) => `${username},${this.password}`);
    await writeFile(path, ['username,password', ...rows].join('\n'));
    await installation.cli.run(['sip-account', 'import', path]);
  }

  async stop(): Promise<void> {
    this.startedTerminal?.disconnect();
    // In reverse, because baresip unregisters before it exits.
    for (const pbxProcess of this.processes.splice(0).reverse()) await pbxProcess.stop();
    if (this.directory) await rm(this.directory, { recursive: true, force: true });
  }

  private async writeConfiguration(directory: string, values: Record<string, string | number>) {
    const files = {
      'kamailio.cfg': 'kamailio.cfg',
      'rtpengine.conf': 'rtpengine.conf',
      config: 'baresip.conf',
    };
    for (const [name, templateName] of Object.entries(files)) {
      const template = await readFile(join(__dirname, templateName), 'utf8');
      const text = template.replace(/@([A-Z_]+)@/g, (match, key: string) =>
        String(values[key] ?? match),
      );
      await writeFile(join(directory, name), text);
    }
    const accounts = Object.entries(ANSWER_MODES).map(
      ([user, mode]) =>
        `<sip:${user}@${DOMAIN}:${values.SIP_PORT};transport=udp>;auth_pass=${this.password};answermode=${mode};audio_codecs=PCMA,PCMU\n`,
    );
    await writeFile(join(directory, 'accounts'), accounts.join(''));
    await writeFile(join(directory, 'tone.wav'), createTerminalToneFile());
    await mkdir(join(directory, 'recordings'));
  }
}

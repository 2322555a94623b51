import { fork, type ChildProcess } from 'node:child_process';
import { on, once } from 'node:events';
import { join } from 'node:path';
import sharp from 'sharp';
import credentials from '../credentials.json';
import type { Installation } from '../installation';
import { SERVER_DIRECTORY } from '../installation/buildServer';
import { SAMPLE_ALARMS } from '../seed/sampleAlarms';

const PLANT_DIRECTORY = join(SERVER_DIRECTORY, 'dev/plant');
const REPLY_TIMEOUT_MS = 90_000;

interface PlantDescription {
  commandNames: string[];
  videoUrl: string;
  /** The site file's `connectors` section. */
  connectors: object[];
}

/** Controllers, a broker, a nurse call system and a camera that speak their real protocols on loopback. */
export class SimulatedPlant {
  private commandCount = 0;

  private constructor(
    private readonly installation: Installation,
    private readonly child: ChildProcess,
    readonly description: PlantDescription,
  ) {}

  static async start(installation: Installation): Promise<SimulatedPlant> {
    const child = fork(join(PLANT_DIRECTORY, 'main.ts'), {
      cwd: SERVER_DIRECTORY,
      execArgv: ['--import', 'tsx'],
    });
    const signal = AbortSignal.timeout(REPLY_TIMEOUT_MS);
    const [description] = await once(child, 'message', { signal });
    return new SimulatedPlant(installation, child, description);
  }

  get siteSections(): object {
    return { connectors: this.description.connectors };
  }

  async runCommand(name: string): Promise<void> {
    const id = ++this.commandCount;
    const replies = on(this.child, 'message', { signal: AbortSignal.timeout(REPLY_TIMEOUT_MS) });
    this.child.send({ id, name });
    for await (const [reply] of replies) {
      if (reply.id !== id) continue;
      if (reply.error) throw new Error(reply.error);
      return;
    }
  }

  /** Acts as a video recorder: raises an alarm with its stream, then attaches a snapshot. */
  async reportMotion(): Promise<void> {
    const alarm = await this.installation.raiseAlarm({
      ...SAMPLE_ALARMS.video,
      message: 'Person at the goods entrance',
      videoUrl: this.description.videoUrl,
    });
    const snapshot = await sharp(join(PLANT_DIRECTORY, 'camera-scene.svg')).jpeg().toBuffer();
    const body = new FormData();
    body.set('parentType', 'alarm');
    body.set('parentId', alarm.id);
    body.set('file', new Blob([new Uint8Array(snapshot)], { type: 'image/jpeg' }), 'snapshot.jpg');
    const response = await fetch(`${this.installation.standby.url}/attachments`, {
      method: 'POST',
      headers: { authorization: `Bearer ${credentials.apiKey}` },
      body,
    });
    if (!response.ok) throw new Error(`POST /attachments returned ${await response.text()}`);
  }

  /** Acts as Alertmanager. */
  async reportDiskAlert(status: 'firing' | 'resolved'): Promise<void> {
    const alert = {
      status,
      labels: { alertname: 'DiskFull', severity: 'warning', location: 'Server room 2' },
      annotations: { summary: 'Lab database disk 95 % full' },
    };
    await this.installation.request('POST', '/webhooks/alertmanager', {
      body: { alerts: [alert] },
    });
  }

  stop(): void {
    this.child.kill();
  }
}

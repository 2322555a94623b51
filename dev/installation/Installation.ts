import type { ApiSchemas } from '../../src/shared/api';
import credentials from '../credentials.json';
import { queryDatabase } from './database';
import type { ServerCli } from './ServerCli';
import { ServerProcess } from './ServerProcess';
import { readDevelopmentSite } from './siteFile';

interface InstallationOptions {
  cli: ServerCli;
  primaryPort: number;
  standbyPort: number;
  /** Further environment variables for both servers. */
  environment: Record<string, string>;
}

interface RequestOptions {
  body?: object;
  /** Defaults to the development API key. */
  token?: string;
  /** Defaults to the standby, which stays up when the primary is stopped. */
  server?: ServerProcess;
}

/** A primary and a standby on one database, for `npm run dev` and the end-to-end tests. */
export class Installation {
  readonly cli: ServerCli;
  readonly primary: ServerProcess;
  readonly standby: ServerProcess;
  private siteSections: object = {};

  constructor({ cli, primaryPort, standbyPort, environment }: InstallationOptions) {
    const serverEnvironment = { LOG_LEVEL: 'warn', ...cli.environment, ...environment };
    this.cli = cli;
    this.primary = new ServerProcess(primaryPort, serverEnvironment);
    this.standby = new ServerProcess(standbyPort, serverEnvironment);
  }

  /** Applies the hospital's site file, with the `sections` of this and earlier calls replacing its keys. */
  applySite(sections: object = {}): Promise<void> {
    const servers = [
      { name: 'Primary', role: 'primary', url: this.primary.url },
      { name: 'Standby', role: 'standby', url: this.standby.url },
    ];
    this.siteSections = { ...this.siteSections, ...sections };
    return this.cli.applySite({ ...readDevelopmentSite(), servers, ...this.siteSections });
  }

  async start(): Promise<void> {
    await Promise.all([this.primary.start(), this.standby.start()]);
  }

  async stop(): Promise<void> {
    await Promise.all([this.primary.kill(), this.standby.kill()]);
  }

  async request<Body>(method: string, path: string, options: RequestOptions = {}): Promise<Body> {
    const { body, token = credentials.apiKey, server = this.standby } = options;
    const response = await fetch(`${server.url}${path}`, {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  raiseAlarm(alarm: ApiSchemas['AlarmInput']): Promise<ApiSchemas['Alarm']> {
    return this.request('POST', '/alarms', { body: alarm });
  }

  getAlarm(alarmId: string): Promise<ApiSchemas['AlarmWithTimeline']> {
    return this.request('GET', `/alarms/${alarmId}`);
  }

  clearAlarm(alarmId: string): Promise<ApiSchemas['Alarm']> {
    return this.request('POST', `/alarms/${alarmId}/clear`);
  }

  query(sql: string, parameters?: unknown[]) {
    return queryDatabase(this.cli.databaseUrl, sql, parameters);
  }
}

import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { stringify } from 'yaml';
import credentials from '../credentials.json';
import { SERVER_DIRECTORY } from './buildServer';

const LICENCE_EXPIRY_DATES = { valid: '2099-01-01', expired: '2020-01-01' };

/** Administers one database through the server's CLI, as a site's IT team would. */
export class ServerCli {
  readonly environment: Record<string, string>;

  /** `stateDirectory` holds the licence keys. */
  constructor(
    readonly databaseUrl: string,
    private readonly stateDirectory: string,
  ) {
    this.environment = {
      DATABASE_URL: databaseUrl,
      LICENCE_PUBLIC_KEY_FILE: join(stateDirectory, 'licence-public.pem'),
    };
  }

  /** Resolves to the command's standard output. */
  async run(commandArguments: string[], input = ''): Promise<string> {
    const execution = promisify(execFile)(
      process.execPath,
      ['dist/cli/main.js', ...commandArguments],
      { cwd: SERVER_DIRECTORY, env: { ...process.env, ...this.environment } },
    );
    execution.child.stdin?.end(input);
    return (await execution).stdout.trim();
  }

  async installLicence(kind: keyof typeof LICENCE_EXPIRY_DATES): Promise<void> {
    const privateKeyPath = join(this.stateDirectory, 'licence-private.pem');
    if (!existsSync(privateKeyPath)) await this.run(['licence', 'keys', this.stateDirectory]);
    const licence = await this.run([
      ...['licence', 'issue', '--private-key', privateKeyPath, '--devices', '500'],
      ...['--organisation', 'St. Anna Hospital', '--expires', LICENCE_EXPIRY_DATES[kind]],
    ]);
    await this.run(['licence', 'install', '--force', await this.writeFile('licence.jwt', licence)]);
  }

  async applySite(site: object): Promise<void> {
    await this.run(['site', 'apply', await this.writeFile('site.yaml', stringify(site))]);
  }

  /** Adds the users and the API key of credentials.json. */
  async addTestLogins(): Promise<void> {
    await Promise.all([
      this.run(['api-key', 'create', 'Hospital systems', '--stdin'], credentials.apiKey),
      ...credentials.users.map(user =>
        this.run([
          ...['user', 'add', user.username, '--name', user.name, '--pin', user.pin],
          ...['--extension', user.extension, '--department', user.department],
          ...['--group', ...user.groupNames],
        ]),
      ),
    ]);
  }

  private async writeFile(name: string, content: string): Promise<string> {
    const path = join(await mkdtemp(join(this.stateDirectory, 'input-')), name);
    await writeFile(path, content);
    return path;
  }
}

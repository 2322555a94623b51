import { Command } from 'commander';
import type { Queryable } from '../../db/database.js';
import type { Site } from '../../site/siteSchema.js';
import { readSite } from '../../site/siteStore.js';
import { listConnectors, listGroups, listServers } from '../../status/statusRepository.js';
import { printTable } from '../printTable.js';
import { useDatabase } from '../support.js';
import { printApiKeys } from './apiKey.js';
import { printDevices } from './device.js';

async function printServers(db: Queryable): Promise<void> {
  const servers = await listServers(db);
  printTable(
    servers.map(server => ({
      SERVER: server.name,
      STATE: server.isUp ? 'up' : 'DOWN',
      SOCKETS: server.isUp ? server.connectionCount : null,
      STARTED: server.startedAt,
      'LAST SEEN': server.lastSeenAt,
    })),
  );
  if (!servers.some(server => server.isUp)) {
    console.log('No server is up. Nobody receives alarms, and the state below is outdated.');
  }
}

async function printConnectors(db: Queryable, site: Site): Promise<void> {
  printTable(
    (await listConnectors(db, site)).map(connector => ({
      CONNECTOR: connector.name,
      PROTOCOL: connector.protocol,
      STATE: connector.isRunning ? 'running' : 'STOPPED',
      'NO CONNECTION TO': connector.silentDeviceNames,
    })),
  );
}

async function printGroups(db: Queryable, site: Site): Promise<void> {
  printTable(
    (await listGroups(db, site)).map(group => ({
      GROUP: group.name,
      REQUIRED: group.isRequired ? (group.reachable.length > 0 ? 'covered' : 'UNCOVERED') : null,
      MEMBERS: group.memberCount,
      'ON DUTY, REACHABLE': group.reachable.map(member => member.username),
      'ON DUTY, UNREACHABLE': group.unreachable.map(member => member.username),
    })),
  );
}

async function printStatus(db: Queryable): Promise<void> {
  const { site, version } = await readSite(db);
  console.log(`${site.name}, site version ${version}\n\nServers`);
  await printServers(db);
  console.log('\nSources: connectors');
  await printConnectors(db, site);
  console.log('\nSources: API keys');
  await printApiKeys(db);
  console.log('\nGroups');
  await printGroups(db, site);
  console.log('\nDevices');
  await printDevices(db);
}

export function createStatusCommand(): Command {
  return new Command('status')
    .description('Show the servers, the sources, who is on duty and the devices')
    .action(() => useDatabase(printStatus));
}

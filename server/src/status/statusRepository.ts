import { isSupervisionPointKey } from '../connectors/supervision.js';
import { listGroupMembers, type GroupMember } from '../coverage/groupMembers.js';
import { queryRows, type Queryable } from '../db/database.js';
import type { Site } from '../site/siteSchema.js';

export const SERVER_REPORT_INTERVAL_MS = 5000;
const SERVER_TIMEOUT_SEC = 15;

export interface ServerStatus {
  name: string;
  isUp: boolean;
  connectionCount: number;
  startedAt: Date;
  lastSeenAt: Date;
}

export interface ConnectorStatus {
  name: string;
  protocol: string;
  isRunning: boolean;
  silentDeviceNames: string[];
}

export interface GroupStatus {
  name: string;
  isRequired: boolean;
  memberCount: number;
  reachable: GroupMember[];
  unreachable: GroupMember[];
}

export function listServers(db: Queryable): Promise<ServerStatus[]> {
  return queryRows<ServerStatus>(
    db,
    `SELECT name, connection_count AS "connectionCount", started_at AS "startedAt",
       last_seen_at AS "lastSeenAt",
       is_delivering AND last_seen_at > now() - make_interval(secs => $1) AS "isUp"
     FROM server_instances ORDER BY name`,
    [SERVER_TIMEOUT_SEC],
  );
}

export async function listConnectors(db: Queryable, site: Site): Promise<ConnectorStatus[]> {
  const leases = await queryRows<{ source: string }>(
    db,
    'SELECT source FROM connector_leases WHERE expires_at > now()',
  );
  const silentPoints = await queryRows<{ source: string; key: string; name: string }>(
    db,
    `SELECT source, key, description ->> 'name' AS name FROM points
     WHERE condition = 'silent' ORDER BY name`,
  );
  return site.connectors.map(({ name, protocol }) => ({
    name,
    protocol,
    isRunning: leases.some(lease => lease.source === name),
    silentDeviceNames: silentPoints
      .filter(point => point.source === name && isSupervisionPointKey(point.key))
      .map(point => point.name),
  }));
}

/** `reachable` and `unreachable` hold the members who are on duty. */
export async function listGroups(db: Queryable, { groups }: Site): Promise<GroupStatus[]> {
  const groupNames = groups.map(group => group.name);
  const users = await listGroupMembers(db, groupNames);
  return groups.map(({ name, isRequired }) => {
    const members = users.filter(user => user.groupNames.includes(name));
    return {
      name,
      isRequired,
      memberCount: members.length,
      reachable: members.filter(member => member.isOnDuty && member.isReachable),
      unreachable: members.filter(member => member.isOnDuty && !member.isReachable),
    };
  });
}

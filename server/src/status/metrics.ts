import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import { queryOne, queryRows } from '../db/database.js';
import type { ServerContext } from '../serverModule.js';
import { alarmTypeSchema } from '../site/sections/routing.js';
import { listConnectors, listGroups, listServers } from './statusRepository.js';

type Sample = [labels: Record<string, string>, value: number | boolean];

/** A single value, or one sample per label set. */
type Metric = [name: string, help: string, samples: number | boolean | Sample[]];

function readServerMetrics({ connections, bus, licence }: ServerContext): Metric[] {
  const expirySec = (licence.current?.expiresAt.getTime() ?? 0) / 1000;
  return [
    ['connections', 'Authenticated sockets of this server', connections.listAll().length],
    ['delivery_up', '1 while this server receives database events', bus.isListening],
    ['licence_valid', '1 while the licence is valid', licence.isValid],
    ['licence_expiry_timestamp_seconds', 'The expiry, without the grace period', expirySec],
  ];
}

async function readAlarmMetrics({ db }: ServerContext): Promise<Metric[]> {
  const rows = await queryRows<{ type: string; activeCount: number; unansweredCount: number }>(
    db,
    `SELECT type, count(id)::int AS "activeCount",
       count(id) FILTER (WHERE policy ->> 'responseMode' <> 'none'
         AND cardinality(acknowledged_ids) < required_responder_count)::int AS "unansweredCount"
     FROM unnest($1::text[]) AS type
     LEFT JOIN (SELECT * FROM alarms WHERE cleared_at IS NULL) AS active USING (type) GROUP BY type`,
    [alarmTypeSchema.options],
  );
  const active = rows.map(({ type, activeCount }): Sample => [{ type }, activeCount]);
  const unanswered = rows.map(({ type, unansweredCount }): Sample => [{ type }, unansweredCount]);
  return [
    ['alarms_active', 'Alarms that are not cleared', active],
    ['alarms_unanswered', 'Active alarms that lack responders', unanswered],
  ];
}

async function readBacklogMetrics({ db }: ServerContext): Promise<Metric[]> {
  const row = await queryOne<
    Record<'lagSec' | 'mailCount' | 'messageCount' | 'deviceCount', number>
  >(
    db,
    `SELECT
       (SELECT greatest(0, extract(epoch FROM now() - min(deadline_at)))::float FROM alarms) AS "lagSec",
       (SELECT count(*)::int FROM mail_outbox WHERE sent_at IS NULL) AS "mailCount",
       (SELECT count(*)::int FROM outgoing_messages) AS "messageCount",
       (SELECT count(DISTINCT device_id)::int FROM sessions
        WHERE failed_checks <> '{}' AND id IN (SELECT id FROM live_sessions))
         AS "deviceCount"`,
  );
  return [
    ['escalation_lag_seconds', 'How long the oldest due alarm deadline has waited', row.lagSec],
    ['mail_pending', 'Mail that SMTP has not accepted', row.mailCount],
    ['outgoing_messages_pending', 'Webhook calls and write-backs to send', row.messageCount],
    ['devices_not_ready', 'Signed-in devices with a failed readiness check', row.deviceCount],
  ];
}

async function readSiteMetrics({ db, site }: ServerContext): Promise<Metric[]> {
  const servers = await listServers(db);
  const groups = await listGroups(db, site.current);
  const connectors = await listConnectors(db, site.current);
  return [
    [
      'server_up',
      '1 while the server reports that it delivers',
      servers.map(({ name, isUp }) => [{ server: name }, isUp]),
    ],
    [
      'group_on_duty_users',
      'Members on duty',
      groups.flatMap(({ name, reachable, unreachable }): Sample[] => [
        [{ group: name, reachable: 'true' }, reachable.length],
        [{ group: name, reachable: 'false' }, unreachable.length],
      ]),
    ],
    [
      'connector_running',
      '1 while a server runs the connector',
      connectors.map(({ name, isRunning }) => [{ connector: name }, isRunning]),
    ],
    [
      'connector_silent_devices',
      'Supervised devices past their silence timeout',
      connectors.map(({ name, silentDeviceNames }) => [
        { connector: name },
        silentDeviceNames.length,
      ]),
    ],
  ];
}

function registerGauge(registry: Registry, [name, help, value]: Metric): void {
  const samples: Sample[] = Array.isArray(value) ? value : [[{}, value]];
  const [firstSample] = samples;
  // prom-client would report 0 for a gauge without samples.
  if (!firstSample) return;
  const labelNames = Object.keys(firstSample[0]);
  const gauge = new Gauge({ name: `klaxa_${name}`, help, labelNames, registers: [registry] });
  for (const [labels, sample] of samples) gauge.set(labels, Number(sample));
}

export function createMetricsHandler(context: ServerContext): RequestHandler {
  const processRegistry = new Registry();
  collectDefaultMetrics({ register: processRegistry });

  return async (_request, response) => {
    const metrics = [
      ...readServerMetrics(context),
      ...(await readAlarmMetrics(context)),
      ...(await readBacklogMetrics(context)),
      ...(await readSiteMetrics(context)),
    ];
    // One registry per request, so that a removed group or connector leaves no series.
    const registry = Registry.merge([processRegistry]);
    for (const metric of metrics) registerGauge(registry, metric);
    response.type(registry.contentType).send(await registry.metrics());
  };
}

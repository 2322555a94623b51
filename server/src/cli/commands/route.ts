import { Command, Option } from 'commander';
import { z } from 'zod';
import type { EscalationPolicy } from '../../alarms/alarmRecord.js';
import { listGroupMembers, type GroupMember } from '../../coverage/groupMembers.js';
import type { Queryable } from '../../db/database.js';
import { findPolicyName, findRuleIndex, selectPolicy } from '../../escalation/routing.js';
import { alarmRankSchema, alarmTypeSchema } from '../../site/sections/routing.js';
import { readSite, resolveGroupNames } from '../../site/siteStore.js';
import { printTable } from '../printTable.js';
import { useDatabase } from '../support.js';

const optionsSchema = z.object({
  type: alarmTypeSchema,
  priority: z.coerce.number().pipe(alarmRankSchema),
  source: z.string().default(''),
  location: z.string().default(''),
  group: z.array(z.string()).optional(),
});

function describeMember({ isOnDuty, isReachable }: GroupMember): string {
  if (!isOnDuty) return 'off duty: does not receive it';
  return isReachable ? 'receives it' : 'unreachable: receives it on reconnecting';
}

async function printSteps(db: Queryable, { steps, responseMode }: EscalationPolicy) {
  const runningSteps = responseMode === 'none' ? steps.slice(0, 1) : steps;
  let startSec = 0;
  for (const [index, { groupNames, timeoutSec }] of runningSteps.entries()) {
    const members = await listGroupMembers(db, groupNames);
    console.log(`\nStep ${index + 1}, after ${startSec} s: ${groupNames.join(', ')}`);
    printTable(
      members.map(user => ({ USER: user.username, NAME: user.name, STATE: describeMember(user) })),
    );
    if (members.some(member => member.isOnDuty && member.isReachable)) {
      startSec += timeoutSec;
    } else {
      const consequence = index < runningSteps.length - 1 ? ', so it escalates at once' : '';
      console.log(`Nobody is on duty and reachable${consequence}.`);
    }
  }
}

async function testRoute(rawOptions: unknown): Promise<void> {
  const { group, ...fields } = optionsSchema.parse(rawOptions);
  await useDatabase(async db => {
    const { site } = await readSite(db);
    const groupNames = group && resolveGroupNames(site, group);
    const policy = selectPolicy(site, { ...fields, groupNames, level: 1, message: '' });
    const ruleIndex = findRuleIndex(site, fields);
    const reason = ruleIndex < 0 ? 'the fallback' : `rule ${ruleIndex + 1}`;
    console.log(`Policy ${findPolicyName(site, fields)}, selected by ${reason}`);
    console.log(
      `responseMode ${policy.responseMode}, requiredResponderCount ${policy.requiredResponderCount}`,
    );
    await printSteps(db, policy);
  });
}

export function createRouteCommand(): Command {
  const command = new Command('route').description('Check the routing');
  command
    .command('test')
    .description('Show who would receive an alarm now. Nothing is raised')
    .addOption(new Option('--type <type>').choices(alarmTypeSchema.options).makeOptionMandatory())
    .requiredOption('--priority <number>', '1 (most urgent) to 5')
    .option('--source <text>', "the alarm's source, such as the name of a connector or API key")
    .option('--location <text>', "the alarm's location")
    .option('--group <name...>', "the alarm's groupNames, which replace the first step")
    .action(testRoute);
  return command;
}

import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { loadConfig } from '../src/config.js';
import { findPolicyName, matchesPattern } from '../src/escalation/routing.js';
import { parseSiteFile } from '../src/site/siteFile.js';
import { siteSchema } from '../src/site/siteSchema.js';
import { testSite } from './support/testSite.js';
import { createTestSystem } from './support/testSystem.js';

const SITE_FILE = `name: Clinic
groups:
  - name: ward
policies:
  general:
    steps:
      - groupNames: [ward]
routing:
  fallbackPolicy: general
`;

describe('site file', () => {
  it('accepts a byte order mark and CRLF line endings', () => {
    const text = `\uFEFF${SITE_FILE.replaceAll('\n', '\r\n')}`;
    expect(parseSiteFile(text)).toEqual(parseSiteFile(SITE_FILE));
  });

  it('accepts the example of docs/site-file.md', () => {
    const page = readFileSync(new URL('../../docs/site-file.md', import.meta.url), 'utf8');
    const example = /```yaml\n(.*?)```/s.exec(page)?.[1] ?? '';
    expect(parseSiteFile(example)).toHaveProperty('routing.fallbackPolicy');
  });

  it.each([
    ['[ward]', '[wards]', /line 7: .*"wards" is not listed under groups/],
    [
      'fallbackPolicy: general',
      'fallbackPolicy: constructor',
      /line 9: .*not listed under policies/,
    ],
    ['    steps:', '    requirePin: true\n    steps:', /line 6: .*requirePin/],
    ['[ward]', '[ward]\n        timeoutSec: 0', /line 8: .*timeoutSec/],
    ['  - name: ward', '  - name: ward\n  - name: ward', /line 3: groups: .*unique/],
    ['name: Clinic', 'name: Clinic\nname: Other', /line 2: .*unique/],
    [SITE_FILE, '', /line 1: site/],
  ])('reports error %# with its line', (original, replacement, expectedMessage) => {
    expect(() => parseSiteFile(SITE_FILE.replace(original, replacement))).toThrow(expectedMessage);
  });

  const PIN_POLICIES = {
    ...testSite.policies,
    nurse: { ...testSite.policies.nurse, requiresPin: true },
  };

  it('takes effect without a restart', async () => {
    const system = await createTestSystem();
    const { client } = await system.addConnectedUser({ groupNames: ['ward'] });

    await system.applySite({ isBiometricsAllowed: false, policies: PIN_POLICIES });

    await client.waitForFrame('profile', frame => !frame.system.isBiometricsAllowed);
    expect((await system.raiseAlarm()).requiresPin).toBe(true);
  });

  it('leaves active alarms unchanged', async () => {
    const system = await createTestSystem();
    const { id } = await system.raiseAlarm();

    await system.applySite({ policies: PIN_POLICIES });

    expect((await system.getAlarm(id)).requiresPin).toBe(false);
  });
});

describe('routing', () => {
  it.each([
    ['Ward 3, room 12', 'ward 3*', true],
    [' WARD  3 ', 'Ward 3', true],
    ['Ward 30', 'Ward 3', false],
    ['East wing (ICU)', '*(icu)', true],
    ['a', 'a*a', false],
    ['Ward 3, room 12', 'ward*room*2', true],
    ['Ward 3', 'Ward .', false],
  ])('matches %j against %j: %s', (text, pattern, isExpected) => {
    expect(matchesPattern(text, pattern)).toBe(isExpected);
  });

  it('selects the first rule whose every condition holds, or the fallback', () => {
    const rules = [
      { types: ['bms'], sources: ['Panel*'], locations: ['Ward*'], policy: 'fire' },
      { priorities: [1], policy: 'nurse' },
    ];
    const site = siteSchema.parse({ ...testSite, routing: { rules, fallbackPolicy: 'general' } });
    const alarm = { type: 'bms', priority: 1, source: 'Panel 2', location: 'Ward 3' } as const;
    expect(findPolicyName(site, alarm)).toBe('fire');
    expect(findPolicyName(site, { ...alarm, location: 'Roof' })).toBe('nurse');
    expect(findPolicyName(site, { ...alarm, source: 'Lift', priority: 2 })).toBe('general');
  });
});

describe('configuration', () => {
  const environment = { DATABASE_URL: 'postgres://db/klaxa', LICENCE_PUBLIC_KEY_FILE: 'key.pem' };

  it.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL: is required'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS'],
    [{ SMTP_URL: 'smtp://mail.example' }, 'MAIL_FROM'],
  ])('names the invalid setting in %j', (variables, expectedMessage) => {
    expect(() => loadConfig({ ...environment, ...variables })).toThrow(expectedMessage);
  });
});

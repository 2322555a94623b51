export const PIN = '2580';
export const ESCALATING_STEP_TIMEOUT_SEC = 3;
/** Longer than a run, so that an escalation's update cannot hide a lost delivery. */
const DEFAULT_STEP_TIMEOUT_SEC = 3600;

/** Each user is the only member of a group of the same name. */
export function listUsernames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `user${index}`);
}

export function createStaffCsv(usernames: string[]): string {
  const rows = usernames.map(username => [username, username, PIN, username].join());
  return ['username,name,PIN,groups', ...rows].join('\n');
}

/** Each request replaces the first step with its own recipient. `user1` is the second step. */
export function createSite(usernames: string[], primaryUrl: string, standbyUrl: string) {
  const createPolicy = (timeoutSec: number) => ({
    clearTimeoutSec: null,
    steps: ['user0', 'user1'].map(groupName => ({ groupNames: [groupName], timeoutSec })),
  });
  return {
    name: 'Fault test',
    servers: [
      { name: 'Primary', role: 'primary', url: primaryUrl },
      { name: 'Standby', role: 'standby', url: standbyUrl },
    ],
    groups: usernames.map(name => ({ name })),
    policies: {
      escalating: createPolicy(ESCALATING_STEP_TIMEOUT_SEC),
      information: { ...createPolicy(DEFAULT_STEP_TIMEOUT_SEC), responseMode: 'none' },
      default: createPolicy(DEFAULT_STEP_TIMEOUT_SEC),
    },
    routing: {
      rules: [
        { types: ['fire'], policy: 'escalating' },
        { types: ['other'], policy: 'information' },
      ],
      fallbackPolicy: 'default',
    },
  };
}

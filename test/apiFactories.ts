import { randomUUID } from 'node:crypto';
import type { ApiSchemas } from '../src/shared/api';

export function createApiAlarm(overrides: Partial<ApiSchemas['Alarm']> = {}): ApiSchemas['Alarm'] {
  return {
    id: randomUUID(),
    version: 1,
    type: 'nurse',
    level: 2,
    priority: 2,
    message: 'Patient call, bed 2',
    location: 'Ward 3',
    source: 'Nurse call',
    state: 'new',
    requiresPin: false,
    responseMode: 'first',
    signalRound: 1,
    repeatCount: 0,
    recipientCount: 3,
    responderCount: 0,
    requiredResponderCount: 1,
    responders: [],
    canResolve: false,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createApiUser(
  overrides: Partial<ApiSchemas['UserProfile']> = {},
): ApiSchemas['UserProfile'] {
  return {
    id: randomUUID(),
    username: 'm.keller',
    name: 'Mia Keller',
    groupNames: ['Ward 3'],
    isOnDuty: true,
    ...overrides,
  };
}

import type { ApiSchemas } from '../../src/shared/api';
import type { PushGateway } from '../../src/shared/device';
import { v4 as createUuid } from 'uuid';

type Alarm = ApiSchemas['Alarm'];

export interface FakePushGateway extends PushGateway {
  /** Emits an alarm that no server knows: by default, a priority 1 fire alarm. */
  emitAlarm(systemId: string, fields?: Partial<Alarm>): Alarm;
}

export function createFakePushGateway(gateway: PushGateway): FakePushGateway {
  return {
    ...gateway,
    emitAlarm(systemId, fields) {
      const alarm: Alarm = {
        id: createUuid(),
        version: 1,
        type: 'fire',
        level: 3,
        priority: 1,
        message: 'Smoke detector triggered',
        location: 'Block B · Floor 2 · Kitchen',
        source: 'Fake push gateway',
        state: 'new',
        requiresPin: false,
        responseMode: 'all',
        signalRound: 1,
        repeatCount: 0,
        recipientCount: 1,
        responderCount: 0,
        requiredResponderCount: 1,
        responders: [],
        canResolve: true,
        createdAt: new Date().toISOString(),
        ...fields,
      };
      gateway.publish({ systemId, alarm });
      return alarm;
    },
  };
}

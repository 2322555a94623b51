import { createAlarmModule } from './alarms/alarmModule.js';
import { createAuthModule } from './auth/authModule.js';
import { createEscalationModule } from './escalation/escalationModule.js';
import { createLicenceModule } from './licence/licenceModule.js';
import { createLoneWorkerModule } from './lone-worker/loneWorkerModule.js';
import { createMailModule } from './mail/mailModule.js';
import { createPresenceModule } from './presence/presenceModule.js';
import { createRealtimeModule } from './realtime/realtimeModule.js';
import type { ServerModuleFactory } from './serverModule.js';

export const moduleFactories: ServerModuleFactory[] = [
  createRealtimeModule,
  createAuthModule,
  createPresenceModule,
  createLicenceModule,
  createAlarmModule,
  createEscalationModule,
  createLoneWorkerModule,
  createMailModule,
];

import { createAlarmModule } from './alarms/alarmModule.js';
import { createAuthModule } from './auth/authModule.js';
import { createBabyPhoneModule } from './baby-phone/babyPhoneModule.js';
import { createEscalationModule } from './escalation/escalationModule.js';
import { createGuestModule } from './guests/guests.js';
import { createLicenceModule } from './licence/licenceModule.js';
import { createLoneWorkerModule } from './lone-worker/loneWorkerModule.js';
import { createMailModule } from './mail/mailModule.js';
import { createPresenceModule } from './presence/presenceModule.js';
import { createRealtimeModule } from './realtime/realtimeModule.js';
import type { ServerModuleFactory } from './serverModule.js';
import { createVoiceModule } from './voice/voiceModule.js';

export const moduleFactories: ServerModuleFactory[] = [
  createRealtimeModule,
  createAuthModule,
  createPresenceModule,
  createLicenceModule,
  createAlarmModule,
  createEscalationModule,
  createLoneWorkerModule,
  createMailModule,
  createVoiceModule,
  createBabyPhoneModule,
  createGuestModule,
];

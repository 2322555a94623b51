import { createAlarmModule } from './alarms/alarmModule.js';
import { createAttachmentModule } from './attachments/attachmentModule.js';
import { createAuthModule } from './auth/authModule.js';
import { createBabyPhoneModule } from './baby-phone/babyPhoneModule.js';
import { createCommentModule } from './comments/commentModule.js';
import { createConnectorModule } from './connectors/connectorModule.js';
import { createCoverageModule } from './coverage/coverageModule.js';
import { createEscalationModule } from './escalation/escalationModule.js';
import { createGuestModule } from './guests/guestModule.js';
import { createHistoryModule } from './history/historyModule.js';
import { createLicenceModule } from './licence/licenceModule.js';
import { createLoneWorkerModule } from './lone-worker/loneWorkerModule.js';
import { createMailModule } from './mail/mailModule.js';
import { createPointModule } from './points/pointModule.js';
import { createPresenceModule } from './presence/presenceModule.js';
import { createRealtimeModule } from './realtime/realtimeModule.js';
import { createRetentionModule } from './retention/retentionModule.js';
import type { ServerModuleFactory } from './serverModule.js';
import { createSoundModule } from './sounds/soundModule.js';
import { createStaffModule } from './staff/staffModule.js';
import { createStatusModule } from './status/statusModule.js';
import { createTaskModule } from './tasks/taskModule.js';
import { createTelephonyModule } from './telephony/telephonyModule.js';
import { createTemplateModule } from './templates/templateModule.js';
import { createVoiceModule } from './voice/voiceModule.js';
import { createWebhookModule } from './webhooks/webhookModule.js';

export const moduleFactories: ServerModuleFactory[] = [
  // First, because Express yields to the event loop after each router that does not match.
  createAlarmModule,
  createRealtimeModule,
  createAuthModule,
  createPresenceModule,
  createLicenceModule,
  createHistoryModule,
  createSoundModule,
  createEscalationModule,
  createLoneWorkerModule,
  createMailModule,
  createTaskModule,
  createTemplateModule,
  createCommentModule,
  createAttachmentModule,
  createTelephonyModule,
  createVoiceModule,
  createBabyPhoneModule,
  createGuestModule,
  createPointModule,
  createConnectorModule,
  createWebhookModule,
  createStaffModule,
  createCoverageModule,
  createStatusModule,
  createRetentionModule,
];

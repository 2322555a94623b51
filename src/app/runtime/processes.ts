import { loadDrafts, startSavingDrafts } from '../../entities/draft';
import { loadSettings } from '../../entities/settings';
import { loadSoundRules } from '../../entities/sound-rule';
import { loadTemplates, startSavingTemplates } from '../../entities/template';
import { loadUploads, startSavingUploads } from '../../entities/upload';
import { startUploadQueue } from '../../features/add-photos';
import { startAnnunciation } from '../../features/annunciate-alarm';
import { loadBabyPhonePairing, startBabyPhone } from '../../features/baby-phone';
import { startReadinessReports } from '../../features/check-readiness';
import { applyLanguage } from '../../features/choose-language';
import { startSiteSoundSync } from '../../features/customise-sounds';
import { startTaskNotifications } from '../../features/notify-tasks';
import {
  loadRecordRefusals,
  startRefusalReports,
  startSavingRecordRefusals,
} from '../../features/report-refusals';
import { startTelephony } from '../../features/start-call';
import { loadLoneWorker, startLoneWorkerProtection } from '../../features/protect-lone-worker';
import { startDeliverySupervision } from '../../features/supervise-delivery';
import { loadFavourites, startContactSync } from '../../features/sync-contacts';
import { restoreSessions, startRecordSync, startWifiFallback } from '../../features/sync-records';
import { startTemplateSync } from '../../features/sync-templates';
import { loadSiteData, startSiteDataSync } from '../../features/sync-site-data';
import { loadPinLock, startPinCleanup } from '../../features/verify-pin';
import { startConferenceJoining, startVoiceSessions } from '../../features/voice-session';
import type { AppThunk, ProcessThunk } from '../../shared/store';
import type { RootState } from './rootReducer';
import { startConferenceBridge } from './startConferenceBridge';
import { startNotificationResponses } from './startNotificationResponses';
import { startPushDelivery } from './startPushDelivery';
import { startTaskResponses } from './startTaskResponses';

/** Fill the store from the device's storage, in this order, before any process starts. */
export const LOADERS: (() => AppThunk<RootState>)[] = [
  loadSettings,
  applyLanguage,
  loadFavourites,
  loadSoundRules,
  loadPinLock,
  loadDrafts,
  loadTemplates,
  loadUploads,
  loadRecordRefusals,
  restoreSessions,
  loadSiteData,
  loadLoneWorker,
  loadBabyPhonePairing,
];

/** Run for the life of the JS runtime, with or without a screen. */
export const PROCESSES: (() => ProcessThunk<RootState>)[] = [
  startPinCleanup,
  startSavingDrafts,
  startSavingTemplates,
  startSavingUploads,
  startSavingRecordRefusals,
  startRefusalReports,
  startTemplateSync,
  startUploadQueue,
  startTaskNotifications,
  startTaskResponses,
  startContactSync,
  startTelephony,
  startRecordSync,
  startPushDelivery,
  startAnnunciation,
  startNotificationResponses,
  startDeliverySupervision,
  startSiteDataSync,
  startSiteSoundSync,
  startReadinessReports,
  startLoneWorkerProtection,
  startWifiFallback,
  startVoiceSessions,
  startConferenceJoining,
  startConferenceBridge,
  startBabyPhone,
];

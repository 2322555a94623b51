import { Router, type Request } from 'express';
import type { Schemas } from '../api/types.js';
import { getSession } from '../auth/authentication.js';
import { runTransaction } from '../db/database.js';
import type { ValidatedRequest } from '../http/route.js';
import { defineFrame } from '../realtime/frameHandlers.js';
import { sendToSessions } from '../realtime/sessionFrames.js';
import type { ServerContext, ServerModule } from '../serverModule.js';
import { createIceConfiguration } from './iceConfiguration.js';
import { extendAllParticipants, findSignalRecipients, listChannels } from './roomRepository.js';
import {
  handlePresence,
  joinRoom,
  leaveRoom,
  releaseFloor,
  removeExpiredParticipants,
  requestFloor,
  type ParticipantReference,
} from './roomService.js';

type JoinRequest = ValidatedRequest<Schemas['VoiceJoinRequest'], { id: string }>;

function getParticipant(request: Request<{ id: string }>): ParticipantReference {
  return { participantId: request.params.id, session: getSession(request) };
}

function createVoiceRouter({ db, site }: ServerContext): Router {
  const router = Router();

  router.get('/voice/ice-configuration', (request, response) => {
    const { userId } = getSession(request);
    const configuration = createIceConfiguration(site.current.voice, userId, Date.now());
    response.set('Cache-Control', 'no-store').json(configuration);
  });

  router.get('/voice/channels', async (request, response) => {
    response.json({ items: await listChannels(db, getSession(request).userId) });
  });

  router.put('/voice/participants/:id', async (request: JoinRequest, response) => {
    const { bridgeExtensions } = site.current.voice;
    const room = await runTransaction(db, transaction =>
      joinRoom(transaction, getParticipant(request), request.body, bridgeExtensions),
    );
    response.json(room);
  });

  router.delete('/voice/participants/:id', async (request, response) => {
    await runTransaction(db, transaction => leaveRoom(transaction, getParticipant(request)));
    response.status(204).end();
  });

  router.put('/voice/participants/:id/floor', async (request, response) => {
    const participant = getParticipant(request);
    response.json(await runTransaction(db, transaction => requestFloor(transaction, participant)));
  });

  router.delete('/voice/participants/:id/floor', async (request, response) => {
    await runTransaction(db, transaction => releaseFloor(transaction, getParticipant(request)));
    response.status(204).end();
  });

  return router;
}

export function createVoiceModule(context: ServerContext): ServerModule {
  const { db, bus, logger } = context;

  // Audio continues during an outage, so its participants get time to reconnect afterwards.
  const extendParticipants = () =>
    runTransaction(db, extendAllParticipants).catch((error: unknown) =>
      logger.warn({ err: error }, 'Extending the voice participants failed'),
    );
  bus.on('resumed', () => void extendParticipants());

  return {
    router: createVoiceRouter(context),
    frameHandlers: [
      defineFrame('VoicePresenceFrame', async (frame, connection) => {
        const { session } = connection;
        connection.send(
          await runTransaction(db, transaction => handlePresence(transaction, frame, session)),
        );
      }),
      defineFrame('VoiceSignalFrame', async (frame, { session }) => {
        await sendToSessions(db, await findSignalRecipients(db, frame, session), frame);
      }),
    ],
    deadlineJobs: [
      {
        name: 'remove voice participants',
        intervalMs: 1000,
        run: async () => {
          if (bus.isListening) await runTransaction(db, removeExpiredParticipants);
        },
      },
    ],
    start: extendParticipants,
  };
}

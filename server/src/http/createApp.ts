import express, { type Express, type Router } from 'express';
import { middleware as createValidator } from 'express-openapi-validator';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { API_DOCUMENT_PATH } from '../api/apiDocument.js';
import { createAuthenticator, securityHandlers } from '../auth/authentication.js';
import { restrictGuestRequests } from '../guests/guestAccess.js';
import { sanitiseJsonValue } from '../lib/json.js';
import { serialiseError } from '../logger.js';
import type { ServerContext } from '../serverModule.js';
import { createCorsHandler } from './cors.js';
import { createErrorHandler, MAX_UPLOAD_BYTES } from './errorHandler.js';
import { Problem } from './problem.js';

const MAX_JSON_BYTES = 1024 * 1024;

export interface AppOptions {
  /** Checks every response against openapi.yaml, at the cost of speed. */
  validateResponses?: boolean;
}

export function createApp(context: ServerContext, routers: Router[], options: AppOptions): Express {
  const { config, logger, deliveryDb } = context;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.use(
    pinoHttp({
      logger,
      customLogLevel: (_request, response) => (response.statusCode < 400 ? 'debug' : 'info'),
      // Headers hold credentials, and a query string can hold alarm text.
      serializers: {
        req: ({ method, url }: { method: string; url: string }) => ({
          method,
          path: url.split('?')[0],
        }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
        err: serialiseError,
      },
    }),
  );
  app.use(helmet());
  if (config.CORS_ORIGINS.length > 0) app.use(createCorsHandler(config.CORS_ORIGINS));
  app.use(createAuthenticator(deliveryDb));
  app.use(restrictGuestRequests);
  app.use(express.json({ limit: MAX_JSON_BYTES, reviver: sanitiseJsonValue }));
  app.use(
    createValidator({
      apiSpec: API_DOCUMENT_PATH,
      validateResponses: options.validateResponses ?? false,
      validateSecurity: { handlers: securityHandlers },
      fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 } },
    }),
  );
  app.use(routers);
  app.use(request => {
    throw new Problem(404, 'notFound', `No operation matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}

import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { sendErrorResponse } from './errorHandler.ts';
import { createRateLimitError, HttpError } from './errors.ts';
import { addRoutes } from './routes/index.ts';
import type { ServerContext } from './serverContext.ts';
import { MILLISECONDS_PER_MINUTE } from './time.ts';

const BODY_LIMIT_BYTES = 4 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;
const IP_WINDOW_MS = 15 * MILLISECONDS_PER_MINUTE;

export interface LogStream {
  write(line: string): void;
}

/** Logs to standard output unless `logStream` is given. */
export async function createServer(
  context: ServerContext,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const { settings } = context;
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      // The route pattern replaces the URL, whose query string can hold a registration.
      serializers: { req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }) },
    },
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendErrorResponse);
  server.setNotFoundHandler(() => {
    throw new HttpError({ code: 'routeNotFound', message: 'No route matches the method and path' });
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    // Without this header, iOS keeps account responses in its HTTP disk cache.
    reply.header('cache-control', 'no-store');
    // A keep-alive connection that is busy at shutdown would delay the exit until it times out.
    if (!server.server.listening) reply.header('connection', 'close');
    done();
  });

  await server.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
  });
  await server.register(rateLimit, {
    global: false,
    max: settings.IP_REQUEST_LIMIT,
    timeWindow: IP_WINDOW_MS,
    errorResponseBuilder: (_request, { max, ttl }) => createRateLimitError(max, ttl),
  });
  await addRoutes(server.withTypeProvider<ZodTypeProvider>(), context);
  return server;
}

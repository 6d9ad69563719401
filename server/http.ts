import { fastify, type FastifyError, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { BLOB_CONTENT_TYPE, BLOBS_PATH, CHANGES_PATH } from '../src/contracts/sync';
import { LIMITS } from './limits';
import { answerTo, type Protocol } from './protocol';
import { Rejection } from './protocol/rejection';

const REQUEST_TIMEOUT_MS = 120_000;

// Any origin may call: access rests on the token alone, and there are no cookies.
const COMMON_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'Retry-After',
  'cache-control': 'no-store',
};
const PREFLIGHT_HEADERS = {
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': 'Authorization, Content-Type, If-Match, If-None-Match',
  'access-control-max-age': '86400',
};

interface HttpOptions {
  protocol: Protocol;
  checkHealth(): Promise<void>;
  /** Is told of failures on the server's side. Requests are never logged. */
  onFailure(error: Error): void;
  trustProxy?: FastifyServerOptions['trustProxy'];
}

function rejectionFor({ statusCode = 500 }: FastifyError): Rejection {
  if (statusCode === 413) return new Rejection('too_large');
  if (statusCode === 415) return new Rejection('wrong_content_type');
  return new Rejection(statusCode < 500 ? 'invalid' : 'unavailable');
}

export function createHttpServer({
  protocol,
  checkHealth,
  onFailure,
  trustProxy,
}: HttpOptions): FastifyInstance {
  const server = fastify({ trustProxy, bodyLimit: LIMITS.blobBytes, requestTimeout: REQUEST_TIMEOUT_MS });

  server.removeAllContentTypeParsers();
  server.addContentTypeParser(BLOB_CONTENT_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(COMMON_HEADERS);
    done();
  });
  server.setNotFoundHandler(async () => {
    throw new Rejection('not_found');
  });
  server.setErrorHandler<FastifyError | Rejection>((error, _request, reply) => {
    const rejection = error instanceof Rejection ? error : rejectionFor(error);
    if (rejection !== error && rejection.reason === 'unavailable') onFailure(error);
    const { status, headers, body } = answerTo(rejection);
    return reply.code(status).headers(headers).send(body);
  });

  server.options('/*', (_request, reply) => reply.code(204).headers(PREFLIGHT_HEADERS).send());
  server.get('/health', () => checkHealth().then(() => ({ status: 'ok' })));
  server.put<{ Params: { id: string }; Body: Buffer | undefined }>(
    `${BLOBS_PATH}/:id`,
    ({ ip, headers, params, body }) =>
      protocol.put({ address: ip, headers, id: params.id, body: body ?? Buffer.alloc(0) }),
  );
  server.get<{ Querystring: { since?: unknown } }>(CHANGES_PATH, ({ ip, headers, query }) =>
    protocol.changes({ address: ip, headers, since: query.since }),
  );
  return server;
}

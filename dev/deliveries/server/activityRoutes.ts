import { createHash, randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { readFitActivities } from '../../../src/domain/formats/fitActivities';
import type { Account } from './accounts';

const uploadQuerySchema = z.looseObject({ external_id: z.string() });

function sportIn(file: Buffer): string | null {
  try {
    return readFitActivities(new Uint8Array(file))[0].sport;
  } catch {
    return null;
  }
}

/** Where `isAsynchronous`, an upload must be asked about again before it gives its activity. */
export function addActivityRoutes(
  api: FastifyInstance,
  accountOf: (request: FastifyRequest) => Account,
  isAsynchronous: boolean,
): void {
  api.get('/activities', async (request) => {
    const wanted = uploadQuerySchema.parse(request.query).external_id;
    return { items: accountOf(request).activities.filter((activity) => activity.external_id === wanted) };
  });

  api.get<{ Params: { id: string } }>('/uploads/:id', async (request, reply) => {
    const activity = accountOf(request).uploads.get(request.params.id);
    return activity
      ? { status: 'ready', activity_id: activity.id }
      : reply.code(404).send({ error: 'No such upload' });
  });

  api.post<{ Body: Buffer }>('/uploads', async (request, reply) => {
    const account = accountOf(request);
    const described = uploadQuerySchema.parse(request.query);
    const sha256 = createHash('sha256').update(request.body).digest('hex');
    account.received.push(sha256);
    const sport = sportIn(request.body);
    if (sport === null) return reply.code(422).send({ error: 'This is not a FIT activity.' });
    if (account.fault === 'refuse') return reply.code(403).send({ error: 'Your account is full.' });

    const earlier = account.activities.find((activity) => activity.external_id === described.external_id);
    const activity = earlier ?? { ...described, id: randomUUID(), file: { sport, sha256 } };
    if (!earlier) account.activities.push(activity);
    if (account.fault === 'lost_reply') return void reply.hijack().raw.destroy();
    if (earlier) return { status: 'duplicate', activity_id: activity.id };
    if (!isAsynchronous) return reply.code(201).send({ status: 'ready', activity_id: activity.id });
    const id = randomUUID();
    account.uploads.set(id, activity);
    return reply.code(202).send({ status: 'processing', id });
  });
}

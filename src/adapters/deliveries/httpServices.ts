import { z } from 'zod';
import { SURFACES } from '../../domain/records/route';
import type { CorePorts } from '../../ports/core';
import {
  ServiceFailure,
  type Access,
  type ActivityService,
  type OutsideServices,
  type RouteService,
  type UploadState,
} from '../../ports/services';
import { createSignIn, type Authorize } from './oauth';
import { createServiceClient, shortened, type Answer, type ServiceClient } from './serviceClient';
import type { BuildServices, ServiceSettings } from './serviceSettings';

const FILE_TIMEOUT_MS = 180_000;

const id = z.string().min(1);
const activitiesSchema = z.object({ items: z.array(z.object({ id, external_id: z.string().nullish() })) });

const uploadSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('processing'), id }),
  z.object({ status: z.enum(['ready', 'duplicate']), activity_id: id.nullish() }),
  z.object({ status: z.literal('failed'), error: z.string() }),
]);

const surfacesSchema = z
  .array(z.object({ start_m: z.number(), end_m: z.number(), surface: z.enum(SURFACES).catch('unknown') }))
  .nullish()
  .transform((spans) =>
    (spans ?? []).map((span) => ({ startM: span.start_m, endM: span.end_m, surface: span.surface })),
  );

const figure = z.number().nullable().catch(null);
const routesSchema = z.object({
  items: z.array(
    z.object({ id, name: z.string(), distance_m: figure, gain_m: figure, surfaces: surfacesSchema }),
  ),
  next_page: z.string().nullish(),
});
const routeSchema = z.object({ gpx: z.string(), surfaces: surfacesSchema });

interface Endpoint {
  settings: ServiceSettings;
  send: ServiceClient;
  authorize: Authorize;
}

function call(
  { settings, send }: Endpoint,
  { token, signal }: Access,
  path: string,
  { headers, ...request }: Partial<Parameters<ServiceClient>[1]> = {},
): Promise<Answer> {
  return send(`${settings.apiUrl.replace(/\/$/, '')}/${path}`, {
    ...request,
    signal,
    headers: { ...headers, authorization: `Bearer ${token}` },
  });
}

function activityService(endpoint: Endpoint): ActivityService {
  const { settings, send, authorize } = endpoint;

  function stateOf(answer: Answer): UploadState {
    if (answer.status === 409) return { status: 'stored', activityId: null };
    const upload = answer.read(uploadSchema);
    if (upload.status === 'processing') return { status: 'processing', uploadId: upload.id };
    if (upload.status !== 'failed') return { status: 'stored', activityId: upload.activity_id ?? null };
    throw new ServiceFailure('refused', settings.name, { detail: shortened(upload.error) });
  }

  return {
    ...createSignIn(settings, send, authorize),

    async list(access, externalId) {
      const answer = await call(endpoint, access, `activities?external_id=${encodeURIComponent(externalId)}`);
      // A service that ignored the filter must not make an unsent ride look sent.
      return answer
        .read(activitiesSchema)
        .items.flatMap((item) => (item.external_id === externalId ? [item.id] : []));
    },

    fetch: async (access, uploadId) =>
      stateOf(await call(endpoint, access, `uploads/${encodeURIComponent(uploadId)}`)),

    async upload(access, ride) {
      const query = new URLSearchParams({
        external_id: ride.externalId,
        name: ride.name,
        sport_type: ride.sportType,
        ride_type: ride.rideType,
        trainer: String(ride.isTrainer),
        ...(ride.bike && { bike_id: ride.bike.id, bike_name: ride.bike.name }),
      });
      return stateOf(
        await call(endpoint, access, `uploads?${query}`, {
          method: 'POST',
          headers: { 'content-type': 'application/vnd.ant.fit' },
          body: ride.fit as Uint8Array<ArrayBuffer>,
          timeoutMs: FILE_TIMEOUT_MS,
        }),
      );
    },
  };
}

function routeService(endpoint: Endpoint): RouteService {
  const { list, fetch, ...shared } = activityService(endpoint);
  return {
    ...shared,
    rides: { list, fetch },

    async list(access, page) {
      const answer = await call(
        endpoint,
        access,
        page ? `routes?page=${encodeURIComponent(page)}` : 'routes',
      );
      const { items, next_page: nextPage } = answer.read(routesSchema);
      return {
        items: items.map(({ distance_m: distanceM, gain_m: gainM, ...route }) => ({
          ...route,
          distanceM,
          gainM,
        })),
        nextPage: nextPage || null,
      };
    },

    async fetch(access, routeId) {
      const path = `routes/${encodeURIComponent(routeId)}`;
      return (await call(endpoint, access, path, { timeoutMs: FILE_TIMEOUT_MS })).read(routeSchema);
    },
  };
}

/** Speaks the contract in docs/services.md to each service that has a name. */
export function createHttpServices(
  build: BuildServices,
  ports: Pick<CorePorts, 'network' | 'clock'>,
  authorize: Authorize,
): OutsideServices {
  const ifNamed = <Service>(
    settings: ServiceSettings,
    create: (endpoint: Endpoint) => Service,
  ): Service | undefined =>
    settings.name ? create({ settings, authorize, send: createServiceClient(settings, ports) }) : undefined;
  return {
    activity_a: ifNamed(build.activity_a, activityService),
    activity_b: ifNamed(build.activity_b, activityService),
    route_service: ifNamed(build.route_service, routeService),
  };
}

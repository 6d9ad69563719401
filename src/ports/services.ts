import type { SportType } from '../domain/deliveries/sportType';
import type { Setback } from '../domain/deliveries/standing';
import type { RideType } from '../domain/records/ride';
import type { SurfaceSpan } from '../domain/records/route';
import { Refusal } from '../utils/refusal';

/** What a service or a health store throws. Only `refused` and `notFound` are final. */
export class ServiceFailure extends Refusal {
  readonly problem: Setback | 'refused' | 'notFound';
  readonly retryAfterMs: number;

  constructor(problem: ServiceFailure['problem'], name: string, { detail = '', retryAfterMs = 0 } = {}) {
    super(`serviceProblems.${problem}`, { name, detail });
    this.problem = problem;
    this.retryAfterMs = retryAfterMs;
  }
}

export const hasProblem = (error: unknown, problem: ServiceFailure['problem']): boolean =>
  error instanceof ServiceFailure && error.problem === problem;

export interface Tokens {
  access: string;
  refresh: string | null;
}

export interface SignInService {
  name: string;
  /** Null if the rider backs out. */
  signIn(): Promise<Tokens | null>;
  refresh(refreshToken: string): Promise<Tokens>;
}

export interface Access {
  token: string;
  signal?: AbortSignal;
}

export interface Page<Item> {
  items: Item[];
  nextPage: string | null;
}

export interface RideUpload {
  /** The ride's id, by which the service knows a repeat. */
  externalId: string;
  name: string;
  sportType: SportType;
  rideType: RideType;
  isTrainer: boolean;
  bike: { id: string; name: string } | null;
  fit: Uint8Array;
}

/** A duplicate counts as stored. */
export type UploadState =
  { status: 'processing'; uploadId: string } | { status: 'stored'; activityId: string | null };

export interface ActivityService extends SignInService {
  /** The ids of the activities that were made from that ride. */
  list(access: Access, externalId: string): Promise<string[]>;
  fetch(access: Access, uploadId: string): Promise<UploadState>;
  upload(access: Access, ride: RideUpload): Promise<UploadState>;
}

export interface ListedRoute {
  id: string;
  name: string;
  distanceM: number | null;
  gainM: number | null;
  surfaces: SurfaceSpan[];
}

export interface RouteService extends SignInService, Pick<ActivityService, 'upload'> {
  list(access: Access, page: string | null): Promise<Page<ListedRoute>>;
  fetch(access: Access, routeId: string): Promise<{ gpx: string; surfaces: SurfaceSpan[] }>;
  /** What it has made of uploaded rides. */
  rides: Pick<ActivityService, 'list' | 'fetch'>;
}

/** A service that the build does not configure is absent. */
export interface OutsideServices {
  activity_a?: ActivityService;
  activity_b?: ActivityService;
  route_service?: RouteService;
}

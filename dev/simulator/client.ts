import type { z } from 'zod';
import type { platformRoutes } from '../../functions/src/platform/platformRoutes';
import { SIMULATOR_URL } from '../environment';
import type { BusinessSummary, Faults, TrafficRecord } from './models';

// The simulator's HTTP client. The seed, the e2e tests and the simulator's own page all use it.

type Routes = typeof platformRoutes;
export type RouteType = keyof Routes;
export type RouteInput<Type extends RouteType> = z.input<Routes[Type]['schema']>;

/** In a browser, requests go to the page's own origin, which may be `localhost`. */
const BASE_URL = typeof window === 'undefined' ? SIMULATOR_URL : '';

async function requestJson<Result>(method: string, path: string, body?: object): Promise<Result> {
  const response = await fetch(`${BASE_URL}/api${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${path} failed with status ${response.status}: ${await response.text()}`,
    );
  }
  return (await response.json()) as Result;
}

/** Sends one signed platform API request and records it. Rejects unless the backend accepts it. */
export function callPlatform<Type extends RouteType>(
  type: Type,
  businessId: string,
  data: RouteInput<Type>,
): Promise<unknown> {
  return requestJson('POST', `/businesses/${businessId}/requests/${type}`, data as object);
}

/** Like callPlatform, but records nothing. For routes that only read, which a panel may poll. */
export function queryPlatform<Type extends RouteType>(
  type: Type,
  businessId: string,
  data: RouteInput<Type>,
): Promise<unknown> {
  return requestJson('POST', `/businesses/${businessId}/queries/${type}`, data as object);
}

export function listBusinesses(): Promise<BusinessSummary[]> {
  return requestJson('GET', '/businesses');
}

/** Returns the business's accepted requests and received webhooks, oldest first. */
export function listTraffic(businessId: string): Promise<TrafficRecord[]> {
  return requestJson('GET', `/businesses/${businessId}/traffic`);
}

export function getFaults(): Promise<Faults> {
  return requestJson('GET', '/faults');
}

/** Changes the given faults, for every business, and returns all of them. */
export function setFaults(faults: Partial<Faults>): Promise<Faults> {
  return requestJson('PATCH', '/faults', faults);
}

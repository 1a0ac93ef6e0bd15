import type { z } from 'zod';
import type { BusinessContext } from '../dependencies';

export interface PlatformRoute<Schema extends z.ZodType = z.ZodType> {
  schema: Schema;
  /** A query changes nothing, so a repeated request runs again and is not recorded. */
  isQuery?: boolean;
  /** Only the route that creates a business accepts a `businessId` that does not exist. */
  createsBusiness?: boolean;
  /** Must be safe to repeat: two copies of one request can run concurrently. */
  handle(data: z.output<Schema>, context: BusinessContext): Promise<object | void>;
}

export function definePlatformRoute<Schema extends z.ZodType>(
  route: PlatformRoute<Schema>,
): PlatformRoute<Schema> {
  return route;
}

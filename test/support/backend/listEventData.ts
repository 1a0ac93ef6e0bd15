import type { TestShop } from './testShop';

/** Returns the data of each event of `type` that the platform has received, in order. */
export function listEventData(shop: TestShop, type: string): object[] {
  return shop.platformGateway.sentEvents
    .filter(event => event.type === type)
    .map(({ data }) => data);
}

import { seedBikeShop } from '../../dev/seed/bikeShop';

/** Loads the FAQ matcher, so that the first test does not wait for it. */
export default async function warmUpFunctions(): Promise<void> {
  await seedBikeShop();
}

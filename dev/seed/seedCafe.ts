import { provisionShop, seedAccount, type Shop, type ShopIdentity } from './account';
import { seedAssistant } from './assistant';
import { seedInbox } from './inbox';
import { seedMinutes } from './minutes';
import { seedNotices } from './notices';
import { seedPocket } from './pocket';
import { seedShop } from './shop';
import { seedTeam } from './team';

/** One function per feature. They run in this order. */
const FEATURE_SEEDS: ((shop: Shop) => Promise<void>)[] = [
  seedAccount,
  seedInbox,
  seedTeam,
  seedPocket,
  seedNotices,
  seedAssistant,
  seedShop,
  seedMinutes,
];

/** Creates Harbour Lane Cafe on a working day, dated relative to now. */
export async function seedCafe(identity: ShopIdentity): Promise<Shop> {
  const shop = await provisionShop(identity);
  for (const seedFeature of FEATURE_SEEDS) {
    await seedFeature(shop);
  }
  return shop;
}

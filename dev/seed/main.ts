import { LOOPBACK_HOST, PORTS, PREVIEW_URL, SIMULATOR_URL } from '../environment';
import { runScript } from '../../scripts/runScript';
import { createNonMember } from './account';
import { seedBikeShop } from './bikeShop';
import { BIKE_SHOP, CAFE, CAFE_ID, TEST_PASSWORD } from './data/shops';
import { seedCafe } from './seedCafe';

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(22)}${value}`;
}

runScript(async () => {
  const cafe = await seedCafe({ businessId: CAFE_ID, emailSuffix: '' });
  const bikeShopOwner = await seedBikeShop();
  const nonMember = await createNonMember('');

  const lines = [
    'Tillside is ready. Ctrl-C stops it.',
    '',
    formatRow('App preview', PREVIEW_URL),
    formatRow('Platform simulator', SIMULATOR_URL),
    formatRow('Metro', `http://${LOOPBACK_HOST}:${PORTS.metro}`),
    '',
    `Logins (password: ${TEST_PASSWORD})`,
    ...[cafe.owner, cafe.manager, ...cafe.staff].map(({ email, role }) =>
      formatRow(email, `${role}, ${CAFE.name}`),
    ),
    formatRow(bikeShopOwner.email, `owner, ${BIKE_SHOP.name}`),
    formatRow(nonMember.email, 'no business'),
  ];
  console.log(lines.join('\n'));
});

import { DAY_MS } from '../../contracts/durations';
import { toQuantityMilli } from '../../contracts/quantity';
import { getUsers } from '../../functions/src/account/collections';
import type { ActionContext } from '../../functions/src/actions/actionHandler';
import { requireData } from '../../functions/src/database/documents';
import { getIntakePhotoKey } from '../../functions/src/pocket/collections';
import { saveDocument } from '../../functions/src/pocket/documents/saveDocument';
import { postIntake } from '../../functions/src/pocket/intakes/postIntake';
import { createSettableClock } from '../fakes/settableClock';
import { renderDocument } from '../samples/renderDocument';
import type { Member, Shop } from './account';
import { createAdminContext } from './admin';

const SUPPLIER_NAME = 'Valley Dairy';
const DELIVERY_LINES = [
  { sku: 'VD-110', name: 'Clotted cream 450 g', quantity: 6, unitCost: '3.80' },
  { sku: 'VD-124', name: 'Crème fraîche 1 L', quantity: 2, unitCost: '4.35' },
  { sku: 'VD-207', name: 'Greek yoghurt 2 kg', quantity: 4, unitCost: '6.10' },
  { sku: 'VD-315', name: 'Halloumi 250 g', quantity: 12, unitCost: '2.45' },
  { sku: 'VD-322', name: 'Mascarpone 500 g', quantity: 5, unitCost: '3.15' },
];

async function createMemberContext(
  shop: Shop,
  member: Member,
  ageInDays: number,
): Promise<ActionContext> {
  const timeMs = Date.now() - ageInDays * DAY_MS;
  const context = createAdminContext(shop.businessId, createSettableClock(timeMs));
  const user = requireData(await getUsers(context).doc(member.id).get());
  return { ...context, user, signedInAtMs: timeMs };
}

async function seedIntake(context: ActionContext): Promise<void> {
  const [intakeId, pageId] = ['valley-dairy', 'page-1'];
  await context.mediaStore.put(getIntakePhotoKey(context, intakeId, pageId), {
    contentType: 'image/jpeg',
    content: await renderDocument({
      kind: 'deliveryNote',
      supplierName: SUPPLIER_NAME,
      lines: DELIVERY_LINES,
    }),
  });
  const lines = DELIVERY_LINES.map(({ quantity, unitCost, ...line }) => ({
    ...line,
    quantityMilli: toQuantityMilli(quantity),
    unitCostMinor: Math.round(Number(unitCost) * 100),
  }));
  await postIntake(
    {
      intakeId,
      supplierName: SUPPLIER_NAME,
      pageIds: [pageId],
      lines,
      isDuplicateConfirmed: false,
    },
    context,
  );
}

export async function seedPocket(shop: Shop): Promise<void> {
  await seedIntake(await createMemberContext(shop, shop.ben, 1));
  await saveDocument(
    {
      documentId: 'spring-menu',
      title: 'Spring menu ideas',
      text: 'Lemon and polenta cake\nAsparagus tart, Fridays only\nIced matcha with oat milk\nAsk Priya about costs',
    },
    await createMemberContext(shop, shop.owner, 8),
  );
}

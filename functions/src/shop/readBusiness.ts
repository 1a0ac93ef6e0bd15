import { getBusinesses, type StoredBusiness } from '../account/collections';
import { requireData } from '../database/documents';
import type { BusinessContext } from '../dependencies';

export async function readBusiness(context: BusinessContext): Promise<StoredBusiness> {
  return requireData(await getBusinesses(context).doc(context.businessId).get());
}

import type { StockMatch } from '../../../../contracts/pocket/models';
import { isManagerRole, type Role } from '../../../../contracts/roles';
import type { StockItem } from '../../../../contracts/shop/stock';

/** Returns the fields of `item` that `role` may see. */
export function toStockMatch({ id, name, sku, quantityMilli }: StockItem, role: Role): StockMatch {
  return { stockItemId: id, name, sku, ...(isManagerRole(role) && { onHandMilli: quantityMilli }) };
}

import type { ShopErrorDetails } from '../../../contracts/shop/errors';
import type { ErrorMessages } from './errorMessages';

export const shopErrorMessages: ErrorMessages<ShopErrorDetails> = {
  sku_taken: ({ sku, itemName }) => `${itemName} already has the SKU ${sku}.`,
};

export type ShopErrorDetails = { code: 'sku_taken'; sku: string; itemName: string };

export interface MenuItem {
  name: string;
  priceMinor: number;
}

export const CAFE_MENU: readonly MenuItem[] = [
  { name: 'Flat white', priceMinor: 360 },
  { name: 'Americano', priceMinor: 310 },
  { name: 'Pot of tea', priceMinor: 280 },
  { name: 'Almond croissant', priceMinor: 380 },
  { name: 'Cinnamon bun', priceMinor: 340 },
  { name: 'Soup of the day', priceMinor: 690 },
  { name: 'Cheese toastie', priceMinor: 750 },
  { name: 'Lemon drizzle loaf', priceMinor: 1200 },
];

export function createReceiptLine({ name, priceMinor }: MenuItem, quantity: number) {
  return { name, quantity, priceMinor: priceMinor * quantity };
}

export function sumLines(lines: readonly { priceMinor: number }[]): number {
  return lines.reduce((sum, { priceMinor }) => sum + priceMinor, 0);
}

const ROWS: [sku: string, name: string, quantity: number, unit: string][] = [
  ['BAK-ALM', 'Almond croissant', 18, 'each'],
  ['DAI-BUT', 'Butter, unsalted', 6.25, 'kg'],
  ['DRY-SUG', 'Caster sugar', 12, 'kg'],
  ['DAI-CHE', 'Cheddar, mature', 3.4, 'kg'],
  ['BAK-CIN', 'Cinnamon bun', 0, 'each'],
  ['DAI-COM', 'Comté', 1.125, 'kg'],
  ['COF-DEC', 'Decaf beans', 2.5, 'kg'],
  ['TEA-EGR', 'Earl Grey tea', 1.2, 'kg'],
  ['DAI-EGG', 'Eggs, free range', 144, 'each'],
  ['COF-ESP', 'Espresso beans', 14.5, 'kg'],
  ['MLK-OAT', 'Oat milk', 36, 'litres'],
  ['BAK-SOU', 'Sourdough loaf', 9, 'each'],
  ['PKG-C12', 'Takeaway cups 12 oz', 1250, 'each'],
  ['MLK-WHO', 'Whole milk', 48, 'litres'],
];

export const CAFE_STOCK = ROWS.map(([sku, name, quantity, unit]) => ({
  itemId: sku.toLowerCase(),
  sku,
  name,
  quantity,
  unit,
}));

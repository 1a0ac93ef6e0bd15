export const radius = {
  badge: 8,
  tile: 14,
  control: 16,
  card: 20,
  hero: 24,
  sheet: 32,
  pill: 999,
} as const;

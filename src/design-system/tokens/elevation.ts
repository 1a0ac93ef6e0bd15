export const elevation = {
  floating: { boxShadow: '0 8px 24px rgba(15, 23, 42, 0.16)' },
} as const;

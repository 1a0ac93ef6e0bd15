export const motion = {
  pressScale: 0.97,
  pressOpacity: 0.8,
  fastMs: 200,
  standardMs: 260,
  pulseMs: 900,
} as const;

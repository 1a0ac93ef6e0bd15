export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 16 } as const;

/** Minimum sizes of controls, in points. */
export const sizes = { touchTarget: 44, control: 52, tabBar: 64 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { tile: 12, control: 16, card: 20, header: 24, sheet: 28, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, floatingButton: 56, tabBar: 68 } as const;

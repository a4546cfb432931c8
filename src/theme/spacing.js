export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { badge: 8, control: 12, card: 16, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, tabBar: 58, dateColumn: 64 };

export const shadows = {
  card: { boxShadow: '0 1px 4px rgba(24, 33, 30, 0.09)' },
  floating: { boxShadow: '0 8px 24px rgba(24, 33, 30, 0.2)' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  input: 8,
  button: 10,
  card: 12,
  sheet: 20,
  header: 24,
  round: 999,
};

export const TOUCH_TARGET_SIZE = 48;

export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.22)';

export const typography = {
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  pill: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  pageTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
};

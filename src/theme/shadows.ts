export const shadows = {
  card: '0 2px 8px rgba(15, 34, 71, 0.06)',
  button: '0 3px 8px rgba(15, 34, 71, 0.25)',
  floating: '0 6px 20px rgba(6, 10, 20, 0.2)',
} as const;

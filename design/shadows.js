export const shadows = {
  card: "0 2px 8px rgba(90, 40, 10, 0.05)",
  raised: "0 1px 4px rgba(60, 25, 5, 0.16)",
};

export const DEFAULT_THEME = "warm";

export const THEME_OPTIONS = {
  warm: { label: "Warm", description: "Early light" },
  dusk: { label: "Dusk", description: "A violet evening" },
  forest: { label: "Forest", description: "Deep and green" },
  system: { label: "System", description: "Warm or dusk, as your phone is" },
};

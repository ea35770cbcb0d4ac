export const motion = { standardMs: 220, fillMs: 700, sunriseMs: 1400, pressedScale: 0.98 };

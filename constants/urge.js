export const BREATHING_CYCLE_COUNT = 3;

export const BREATHING_PHASES = [
  { name: "inhale", instruction: "Breathe in", label: "In", seconds: 4 },
  { name: "hold", instruction: "Hold", label: "Hold", seconds: 7 },
  { name: "exhale", instruction: "Breathe out", label: "Out", seconds: 8 },
];

export const DEFAULT_DISTRACTIONS = [
  "Step outside for five minutes",
  "Message someone you trust",
  "Make a cup of tea",
  "Eat something you like",
  "Run cool water over your hands",
  "Play one song, start to finish",
  "Name five things you can see",
  "Take a shower",
  "Tidy one small corner",
  "Stretch your neck and shoulders",
];

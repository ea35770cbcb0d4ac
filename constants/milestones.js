/** Each note also suits a user who reads it long after that day. */
export const MILESTONES = [
  {
    days: 1,
    name: "First light",
    note: "Everything begins with one whole day, and that one is yours for good.",
  },
  {
    days: 3,
    name: "Sprout",
    note: "The first three days ask a lot of a person. You gave it, and something began to grow.",
  },
  {
    days: 7,
    name: "Taking root",
    note: "You have met every day of the week alcohol-free, the weekend included.",
  },
  {
    days: 14,
    name: "In bloom",
    note: "Two weeks is hundreds of small choices. Nobody saw most of them, and they all count.",
  },
  {
    days: 30,
    name: "Full moon",
    note: "A whole month of mornings, and you chose every one. Take a moment to feel that.",
  },
  {
    days: 60,
    name: "Open water",
    note: "Two months of calm days and choppy ones, and you steered through them all.",
  },
  {
    days: 90,
    name: "Evergreen",
    note: "A season came and went, and you stayed. That steadiness is your own.",
  },
  {
    days: 180,
    name: "Summit",
    note: "Half a year, climbed one step at a time. Turn around and look at the view.",
  },
  {
    days: 365,
    name: "Around the sun",
    note: "Every season, every occasion and every ordinary Tuesday. You were there for all of it.",
  },
];

export const MAX_FREE_MILESTONE_DAYS = 7;

/** What each locked state says that premium gives. */
export const LOCKED_FEATURES = {
  urge: {
    title: "Help, step by step",
    benefits: [
      { icon: "wind", text: "Slow breathing, paced for you" },
      { icon: "listChecks", text: "Small things to do instead" },
      { icon: "heart", text: "Your own reasons, one at a time" },
    ],
  },
  history: {
    title: "Your whole story",
    benefits: [
      { icon: "calendar", text: "Every month since you started" },
      { icon: "sunrise", text: "Each year at a glance" },
    ],
  },
  trends: {
    title: "See your patterns",
    benefits: [
      { icon: "chartLine", text: "Mood and urges over 7, 30 or 90 days" },
      { icon: "lightbulb", text: "The triggers that come up most" },
      { icon: "lifeBuoy", text: "How many urges passed" },
    ],
  },
  motivation: {
    title: "Words and a reward",
    benefits: [
      { icon: "quote", text: "A deck of quotes to swipe through" },
      { icon: "heart", text: "Favourites to keep close" },
      { icon: "gift", text: "A reward, paid for by what you save" },
    ],
  },
  themes: {
    title: "Choose your sky",
    benefits: [
      { icon: "palette", text: "Dusk and forest, easy on tired eyes" },
      { icon: "settings", text: "Light or dark, following your phone" },
    ],
  },
  export: {
    title: "Take it with you",
    benefits: [
      { icon: "archive", text: "A full backup, ready for a new phone" },
      { icon: "sheet", text: "Your check-ins as a spreadsheet" },
    ],
  },
};

export const PREMIUM_BENEFITS = [
  { icon: "lifeBuoy", text: "Guided help when an urge hits" },
  { icon: "award", text: "All nine milestones" },
  { icon: "chartNoAxesColumn", text: "Trends, triggers and every month" },
  { icon: "sparkles", text: "The quote deck and a reward goal" },
  { icon: "palette", text: "Dusk and forest themes" },
  { icon: "share", text: "Export of everything you wrote" },
];

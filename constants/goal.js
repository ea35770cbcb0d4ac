export const GOAL_EMOJIS = [
  { emoji: "🎁", name: "Gift" },
  { emoji: "🚲", name: "Bicycle" },
  { emoji: "✈️", name: "Plane" },
  { emoji: "🏕️", name: "Camping" },
  { emoji: "🎧", name: "Headphones" },
  { emoji: "🎸", name: "Guitar" },
  { emoji: "📷", name: "Camera" },
  { emoji: "📚", name: "Books" },
  { emoji: "👟", name: "Shoe" },
  { emoji: "🎟️", name: "Ticket" },
  { emoji: "🐶", name: "Dog" },
  { emoji: "🏡", name: "House" },
];

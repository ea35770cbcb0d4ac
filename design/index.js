export { layout } from "./layout";
export { motion } from "./motion";
export { fixedColors, palettes } from "./palettes";
export { radius } from "./radius";
export { shadows } from "./shadows";
export { spacing } from "./spacing";
export { MAX_FONT_SCALE, typography } from "./typography";

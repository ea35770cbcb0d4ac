import { isHiddenFromAccessibility, screen } from "expo-router/testing-library";

const CONTROL_ROLES = ["adjustable", "button", "checkbox", "link", "radio", "switch", "tab"];

// Pressable gives its host view an onClick handler.
const CONTROL_HANDLERS = [
  "onClick",
  "onPress",
  "onChange",
  "onChangeText",
  "onAccessibilityAction",
];

function isControl({ type, props }) {
  return type === "TextInput" || CONTROL_HANDLERS.some((handlerName) => props[handlerName]);
}

function hasControlRole({ type, props }) {
  return type === "TextInput" || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
}

function getTextContent(node) {
  if (typeof node === "string") return node;
  return node.props["aria-hidden"] ? "" : node.children.map(getTextContent).join("");
}

function getAccessibleName(element) {
  return element.props["aria-label"] ?? element.props.accessibilityLabel ?? getTextContent(element);
}

function hasLimitedFontScale({ props }) {
  // A maxFontSizeMultiplier of 0 or undefined means no limit.
  return props.allowFontScaling === false || (props.maxFontSizeMultiplier || Infinity) < 2;
}

function describeElement(element) {
  return `${element.type} "${element.props.testID ?? getAccessibleName(element)}"`;
}

function listElementViolations(element) {
  const isExposedControl = isControl(element) && !isHiddenFromAccessibility(element);
  return [
    isExposedControl && !hasControlRole(element) && "has no role",
    isExposedControl && getAccessibleName(element).trim() === "" && "has no name",
    hasLimitedFontScale(element) && "does not scale to 200%",
  ]
    .filter(Boolean)
    .map((violation) => `${describeElement(element)} ${violation}`);
}

/** Describes each rendered control without a role or name, and each text limited below 200%. */
export function listAccessibilityViolations() {
  const hostElements = screen.root.findAll(({ type }) => typeof type === "string");
  if (!hostElements.some(isControl)) throw new Error("The screen has no control to audit");
  return hostElements.flatMap(listElementViolations);
}

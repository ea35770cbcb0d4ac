import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../../context/ThemeContext";
import { fixedColors, layout, radius, spacing } from "../../design";
import { useIsFirstDialog } from "../../hooks/useIsFirstDialog";
import { FadeIn } from "./FadeIn";

/**
 * A centred dialog, open while it is mounted. `actions` stay below the scrolling content, and
 * `overlay` is drawn over everything. Without `scrollable`, `children` scroll themselves.
 */
export function Dialog({ label, onClose, actions, overlay, scrollable = true, testID, children }) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!useIsFirstDialog()) return null;

  const cardStyle = {
    marginTop: insets.top + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
    backgroundColor: colors.card,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <FadeIn
          testID={testID}
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.card, !scrollable && styles.fill, cardStyle]}
        >
          {scrollable ? (
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <View style={styles.actions}>{actions}</View>
        </FadeIn>
        {overlay}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    backgroundColor: fixedColors.backdrop,
  },
  card: {
    flexShrink: 1,
    width: "100%",
    maxWidth: layout.maxDialogWidth,
    borderRadius: radius.sheet,
    overflow: "hidden",
  },
  fill: { flex: 1 },
  content: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
  },
  actions: { gap: spacing.xs, padding: spacing.xl, paddingTop: spacing.md },
});

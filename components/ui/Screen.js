import { LinearGradient } from "expo-linear-gradient";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../../context/ThemeContext";
import { spacing } from "../../design";
import { useFocusedInputScroll } from "../../hooks/useFocusedInputScroll";
import { ContentColumn } from "./ContentColumn";

function ScrollingContent({ hero, gap, isAtTop, children }) {
  const scrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.grow}
      {...scrollProps}
    >
      {hero}
      <ContentColumn
        gap={gap}
        style={[styles.content, !hero && styles.grow, isAtTop && styles.contentAtTop]}
      >
        {children}
      </ContentColumn>
    </ScrollView>
  );
}

/**
 * The frame of every screen. It owns the safe area, the keyboard and scrolling.
 * `header` and `footer` are pinned. `hero` is full-width artwork that scrolls with the content.
 * A new `scrollKey` returns to the top. Without `scrollable`, `children` scroll themselves.
 */
export function Screen({
  header,
  hero,
  footer,
  gap = "lg",
  hasGradientBackground,
  hasTabBar,
  scrollable = true,
  scrollKey,
  testID,
  children,
}) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.background,
    paddingBottom: hasTabBar ? 0 : Math.max(insets.bottom, spacing.sm),
  };

  return (
    <View testID={testID} style={[styles.fill, frameStyle]}>
      {hasGradientBackground && (
        <LinearGradient
          colors={[colors.skyTop, colors.skyBottom]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[{ height: insets.top }, hero && { backgroundColor: colors.skyTop }]} />
        {header && (
          <ContentColumn gap="md" style={styles.header}>
            {header}
          </ContentColumn>
        )}
        {scrollable ? (
          <ScrollingContent key={scrollKey} hero={hero} gap={gap} isAtTop={!header && !hero}>
            {children}
          </ScrollingContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && !hasGradientBackground && (
          <LinearGradient
            colors={[`${colors.background}00`, colors.background]}
            style={styles.fade}
          />
        )}
        {footer && (
          <ContentColumn gap="xs" style={[styles.footer, hasTabBar && styles.footerOnTabBar]}>
            {footer}
          </ContentColumn>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  grow: { flexGrow: 1 },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  contentAtTop: { paddingTop: spacing.lg },
  fade: { height: spacing.lg, marginTop: -spacing.lg, pointerEvents: "none" },
  footer: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footerOnTabBar: { paddingBottom: 0 },
});

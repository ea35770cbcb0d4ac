import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppTheme } from "../../context/ThemeContext";
import { fixedColors, radius, spacing } from "../../design";
import { useFocusedInputScroll } from "../../hooks/useFocusedInputScroll";
import { ContentColumn } from "../ui";

// The library's own background and handle announce themselves as adjustable controls.
function SheetBackground({ style }) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.background }]} />;
}

function SheetHandle() {
  const { colors } = useAppTheme();
  return <View style={[styles.handle, { backgroundColor: colors.outline }]} />;
}

/** The content of a transparentModal route, as a bottom sheet. */
export function Sheet({ canSwipeToClose, onClose, children }) {
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.backdrop}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + spacing.lg}
        enablePanDownToClose={canSwipeToClose}
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
          <ContentColumn gap="lg" style={{ paddingBottom: insets.bottom + spacing.md }}>
            {children}
          </ContentColumn>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: fixedColors.backdrop },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 5,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
  },
});

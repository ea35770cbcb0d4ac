import { useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import quotes from "../../assets/content/quotes.json";
import { DAY_MS } from "../../constants/time";
import { useAppTheme } from "../../context/ThemeContext";
import { useLocalSettings } from "../../context/TimeContext";
import { radius, spacing } from "../../design";
import { SunriseCard } from "../artwork/SunriseCard";
import { CircleButton, FadeIn, Row, Text } from "../ui";
import { FavouriteButton } from "./FavouriteButton";
import { SwipeCard } from "./SwipeCard";

const LONG_QUOTE_LENGTH = 80;

export function QuoteDeck() {
  const { colors } = useAppTheme();
  const { todayKey } = useLocalSettings();
  // The deck opens on a different quote each day.
  const [quoteIndex, setQuoteIndex] = useState((Date.parse(todayKey) / DAY_MS) % quotes.length);
  const { id, text, author } = quotes.at(quoteIndex);

  function stepQuote(direction) {
    const nextIndex = (quoteIndex + direction) % quotes.length;
    setQuoteIndex(nextIndex);
    AccessibilityInfo.announceForAccessibility(quotes.at(nextIndex).text);
  }

  return (
    <>
      <View style={styles.deck}>
        <View style={[styles.nextCard, { backgroundColor: colors.accentSoft }]} />
        <FadeIn key={id} initialScale={0.92} style={styles.fill}>
          <SwipeCard onSwipe={stepQuote}>
            <SunriseCard accessible percent={40} style={styles.fill}>
              <Text
                testID="quote-text"
                variant={text.length > LONG_QUOTE_LENGTH ? "quote" : "figure"}
              >
                {author ? `“${text}”` : text}
              </Text>
              {author && <Text>{author}</Text>}
            </SunriseCard>
          </SwipeCard>
        </FadeIn>
      </View>
      <Row gap="xl" justify="center">
        <CircleButton icon="chevronLeft" label="Previous quote" onPress={() => stepQuote(-1)} />
        <FavouriteButton quoteId={id} size={52} />
        <CircleButton icon="chevronRight" label="Next quote" onPress={() => stepQuote(1)} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  deck: { flexGrow: 1, paddingBottom: spacing.sm },
  fill: { flexGrow: 1 },
  nextCard: {
    position: "absolute",
    top: spacing.xxl,
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radius.sheet,
  },
});

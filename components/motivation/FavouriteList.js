import { useState } from "react";
import quotes from "../../assets/content/quotes.json";
import { useFavouriteQuotes } from "../../hooks/useFavouriteQuotes";
import { Card, Column, MessageCard, Row, Text } from "../ui";
import { FavouriteButton } from "./FavouriteButton";

export function FavouriteList() {
  // A removed favourite stays listed until the screen closes, so that one tap restores it.
  const [listedIds] = useState(useFavouriteQuotes().favouriteIds);
  const listedQuotes = quotes.filter(({ id }) => listedIds.includes(id));

  if (listedQuotes.length === 0) {
    return (
      <MessageCard
        icon="heart"
        title="No favourites yet"
        message="Tap the heart under a quote, and it will wait for you here."
      />
    );
  }

  return listedQuotes.map(({ id, text, author }) => (
    <Card key={id}>
      <Row gap="sm" align="flex-start">
        <Column accessible grow gap="xs" style={{ alignSelf: "center" }}>
          <Text variant="quote">{text}</Text>
          {author && <Text color="textMuted">{author}</Text>}
        </Column>
        <FavouriteButton bare quoteId={id} />
      </Row>
    </Card>
  ));
}

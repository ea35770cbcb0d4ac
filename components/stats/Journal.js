import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useCollection } from "../../context/DataContext";
import { spacing } from "../../design";
import { useJournalRows } from "../../hooks/useJournalRows";
import { ContentColumn, MessageCard, SearchField } from "../ui";
import { CheckInEmptyState } from "./CheckInEmptyState";
import { JournalEntry, JournalMonthHeading } from "./JournalRows";

function renderRow({ item }) {
  if (item.type === "heading") return <JournalMonthHeading monthKey={item.key} />;
  return <JournalEntry checkIn={item.checkIn} />;
}

function EmptyJournal({ hasCheckIns }) {
  return (
    <ContentColumn style={styles.block}>
      {hasCheckIns ? (
        <MessageCard
          icon="search"
          title="No entries match"
          message="Try another word from a note, or the name of a trigger."
        />
      ) : (
        <CheckInEmptyState
          icon="notebookPen"
          title="Your first check-in will appear here"
          message="A mood and a line or two each day become a story worth rereading."
        />
      )}
    </ContentColumn>
  );
}

export function Journal() {
  const [query, setQuery] = useState("");
  const rows = useJournalRows(query);
  const hasCheckIns = useCollection("checkIns").length > 0;
  const searchField = (
    <ContentColumn style={styles.block}>
      <SearchField label="Search notes and triggers" value={query} onChangeText={setQuery} />
    </ContentColumn>
  );

  return (
    <FlashList
      testID="journal-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={hasCheckIns ? searchField : null}
      ListEmptyComponent={<EmptyJournal hasCheckIns={hasCheckIns} />}
    />
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: spacing.sm } });

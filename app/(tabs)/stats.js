import { useState } from "react";
import { Journal } from "../../components/stats/Journal";
import { Overview } from "../../components/stats/Overview";
import { Trends } from "../../components/stats/Trends";
import { Heading, Screen, SegmentedControl } from "../../components/ui";

const SECTIONS = [
  { value: "overview", label: "Overview", testID: "stats-overview" },
  { value: "trends", label: "Trends", testID: "stats-trends" },
  { value: "journal", label: "Journal", testID: "stats-journal" },
];

export default function StatsRoute() {
  const [section, setSection] = useState("overview");
  const header = (
    <>
      <Heading title="Stats" subtitle="Every alcohol-free day counts." />
      <SegmentedControl segments={SECTIONS} selectedValue={section} onSelect={setSection} />
    </>
  );

  return (
    <Screen
      hasTabBar
      gap="md"
      header={header}
      scrollKey={section}
      scrollable={section !== "journal"}
    >
      {section === "overview" && <Overview />}
      {section === "trends" && <Trends />}
      {section === "journal" && <Journal />}
    </Screen>
  );
}

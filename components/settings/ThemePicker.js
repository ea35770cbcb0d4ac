import { StyleSheet } from "react-native";
import { THEME_OPTIONS } from "../../constants/themes";
import { useCollection } from "../../context/DataContext";
import { palettes, radius } from "../../design";
import { useUpdateData } from "../../hooks/useUpdateData";
import { Sunrise } from "../artwork/Sunrise";
import { Column, OptionCard, Row, Text } from "../ui";

function ThemeSwatch({ theme }) {
  const paletteNames = theme === "system" ? ["warm", "dusk"] : [theme];
  return (
    <Row align="stretch" style={styles.swatch}>
      {paletteNames.map((name) => (
        <Column key={name} grow>
          <Sunrise palette={palettes[name]} percent={90} sunPosition="center" scale={0.3} />
        </Column>
      ))}
    </Row>
  );
}

export function ThemePicker() {
  const profile = useCollection("profile");
  const updateData = useUpdateData();
  const selectTheme = (theme) => updateData((data) => ({ profile: { ...data.profile, theme } }));

  return (
    <Column role="radiogroup" aria-label="Theme" gap="md">
      {Object.entries(THEME_OPTIONS).map(([theme, { label, description }]) => (
        <OptionCard
          key={theme}
          label={label}
          selected={theme === profile.theme}
          onPress={() => selectTheme(theme)}
        >
          <Column grow>
            <Text variant="cardTitle">{label}</Text>
            <Text variant="label" color="textMuted">
              {description}
            </Text>
          </Column>
          <ThemeSwatch theme={theme} />
        </OptionCard>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: { width: "36%", height: 80, borderRadius: radius.md, overflow: "hidden" },
});

import { useState } from "react";
import { FlatList, Keyboard } from "react-native";
import { spacing } from "../../design";
import { searchCurrencies } from "../../utils/currency";
import {
  Button,
  Column,
  Dialog,
  Icon,
  Row,
  SearchField,
  SelectField,
  Text,
  Touchable,
} from "../ui";

function CurrencyDialog({ selectedCode, onSelect, onClose }) {
  const [query, setQuery] = useState("");

  function renderCurrency({ item: { code, currency: name } }) {
    return (
      <Touchable
        role="radio"
        aria-label={`${code}, ${name}`}
        aria-checked={code === selectedCode}
        onPress={() => onSelect(code)}
        style={{ padding: spacing.xs, minHeight: 52 }}
      >
        <Row gap="md">
          <Column grow>
            <Text variant="cardTitle">{code}</Text>
            <Text variant="label" color="textMuted">
              {name}
            </Text>
          </Column>
          {code === selectedCode && <Icon name="circleCheck" size={22} />}
        </Row>
      </Touchable>
    );
  }

  return (
    <Dialog
      label="Choose a currency"
      scrollable={false}
      onClose={onClose}
      actions={<Button variant="soft" compact label="Cancel" onPress={onClose} />}
    >
      <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
      <FlatList
        data={searchCurrencies(query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        renderItem={renderCurrency}
        ListEmptyComponent={
          <Text color="textMuted" align="center">
            No currency matches. Try a country, or a code such as EUR.
          </Text>
        }
      />
    </Dialog>
  );
}

export function CurrencyField({ currency, onChange, style }) {
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCurrency(code) {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label="Currency"
        value={currency}
        icon="chevronDown"
        expanded={isOpen}
        onPress={openDialog}
        style={style}
      />
      {isOpen && (
        <CurrencyDialog
          selectedCode={currency}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

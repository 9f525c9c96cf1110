import { useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { LIST_WINDOW_SIZE } from '@/constants/layout';
import { searchCurrencies } from '@/domain/portfolio/currencyOptions';
import { CurrencyRow } from './CurrencyRow';

export type CurrencySearchProps = {
  currencies: readonly string[];
  selectedCurrency: string;
  onSelect: (currency: string) => void;
};

export function CurrencySearch({
  currencies,
  selectedCurrency,
  onSelect,
}: CurrencySearchProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matches = searchCurrencies(currencies, query);

  function selectFirstMatch(): void {
    if (query.trim() && matches[0]) onSelect(matches[0]);
  }

  return (
    <>
      <TextField
        label="Search currencies"
        isLabelHidden
        placeholder="Search by code or name"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={selectFirstMatch}
      />
      <FlatList
        role={matches.length > 0 ? 'radiogroup' : undefined}
        aria-label="Currencies"
        data={matches}
        keyExtractor={(currency) => currency}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        windowSize={LIST_WINDOW_SIZE}
        indicatorStyle="white"
        // The list shrinks to the sheet's limit, so the search field stays put as matches change.
        style={{ height: windowHeight }}
        ListEmptyComponent={
          <AppText tone="secondary" align="center">
            No currency matches. Try its three-letter code.
          </AppText>
        }
        renderItem={({ item, index }) => (
          <CurrencyRow
            currency={item}
            isSelected={item === selectedCurrency}
            isFirst={index === 0}
            isLast={index === matches.length - 1}
            onSelect={onSelect}
          />
        )}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CurrencyField } from '@/components/portfolio/CurrencyField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import { EXCHANGE_NAMES } from '@/domain/import/exchanges';
import { describeTickers } from '@/domain/import/previewText';
import type { Market, Question } from '@/domain/import/questions';
import { ChoiceField } from './ChoiceField';

const EXCHANGE_OPTIONS = [...EXCHANGE_NAMES, 'Other'].map((name) => ({ value: name, label: name }));

export type QuestionCardProps = {
  question: Question;
  currencies: readonly string[];
  onAnswer: (answer: Partial<Market>) => void;
};

export function QuestionCard({ question, currencies, onAnswer }: QuestionCardProps): ReactElement {
  const { tickers, isExchangeMissing, isCurrencyMissing, market } = question;
  return (
    <Card style={styles.card}>
      <AppText tone="secondary">
        {'Check our guess for '}
        <AppText variant="bodyStrong">{describeTickers(tickers)}</AppText>
      </AppText>
      {isExchangeMissing && (
        <ChoiceField
          label="Exchange"
          options={EXCHANGE_OPTIONS}
          value={market.exchange}
          onChange={(exchange) => onAnswer({ exchange })}
        />
      )}
      {isCurrencyMissing && (
        <CurrencyField
          label="Prices are in"
          currencies={currencies}
          value={market.currency}
          onChange={(currency) => onAnswer({ currency })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

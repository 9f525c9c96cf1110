import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { PercentText } from '@/components/ui/PercentText';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { sizes, spacing } from '@/constants/layout';
import { Decimal } from '@/domain/decimal';
import type { Holding } from '@/domain/portfolio/holding';
import { formatPriceInput, parseUnitPrice } from '@/domain/portfolio/holdingForm';
import { formatUnitPrice } from '@/domain/money';
import { calculateChangePct } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

/** At the default text size. The field wraps beneath the labels when both cannot fit. */
const MIN_COLUMN_WIDTH = 130;

const NO_DRAFT = { value: null, error: null };

export type PriceRowProps = {
  holding: Holding;
  ageText: string;
  index: number;
  isLast: boolean;
  /** Restores typed text when the list mounts the row again. */
  getDraft: (holdingId: string) => string | undefined;
  onChangeDraft: (holdingId: string, text: string) => void;
  /** Receives the input when the row mounts, and null when it unmounts. */
  onRegisterInput: (index: number, input: TextFieldHandle | null) => void;
  onFocusInput: (index: number) => void;
  isSubmitted: boolean;
};

/** Holds its own text, so that typing renders no other row. */
export const PriceRow = memo(function PriceRow({
  holding,
  ageText,
  index,
  isLast,
  isSubmitted,
  getDraft,
  onChangeDraft,
  onRegisterInput,
  onFocusInput,
}: PriceRowProps): ReactElement {
  const locale = useLocale();
  const columnStyle = { flexBasis: MIN_COLUMN_WIDTH * useWindowLayout().fontScale };
  const { id, ticker, exchange, currency, unitPrice } = holding;
  const rowRef = useRef<View>(null);
  const inputRef = useRef<TextFieldHandle>(null);
  const [draft, setDraft] = useState(() => getDraft(id));
  const [hasBlurred, setHasBlurred] = useState(false);
  const { value, error } = draft === undefined ? NO_DRAFT : parseUnitPrice(draft, currency, locale);
  const isChanged = value !== null && !Decimal(value).eq(unitPrice);

  // A ref callback would be too early: TextInput ignores `focus()` until its own effects have run.
  useEffect(() => {
    onRegisterInput(index, inputRef.current);
    return () => onRegisterInput(index, null);
  }, [index, onRegisterInput]);

  function changeText(text: string): void {
    setDraft(text);
    onChangeDraft(id, text);
  }

  return (
    <GroupedRow ref={rowRef} isFirst={index === 0} isLast={isLast} style={styles.row}>
      <View style={[styles.labels, columnStyle]}>
        <AppText variant="rowTitle">
          {ticker}
          <AppText variant="caption" tone="secondary">{` ${exchange} · ${currency}`}</AppText>
        </AppText>
        {isChanged ? (
          <AppText variant="caption" tone="secondary">
            <PercentText pct={calculateChangePct(unitPrice, value)} variant="captionStrong" />
            {` from ${formatUnitPrice(unitPrice, currency, locale)}`}
          </AppText>
        ) : (
          <AppText variant="caption" tone="secondary">{`Entered ${ageText}`}</AppText>
        )}
      </View>
      <TextField
        ref={inputRef}
        label={`Price of ${ticker} on ${exchange} in ${currency}`}
        isLabelHidden
        containerRef={rowRef}
        value={draft ?? formatPriceInput(holding, locale)}
        error={hasBlurred || isSubmitted ? error : null}
        onChangeText={changeText}
        onBlur={() => setHasBlurred(true)}
        selectTextOnFocus
        inputMode="decimal"
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={isLast ? undefined : () => onFocusInput(index + 1)}
        style={[styles.field, columnStyle]}
        inputStyle={styles.input}
      />
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  labels: { flexGrow: 4, justifyContent: 'center', gap: spacing.xxs, minHeight: sizes.input },
  field: { flexGrow: 1 },
  input: { paddingHorizontal: spacing.md, textAlign: 'right' },
});

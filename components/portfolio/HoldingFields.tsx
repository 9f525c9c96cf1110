import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField, type TextFieldHandle } from '@/components/ui/TextField';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { spacing } from '@/constants/layout';
import { ASSET_TYPE_LABELS, assetTypeSchema } from '@/domain/portfolio/holding';
import {
  selectAssetType,
  selectExchange,
  type HoldingForm,
  type HoldingFormErrors,
  type HoldingFormField,
} from '@/domain/portfolio/holdingForm';
import { CurrencyField } from './CurrencyField';
import { ExchangeField } from './ExchangeField';

const ASSET_TYPE_OPTIONS = assetTypeSchema.options.map((value) => ({
  value,
  label: ASSET_TYPE_LABELS[value],
}));

const TICKER_EXAMPLES = { stock: 'e.g. BHP', etf: 'e.g. VAS', crypto: 'e.g. BTC' };

/** The narrowest field at the default text size. A pair that cannot fit wraps. */
const MIN_FIELD_WIDTH = 130;

export type HoldingFieldsHandle = {
  /** Focuses the first text field that has an entry in `errors`, if there is one. */
  focusInvalidField: (errors: HoldingFormErrors) => void;
};

export type HoldingFieldsProps = {
  form: HoldingForm;
  errors: HoldingFormErrors;
  /** From `listHoldingCurrencies`. */
  currencies: readonly string[];
  onChange: (form: HoldingForm) => void;
  /** Called when a text field loses focus, so that the caller can start to show its error. */
  onBlurField?: (field: HoldingFormField) => void;
  ref?: Ref<HoldingFieldsHandle>;
};

/** Every field of a holding except its note. */
export function HoldingFields({
  form,
  errors,
  currencies,
  onChange,
  onBlurField,
  ref,
}: HoldingFieldsProps): ReactElement {
  const tickerRef = useRef<TextFieldHandle>(null);
  const otherExchangeRef = useRef<TextFieldHandle>(null);
  const quantityRef = useRef<TextFieldHandle>(null);
  const unitPriceRef = useRef<TextFieldHandle>(null);
  const { fontScale } = useWindowLayout();
  const pairedFieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };

  useImperativeHandle(ref, () => ({
    focusInvalidField({ ticker, exchange, quantity, unitPrice }): void {
      if (ticker) tickerRef.current?.focus();
      else if (exchange) otherExchangeRef.current?.focus();
      else if (quantity) quantityRef.current?.focus();
      else if (unitPrice) unitPriceRef.current?.focus();
    },
  }));

  return (
    <View style={styles.fields}>
      <SegmentedControl
        label="Type"
        options={ASSET_TYPE_OPTIONS}
        value={form.assetType}
        onChange={(assetType) => onChange(selectAssetType(form, assetType))}
      />
      <View style={styles.pair}>
        <TextField
          ref={tickerRef}
          label="Ticker"
          placeholder={TICKER_EXAMPLES[form.assetType]}
          value={form.ticker}
          error={errors.ticker}
          onChangeText={(ticker) => onChange({ ...form, ticker })}
          onBlur={() => onBlurField?.('ticker')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => (otherExchangeRef.current ?? quantityRef.current)?.focus()}
          style={pairedFieldStyle}
        />
        <ExchangeField
          value={form.exchange}
          onChange={(exchange) => onChange(selectExchange(form, exchange))}
          style={pairedFieldStyle}
        />
      </View>
      {form.exchange === 'Other' && (
        <TextField
          ref={otherExchangeRef}
          label="Exchange name"
          placeholder="e.g. XETRA"
          value={form.otherExchange}
          error={errors.exchange}
          onChangeText={(otherExchange) => onChange({ ...form, otherExchange })}
          onBlur={() => onBlurField?.('exchange')}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => quantityRef.current?.focus()}
        />
      )}
      <View style={styles.pair}>
        <TextField
          ref={quantityRef}
          label="Quantity"
          value={form.quantity}
          error={errors.quantity}
          onChangeText={(quantity) => onChange({ ...form, quantity })}
          onBlur={() => onBlurField?.('quantity')}
          inputMode="decimal"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => unitPriceRef.current?.focus()}
          style={pairedFieldStyle}
        />
        <TextField
          ref={unitPriceRef}
          label="Unit price"
          value={form.unitPrice}
          error={errors.unitPrice}
          hint={form.currency === 'GBX' ? 'In pence: £1 is 100' : undefined}
          onChangeText={(unitPrice) => onChange({ ...form, unitPrice })}
          onBlur={() => onBlurField?.('unitPrice')}
          inputMode="decimal"
          returnKeyType="done"
          style={pairedFieldStyle}
        />
      </View>
      <CurrencyField
        label="Currency"
        value={form.currency}
        error={errors.currency && 'Choose a currency.'}
        currencies={currencies}
        onChange={(currency) => onChange({ ...form, currency })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
});

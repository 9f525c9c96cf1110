import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import type { DecimalMark } from '@/domain/import/numbers';
import type { AmbiguousNumber } from '@/domain/import/parseImport';
import { formatDecimalInput } from '@/domain/money';
import { useLocale } from '@/hooks/useLocale';

export type DecimalMarkStepProps = {
  ambiguousNumber: AmbiguousNumber;
  onSelect: (decimalMark: DecimalMark) => void;
};

export function DecimalMarkStep({ ambiguousNumber, onSelect }: DecimalMarkStepProps): ReactElement {
  const { line, text, separator, withDecimalPoint, withDecimalComma } = ambiguousNumber;
  const locale = useLocale();
  const separatorName = separator === ',' ? 'comma' : 'full stop';
  const readings = [
    { decimalMark: '.', value: withDecimalPoint },
    { decimalMark: ',', value: withDecimalComma },
  ] as const;

  return (
    <Screen kind="pushed">
      <AppText role="heading" variant="heading">{`What does “${text}” mean?`}</AppText>
      <AppText variant="bodyLarge" tone="secondary">
        {`This number on line ${line} can be read two ways. We’ll read others like it the same way.`}
      </AppText>
      <GroupedList>
        {readings.map(({ decimalMark, value }) => (
          <ListRow
            key={decimalMark}
            title={formatDecimalInput(value ?? '', locale)}
            subtitle={`The ${separatorName} ${decimalMark === separator ? 'marks decimals' : 'separates thousands'}`}
            hasChevron
            onPress={() => onSelect(decimalMark)}
          />
        ))}
      </GroupedList>
    </Screen>
  );
}

import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, type TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { screenStyles } from '@/components/ui/screenStyles';
import { spacing } from '@/constants/layout';
import type { Holding } from '@/domain/portfolio/holding';
import { formatAge } from '@/domain/textFormat';
import { PriceRow, type PriceRowProps } from './PriceRow';

export type PriceListHandle = { focusRow: (index: number) => void };

export type PriceListProps = Pick<PriceRowProps, 'isSubmitted' | 'getDraft' | 'onChangeDraft'> & {
  holdings: readonly Holding[];
  now: Date;
  ref?: Ref<PriceListHandle>;
};

export function PriceList({ holdings, now, ref, ...rowProps }: PriceListProps): ReactElement {
  const listRef = useRef<FlatList<Holding>>(null);
  const inputsRef = useRef<(TextInput | null)[]>([]);

  const registerInput = useCallback((index: number, input: TextInput | null): void => {
    inputsRef.current[index] = input;
  }, []);

  // The list may have unmounted a distant row, so the scroll does not depend on its input.
  const focusRow = useCallback((index: number): void => {
    inputsRef.current[index]?.focus();
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, []);

  useImperativeHandle(ref, () => ({ focusRow }), [focusRow]);

  return (
    <FlatList
      ref={listRef}
      data={holdings}
      keyExtractor={({ id }) => id}
      renderScrollComponent={(scrollProps) => <FormScrollView {...scrollProps} />}
      // A clipped input cannot take focus on Android.
      removeClippedSubviews={false}
      onScrollToIndexFailed={({ index, averageItemLength }) =>
        listRef.current?.scrollToOffset({ offset: index * averageItemLength })
      }
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={
        <AppText tone="secondary" style={styles.introduction}>
          Type over each price that has moved.
        </AppText>
      }
      renderItem={({ item, index }) => (
        <PriceRow
          {...rowProps}
          holding={item}
          ageText={formatAge(item.priceUpdatedAt, now)}
          index={index}
          isLast={index === holdings.length - 1}
          onInputRef={registerInput}
          onFocusInput={focusRow}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.lg },
});

import { useCallback, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { screenStyles } from '@/components/ui/screenStyles';
import type { TextFieldHandle } from '@/components/ui/TextField';
import { HEAVY_LIST_WINDOW_SIZE, spacing } from '@/constants/layout';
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
  const inputsRef = useRef<(TextFieldHandle | null)[]>([]);
  const pendingFocusIndexRef = useRef<number | null>(null);

  const registerInput = useCallback((index: number, input: TextFieldHandle | null): void => {
    inputsRef.current[index] = input;
    if (input && index === pendingFocusIndexRef.current) {
      pendingFocusIndexRef.current = null;
      input.focus();
    }
  }, []);

  // A row outside the list's window takes the focus when the scroll has mounted it.
  const focusRow = useCallback((index: number): void => {
    const input = inputsRef.current[index];
    pendingFocusIndexRef.current = input ? null : index;
    input?.focus();
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, []);

  function cancelPendingFocus(): void {
    pendingFocusIndexRef.current = null;
  }

  useImperativeHandle(ref, () => ({ focusRow }), [focusRow]);

  return (
    <FlatList
      ref={listRef}
      data={holdings}
      keyExtractor={({ id }) => id}
      windowSize={HEAVY_LIST_WINDOW_SIZE}
      onScrollBeginDrag={cancelPendingFocus}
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
          onRegisterInput={registerInput}
          onFocusInput={focusRow}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: spacing.lg },
});

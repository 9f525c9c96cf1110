import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/layout';
import { HoldingReasoning } from '../result/HoldingReasoning';
import { Badge } from '../ui/Badge';
import { BottomSheet } from '../ui/BottomSheet';
import { PercentText } from '../ui/PercentText';
import type { ComparisonCell } from './HoldingRow';

export interface ReasoningSheetProps {
  cell: ComparisonCell | null;
  onClose(): void;
}

export function ReasoningSheet({ cell, onClose }: ReasoningSheetProps): ReactElement {
  const { projection, column } = cell ?? {};
  return (
    <BottomSheet
      isVisible={cell !== null}
      title={[projection?.ticker, projection?.assetName].filter(Boolean).join(' · ')}
      subtitle={column && `${column.name} · ${column.portfolioName}`}
      onClose={onClose}
    >
      {projection && column && (
        <>
          <View style={styles.figures}>
            <PercentText pct={projection.pctChange} variant="title" hasArrow />
            <Badge tone="ai" label={`${projection.confidence} confidence`} />
          </View>
          <HoldingReasoning projection={projection} baseCurrency={column.baseCurrency} />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupedList } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SKIP_REASON_LABELS, type SkippedRow } from '@/domain/import/positions';

const MAX_ROW_COUNT = 50;
const MAX_LABEL_LENGTH = 60;

export type SkippedRowListProps = { skippedRows: readonly SkippedRow[] };

export function SkippedRowList({ skippedRows }: SkippedRowListProps): ReactElement | null {
  if (skippedRows.length === 0) return null;
  const hiddenCount = skippedRows.length - MAX_ROW_COUNT;
  return (
    <View>
      <SectionHeader title="Left out" />
      <GroupedList>
        {skippedRows.slice(0, MAX_ROW_COUNT).map(({ line, label, reason }) => (
          <ListRow
            key={line}
            title={label.slice(0, MAX_LABEL_LENGTH)}
            titleTone="secondary"
            subtitle={`Line ${line} · ${SKIP_REASON_LABELS[reason]}`}
          />
        ))}
        {hiddenCount > 0 && <ListRow title={`And ${hiddenCount} more`} titleTone="secondary" />}
      </GroupedList>
    </View>
  );
}

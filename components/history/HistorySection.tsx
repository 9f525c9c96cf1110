import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GroupedList } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/layout';
import { EPISODES } from '@/domain/history/episodes';
import { createHistoryComparison } from '@/domain/history/historyText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { ReturnBar } from './ReturnBar';

export type HistorySectionProps = {
  view: ResultView;
  onOpenHistory?: () => void;
  onOpenEpisode?: (episodeId: string) => void;
};

export function HistorySection({
  view,
  onOpenHistory,
  onOpenEpisode,
}: HistorySectionProps): ReactElement {
  const { projectionRow, episodeRows, note } = createHistoryComparison(view, useLocale());
  return (
    <View>
      <SectionHeader
        title="How this mix fared before"
        action={
          onOpenHistory && (
            <Button
              variant="text"
              size="compact"
              label={`All ${EPISODES.length}`}
              accessibilityLabel={`All ${EPISODES.length} past episodes`}
              onPress={onOpenHistory}
            />
          )
        }
      />
      <GroupedList>
        {episodeRows.length > 0 && <ReturnBar row={projectionRow} tone="ai" />}
        {episodeRows.map((row) => (
          <ReturnBar key={row.key} row={row} tone="info" onOpen={onOpenEpisode} />
        ))}
        <AppText
          variant={episodeRows.length > 0 ? 'caption' : 'body'}
          tone="secondary"
          style={styles.note}
        >
          {note}
        </AppText>
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

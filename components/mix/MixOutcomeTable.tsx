import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { PercentText } from '@/components/ui/PercentText';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { NO_TOTAL_LABEL } from '@/domain/history/historyText';
import type { MixOutcome } from '@/domain/result/mixOutcome';
import { formatPercent } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

const FIGURE_COLUMN_WIDTH = 64;

export type MixOutcomeTableProps = { outcomes: readonly MixOutcome[] };

function renderFigure(pct: string | null, variant: TextVariant): ReactElement {
  if (pct === null) return <AppText tone="secondary">{NO_TOTAL_LABEL}</AppText>;
  return <PercentText pct={pct} variant={variant} />;
}

/** Each figure of the original mix beside the same figure of the new mix. */
export function MixOutcomeTable({ outcomes }: MixOutcomeTableProps): ReactElement {
  const locale = useLocale();
  const { fontScale } = useWindowLayout();
  const columnStyle = [styles.column, { minWidth: FIGURE_COLUMN_WIDTH * fontScale }];

  function formatFigure(pct: string | null): string {
    return pct === null ? NO_TOTAL_LABEL : formatPercent(pct, locale);
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        {['Original', 'New mix'].map((heading) => (
          <View key={heading} style={columnStyle}>
            <AppText variant="caption" tone="secondary">
              {heading}
            </AppText>
          </View>
        ))}
      </View>
      {outcomes.map(({ title, isProjection, note, originalPct, newPct }) => (
        <View
          key={title}
          accessible
          role="group"
          aria-label={[
            `${title}: original ${formatFigure(originalPct)}, new mix ${formatFigure(newPct)}`,
            note,
          ]
            .filter(Boolean)
            .join('. ')}
          style={styles.row}
        >
          <View style={styles.title}>
            <AppText
              variant={isProjection ? 'bodyStrong' : 'body'}
              tone={isProjection ? 'ai' : 'primary'}
            >
              {title}
            </AppText>
            {!!note && (
              <AppText variant="caption" tone="secondary">
                {note}
              </AppText>
            )}
          </View>
          <View style={styles.figures}>
            <View style={columnStyle}>{renderFigure(originalPct, 'body')}</View>
            <View style={columnStyle}>{renderFigure(newPct, 'bodyStrong')}</View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  figures: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  column: { alignItems: 'flex-end' },
});

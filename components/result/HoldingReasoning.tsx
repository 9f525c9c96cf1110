import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { iconSizes, spacing } from '@/constants/layout';
import type { Projection } from '@/domain/result/result';
import { describeCompounding, getChangeParts, UNRECOGNISED_NOTE } from '@/domain/result/resultText';
import { ChangeSplit } from './ChangeSplit';
import { ReasoningSection } from './ReasoningSection';

export type HoldingReasoningProps = { projection: Projection; baseCurrency: string };

function renderBullet(text: string, index: number): ReactElement {
  return (
    <View key={index} style={styles.bullet}>
      <AppText aria-hidden tone="secondary" align="center" style={styles.marker}>
        •
      </AppText>
      <AppText style={styles.bulletText}>{text}</AppText>
    </View>
  );
}

/** The model's own figures and words for one holding. */
export function HoldingReasoning({
  projection,
  baseCurrency,
}: HoldingReasoningProps): ReactElement {
  return (
    <View style={styles.sections}>
      {projection.assetName === null && (
        <Banner tone="warning" icon="help-circle" message={UNRECOGNISED_NOTE} />
      )}
      <ChangeSplit
        parts={getChangeParts(projection, baseCurrency)}
        note={describeCompounding(projection)}
      />
      <ReasoningSection title="Why" icon="help-circle" tone="ai">
        <AppText>{projection.why}</AppText>
      </ReasoningSection>
      <ReasoningSection title="Evidence" icon="file-text" tone="action">
        {projection.evidence.map(renderBullet)}
      </ReasoningSection>
      <ReasoningSection title="Thesis breaks if" icon="alert-triangle" tone="warning">
        {projection.thesisBreaks.map(renderBullet)}
      </ReasoningSection>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  bullet: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  marker: { minWidth: iconSizes.xs },
  bulletText: { flex: 1 },
});

import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { describeRunProblem } from '@/domain/scenario/runText';
import type { RunFailureCode, TrackedRun } from '@/domain/scenario/trackedRun';

const FAILURE_ICONS: Partial<Record<RunFailureCode, IconName>> = {
  invalid_output: 'shield-off',
  refused: 'slash',
  timeout: 'clock',
  model_unavailable: 'cloud-off',
  network: 'wifi-off',
  rate_limited: 'pause-circle',
  quota_exceeded: 'battery',
};

export type RunFailureProps = {
  /** A failed or disconnected run. */
  run: TrackedRun;
  isOnline: boolean;
  onRetry: () => void;
  onEditScenario: () => void;
  /** When given, an upgrade is offered in place of Retry. */
  onUpgrade?: () => void;
};

export function RunFailure({
  run,
  isOnline,
  onRetry,
  onEditScenario,
  onUpgrade,
}: RunFailureProps): ReactElement {
  const { title, message, quotaNote, suggestedAction, retryLabel } = describeRunProblem(run);
  const hasFailed = run.status === 'failed';
  const icon = FAILURE_ICONS[run.errorCode ?? 'network'] ?? 'alert-circle';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${quotaNote}`);
  }, [quotaNote, title]);

  const footer = (
    <ButtonRow>
      <Button
        variant={suggestedAction === 'edit' ? 'primary' : 'secondary'}
        label="Edit scenario"
        onPress={onEditScenario}
      />
      {onUpgrade ? (
        <Button variant="pro" label="Upgrade to Pro" onPress={onUpgrade} />
      ) : (
        <Button
          variant={suggestedAction === 'retry' ? 'primary' : 'secondary'}
          label={retryLabel}
          isUnavailable={!isOnline}
          onPress={onRetry}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen kind="pushed" footer={footer} contentStyle={styles.content}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={hasFailed ? 'loss' : 'warning'} size="large" />
        <AppText role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="bodyLarge" tone="secondary" align="center">
          {message}
        </AppText>
      </View>
      <Banner tone={hasFailed ? 'success' : 'info'} message={quotaNote} />
      <Card>
        <AppText variant="captionStrong" tone="secondary">
          {`Your scenario for ${run.portfolioName}`}
        </AppText>
        <AppText selectable>{run.prompt}</AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md },
});

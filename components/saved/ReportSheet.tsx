import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { spacing } from '@/constants/layout';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { getErrorCode } from '@/domain/errors';
import { MAX_REPORT_COMMENT_LENGTH, reportSchema, type Report } from '@/domain/result/report';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { FieldFrame } from '../ui/FieldFrame';
import { TextField } from '../ui/TextField';

const REASON_LABELS: Readonly<Record<Report['reason'], string>> = {
  offensive: 'Offensive',
  misleading: 'Wrong or misleading',
  advice: 'Reads like advice',
  other: 'Something else',
};

export interface ReportSheetProps {
  isVisible: boolean;
  onSubmit(report: Report): Promise<void>;
  onClose(): void;
}

/** Keeps an unsent report while it is closed, so that dismissing it loses nothing. */
export function ReportSheet({ isVisible, onSubmit, onClose }: ReportSheetProps): ReactElement {
  const [reason, setReason] = useState<Report['reason'] | null>(null);
  const [comment, setComment] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = reportSchema.safeParse({ reason, comment });
  const errors = hasSubmitted && !parsed.success ? z.flattenError(parsed.error).fieldErrors : {};

  const submission = useAsyncAction(async (): Promise<void> => {
    setHasSubmitted(true);
    if (!parsed.success) return;
    await onSubmit(parsed.data);
    onClose();
    setReason(null);
    setComment('');
    setHasSubmitted(false);
  });

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Report this result"
      onClose={onClose}
      footer={
        <>
          {submission.error && (
            <Banner
              isPinned
              tone="error"
              message={ERROR_MESSAGES[getErrorCode(submission.error)]}
            />
          )}
          <Button label="Send report" isLoading={submission.isPending} onPress={submission.run} />
        </>
      }
    >
      <AppText tone="secondary">Our team will read the result to review it.</AppText>
      <FieldFrame
        label="Reason"
        isLabelHidden
        error={errors.reason?.[0]}
        isKeptInView={!!errors.reason}
      >
        <View role="radiogroup" aria-label="Reason" style={styles.reasons}>
          {reportSchema.shape.reason.options.map((option) => (
            <Chip
              key={option}
              label={REASON_LABELS[option]}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </View>
      </FieldFrame>
      <TextField
        label="Details (optional)"
        value={comment}
        error={errors.comment?.[0]}
        characterLimit={MAX_REPORT_COMMENT_LENGTH}
        multiline
        onChangeText={setComment}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ComparePickerSheet, type ComparePickerSheetProps } from './ComparePickerSheet';
import { ReportSheet, type ReportSheetProps } from './ReportSheet';
import { ResultNameDialog, type ResultNameDialogProps } from './ResultNameDialog';
import { ShareSheet, type ShareSheetProps } from './ShareSheet';

type OverlayName = 'save' | 'share' | 'compare' | 'report';
type OverlayContent<Props> = Omit<Props, 'isVisible' | 'onClose'>;

export interface ResultActionFooterProps {
  isOnline: boolean;
  visibleOverlay: OverlayName | null;
  onOpenOverlay(name: OverlayName): void;
  onCloseOverlay(): void;
  save: OverlayContent<ResultNameDialogProps>;
  share: OverlayContent<ShareSheetProps> & { isPending: boolean };
  compare: OverlayContent<ComparePickerSheetProps>;
  report: OverlayContent<ReportSheetProps>;
}

/** The Save, Share and Compare buttons, with the overlay of every result action. */
export function ResultActionFooter({
  isOnline,
  visibleOverlay,
  onOpenOverlay,
  onCloseOverlay,
  save,
  share,
  compare,
  report,
}: ResultActionFooterProps): ReactElement {
  return (
    <>
      <ButtonRow>
        <Button
          icon={save.isSaved ? 'check' : 'bookmark'}
          label={save.isSaved ? 'Saved' : 'Save'}
          accessibilityLabel={save.isSaved ? 'Saved, rename' : 'Save'}
          variant={save.isSaved ? 'secondary' : 'primary'}
          isUnavailable={!isOnline}
          onPress={() => onOpenOverlay('save')}
        />
        <Button
          icon="share"
          label="Share"
          variant="secondary"
          isUnavailable={!isOnline}
          isLoading={share.isPending}
          onPress={() => onOpenOverlay('share')}
        />
        <Button
          icon="columns"
          label="Compare"
          variant="secondary"
          onPress={() => onOpenOverlay('compare')}
        />
      </ButtonRow>
      <ResultNameDialog {...save} isVisible={visibleOverlay === 'save'} onClose={onCloseOverlay} />
      <ShareSheet {...share} isVisible={visibleOverlay === 'share'} onClose={onCloseOverlay} />
      <ComparePickerSheet
        {...compare}
        isVisible={visibleOverlay === 'compare'}
        onClose={onCloseOverlay}
      />
      <ReportSheet {...report} isVisible={visibleOverlay === 'report'} onClose={onCloseOverlay} />
    </>
  );
}

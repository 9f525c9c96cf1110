import { useRef, useState, type ReactElement } from 'react';
import { HoldingFields, type HoldingFieldsHandle } from '@/components/portfolio/HoldingFields';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { HoldingForm } from '@/domain/portfolio/holdingForm';
import { createDraftForm, parseDraftForm } from '@/domain/import/draftForm';
import type { HoldingDraft, PreviewRow } from '@/domain/import/preview';
import { useLocale } from '@/hooks/useLocale';
import { playErrorHaptic } from '@/lib/haptics';

export type RowEditorProps = {
  /** Null while the editor is closed. */
  row: PreviewRow | null;
  currencies: readonly string[];
  onSave: (line: number, draft: HoldingDraft) => void;
  onClose: () => void;
};

export function RowEditor({ row, currencies, onSave, onClose }: RowEditorProps): ReactElement {
  const locale = useLocale();
  const fieldsRef = useRef<HoldingFieldsHandle>(null);
  const [editedForm, setEditedForm] = useState<HoldingForm | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const form = row && (editedForm ?? createDraftForm(row.draft, locale));
  const result = form && parseDraftForm(form, locale);
  const areErrorsVisible = isSubmitted || !!row?.problem;

  function closeEditor(): void {
    setEditedForm(null);
    setIsSubmitted(false);
    onClose();
  }

  function saveRow(): void {
    if (!row || !result?.draft) {
      setIsSubmitted(true);
      playErrorHaptic();
      fieldsRef.current?.focusInvalidField(result?.errors ?? {});
      return;
    }
    if (editedForm) onSave(row.line, result.draft);
    closeEditor();
  }

  return (
    <BottomSheet
      isVisible={row !== null}
      title={`Edit ${row?.draft.ticker ?? 'row'}`}
      onClose={editedForm ? () => setIsDiscardVisible(true) : closeEditor}
      footer={<Button label="Done" onPress={saveRow} />}
    >
      {form && (
        <HoldingFields
          ref={fieldsRef}
          form={form}
          errors={(areErrorsVisible && result?.errors) || {}}
          currencies={currencies}
          onChange={setEditedForm}
        />
      )}
      <ConfirmDialog
        isVisible={isDiscardVisible}
        title="Discard your changes to this row?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={closeEditor}
        onClose={() => setIsDiscardVisible(false)}
      />
    </BottomSheet>
  );
}

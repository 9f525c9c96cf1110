import { useCallback, useMemo, useState } from 'react';
import {
  createPreview,
  type HoldingDraft,
  type PreviewInput,
  type PreviewRow,
} from '@/domain/import/preview';
import type { Answers, Market, Question } from '@/domain/import/questions';
import { proposeLines, summariseSelection, type Selection } from '@/domain/import/selection';

interface ImportPreviewState {
  rows: PreviewRow[];
  questions: Question[];
  selection: Selection;
  hasCorrections: boolean;
  isRowSelected: (row: PreviewRow) => boolean;
  selectRow: (line: number, isSelected: boolean) => void;
  correctRow: (line: number, draft: HoldingDraft) => void;
  answerQuestion: (key: string, answer: Partial<Market>) => void;
}

/** Holds the user's answers, corrections and selection, and derives the preview from them. */
export function useImportPreview({
  parsedImport,
  portfolio,
  fxRates,
}: Omit<PreviewInput, 'answers' | 'corrections'>): ImportPreviewState {
  const [answers, setAnswers] = useState<Answers>({});
  const [corrections, setCorrections] = useState<PreviewInput['corrections']>({});
  const [selectionOverrides, setSelectionOverrides] = useState<Record<number, boolean>>({});
  const holdingCount = portfolio.holdings.length;

  const { rows, questions } = useMemo(
    () => createPreview({ parsedImport, portfolio, fxRates, answers, corrections }),
    [parsedImport, portfolio, fxRates, answers, corrections],
  );
  const proposedLines = useMemo(() => proposeLines(rows, holdingCount), [rows, holdingCount]);

  const selectRow = useCallback((line: number, isSelected: boolean): void => {
    setSelectionOverrides((overrides) => ({ ...overrides, [line]: isSelected }));
  }, []);

  function isRowSelected({ line, problem }: PreviewRow): boolean {
    return !problem && (selectionOverrides[line] ?? proposedLines.has(line));
  }

  return {
    rows,
    questions,
    selection: summariseSelection(rows, isRowSelected, holdingCount),
    hasCorrections: Object.keys(corrections).length > 0,
    isRowSelected,
    selectRow,
    correctRow: (line, draft) => setCorrections({ ...corrections, [line]: draft }),
    answerQuestion: (key, answer) =>
      setAnswers({ ...answers, [key]: { ...answers[key], ...answer } }),
  };
}

import { useState } from 'react';
import type { Columns } from '@/domain/import/headings';
import type { DecimalMark } from '@/domain/import/numbers';
import { parseImport, type ImportOptions, type ImportResult } from '@/domain/import/parseImport';
import { decodeFile, findFileProblem } from '@/domain/import/source';
import type { Table } from '@/domain/import/table';
import { playErrorHaptic } from '@/lib/haptics';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorReporter } from '../useErrorReporter';
import { useServices } from '../useServices';

interface Source {
  name: string;
  text: string;
  options: ImportOptions;
}

interface ImportSource {
  sourceName: string;
  /** Null until a file or pasted text has been read. */
  result: ImportResult | null;
  isReadingFile: boolean;
  chooseFile: () => void;
  readPastedText: (text: string) => void;
  changeColumns: (table: Table) => void;
  applyColumns: (columns: Columns) => void;
  applyDecimalMark: (decimalMark: DecimalMark) => void;
  clearResult: () => void;
}

/** Reads a file or pasted text, and reads it again with each answer that the parser asks for. */
export function useImportSource(): ImportSource {
  const { filePicker } = useServices();
  const reportError = useErrorReporter();
  const [source, setSource] = useState<Source>({ name: '', text: '', options: {} });
  const [result, setResult] = useState<ImportResult | null>(null);

  function showResult(nextResult: ImportResult): void {
    if (nextResult.status === 'failed') playErrorHaptic();
    setResult(nextResult);
  }

  function readSource(nextSource: Source): void {
    setSource(nextSource);
    showResult(parseImport(nextSource.text, nextSource.options));
  }

  async function readFile(): Promise<void> {
    const file = await filePicker.pickFile();
    if (!file) return;
    const problem = findFileProblem(file);
    if (problem) showResult({ status: 'failed', message: problem });
    else readSource({ name: file.name, text: decodeFile(await file.readBytes()), options: {} });
  }

  const fileRead = useAsyncAction(readFile, (error) => {
    reportError(error);
    showResult({ status: 'failed', message: 'We couldn’t open that file. Try choosing it again.' });
  });

  return {
    sourceName: source.name,
    result,
    isReadingFile: fileRead.isPending,
    chooseFile: fileRead.run,
    readPastedText: (text) => readSource({ name: 'Pasted rows', text, options: {} }),
    changeColumns: (table) => setResult({ status: 'needs_columns', table }),
    applyColumns: (columns) => readSource({ ...source, options: { ...source.options, columns } }),
    applyDecimalMark: (decimalMark) =>
      readSource({ ...source, options: { ...source.options, decimalMark } }),
    clearResult: () => setResult(null),
  };
}

import path from 'node:path';
import type { Page } from 'playwright-core';
import { buildSampleHoldings } from '../sampleData';
import { fillFields, pressButton, waitForText } from './actions';
import { captureState } from './capture';
import { openPortfolio } from './portfolioData';

async function chooseFile(page: Page, file: Parameters<Page['setInputFiles']>[1]) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  await (await chooserPromise).setFiles(file);
}

async function previewRows(page: Page, rows: string[]) {
  await fillFields(page, { 'Or paste rows': rows.join('\n') });
  await pressButton(page, 'Preview rows');
}

it('file', async () => {
  const { page } = await openPortfolio('/import', { holdings: [] });
  await waitForText(page, 'From your broker');
  await captureState(page, 'import-source');

  await chooseFile(page, { name: 'holdings.csv', mimeType: 'text/csv', buffer: Buffer.from('') });
  await page.getByRole('alert').waitFor();
  await captureState(page, 'import-source-error');

  await chooseFile(page, path.join(__dirname, '../fixtures/imports/interactive-brokers.csv'));
  await waitForText(page, 'left out');
  await captureState(page, 'import-preview');

  await captureState(page, 'import-preview-left-out', page.getByText('Left out', { exact: true }));

  await pressButton(page, 'Start again');
  await captureState(page, 'import-restart');
});

it('pasted rows that update a holding and need corrections', async () => {
  const { page } = await openPortfolio('/import');
  const rows = ['BHP.AX 350 47.20', 'CSL.AX 12 $', 'RELIANCE-EQ1 98765432 2945.65'];
  await fillFields(page, { 'Or paste rows': rows.join('\n') });
  await captureState(page, 'import-source-pasted');

  await pressButton(page, 'Preview rows');
  await waitForText(page, 'Check our guess');
  await captureState(page, 'import-preview-question');

  await captureState(page, 'import-preview-rows', page.getByRole('checkbox').first());

  await page.getByRole('checkbox', { name: 'Import CSL' }).click();
  await captureState(page, 'import-row-editor');
});

it('unfamiliar columns', async () => {
  const { page } = await openPortfolio('/import', { holdings: [] });
  await previewRows(page, ['Thing,Now,How many', 'BHP.AX,45.10,10', 'CBA.AX,158.30,20']);
  await waitForText(page, 'Which column is which?');
  await captureState(page, 'import-columns');

  await pressButton(page, /^Quantity, /);
  await captureState(page, 'import-column-picker');
});

it('ambiguous number', async () => {
  const { page } = await openPortfolio('/import', { holdings: [] });
  await previewRows(page, ['BHP.AX 1,500 45']);
  await waitForText(page, 'can be read two ways');
  await captureState(page, 'import-decimal-mark');
});

it('more than 50 holdings', async () => {
  const { page } = await openPortfolio('/import', { holdings: buildSampleHoldings(49) });
  await previewRows(page, ['ALL.AX 40 58.20', 'REA.AX 8 190.10', 'COH.AX 2 270.00']);
  await waitForText(page, 'A portfolio can have 50 holdings');
  await captureState(page, 'import-over-limit');

  await page.getByRole('checkbox', { name: 'Import REA' }).click();
  await captureState(page, 'import-over-limit-selected');
});

it('nothing to import', async () => {
  const { page } = await openPortfolio('/import', { holdings: [] });
  await previewRows(page, ['Symbol,Quantity,Price', 'TSLA,-10,420.5']);
  await waitForText(page, 'Nothing to import');
  await captureState(page, 'import-nothing');
});

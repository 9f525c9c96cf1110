import { screen, waitFor } from 'expo-router/testing-library';
import { fillFields, pressButton } from '../support/interactions';
import { FORMS, openScreen, portfolioPath, resultPath, results } from './openScreen';
import { performBackGesture } from './systemEvents';

it.each([
  ...FORMS.map(({ name, path }) => [name, path]),
  ['Result', resultPath],
  ['Past episodes', `${resultPath}/history`],
  ['Past episode', `${resultPath}/episode?episodeId=global-financial-crisis-2007`],
  ['Try a different mix', `${resultPath}/mix`],
  ['Compare', `/compare?runIds=${results.map(({ runId }) => runId)}`],
  ['Analysis', '/scenario/running'],
  ['Shared links', '/links'],
  ['Shared result', '/s/unknown'],
  ['Paywall', '/paywall'],
  ['Delete account', '/delete-account'],
  ['Page not found', '/unknown'],
])('leaves %s', async (_name, path) => {
  await openScreen(path);

  await performBackGesture();

  expect(screen).toHavePathname(portfolioPath);
});

it.each(FORMS)('asks before it discards the text in $name', async ({ path, label }) => {
  await openScreen(path);
  await fillFields({ [label]: '5' });

  await performBackGesture();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  expect(screen).toHavePathname(path);
});

describe('on a changed form', () => {
  beforeEach(async () => {
    await openScreen('/portfolio/new');
    await fillFields({ Name: 'Growth' });
    await performBackGesture();
  });

  it('leaves after Discard', async () => {
    await pressButton('Discard');

    await waitFor(() => expect(screen).toHavePathname(portfolioPath));
  });

  it('keeps the text after Keep editing', async () => {
    await pressButton('Keep editing');

    await waitFor(() => expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen());
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Growth');
  });
});

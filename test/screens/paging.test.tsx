import { act, fireEvent, screen } from 'expo-router/testing-library';
import type { CallableName } from '@/domain/api/contracts';
import { AppError } from '@/domain/errors';
import { createResultSummary } from '@/domain/result/savedResult';
import { SHARE_TOKEN_LENGTH } from '@/domain/result/shareLink';
import { buildSucceededRun, TEST_TIMESTAMP } from '../builders';
import { seedUser } from '../support/emulators';
import { pressButton } from '../support/interactions';
import { interceptCallables } from '../support/interceptCallables';
import { renderApp } from '../support/renderApp';
import { buildTitledResult } from '../support/savedResultFixtures';

function buildRunPage(title: string, hasMore: boolean) {
  return { runs: [buildSucceededRun(buildTitledResult(title))], nextCursor: hasMore ? '1' : null };
}

function buildLinkPage(title: string, hasMore: boolean) {
  const token = title.padEnd(SHARE_TOKEN_LENGTH, '0');
  const summary = createResultSummary(buildTitledResult(title));
  return { links: [{ ...summary, token, createdAt: TEST_TIMESTAMP }], hasMore };
}

/** Opens `path` with `loadPage` in place of the callable `pagedName`, and waits for its first row. */
async function openList(path: string, pagedName: CallableName, loadPage: jest.Mock) {
  await renderApp({
    user: await seedUser(),
    path,
    services: interceptCallables({ [pagedName]: loadPage }),
  });
  await screen.findByText('Newer');
}

async function scrollToEnd() {
  await act(async () => fireEvent(screen.getByText('Newer'), 'endReached'));
}

describe.each([
  { path: '/scenarios', pagedName: 'listRuns', buildPage: buildRunPage },
  { path: '/links', pagedName: 'listShares', buildPage: buildLinkPage },
] as const)('$path', ({ path, pagedName, buildPage }) => {
  async function openListWithFailedPage() {
    const loadPage = jest
      .fn()
      .mockResolvedValueOnce(buildPage('Newer', true))
      .mockRejectedValueOnce(new AppError('network', `${pagedName} is unreachable`))
      .mockResolvedValueOnce(buildPage('Older', false));
    await openList(path, pagedName, loadPage);
    await scrollToEnd();
    await screen.findByText(/^We couldn’t load older /);
    return loadPage;
  }

  it('appends the next page at the end of the list', async () => {
    const loadPage = jest
      .fn()
      .mockResolvedValueOnce(buildPage('Newer', true))
      .mockResolvedValueOnce(buildPage('Older', false));
    await openList(path, pagedName, loadPage);

    await scrollToEnd();

    expect(await screen.findByText('Older')).toBeOnTheScreen();
    expect(screen.getByText('Newer')).toBeOnTheScreen();
  });

  it('requests nothing after the last page', async () => {
    const loadPage = jest.fn().mockResolvedValue(buildPage('Newer', false));
    await openList(path, pagedName, loadPage);

    await scrollToEnd();

    expect(loadPage).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a failed request on its own', async () => {
    const loadPage = await openListWithFailedPage();

    await scrollToEnd();

    expect(loadPage).toHaveBeenCalledTimes(2);
  });

  it('loads a failed page on Try again', async () => {
    await openListWithFailedPage();

    await pressButton('Try again');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });
});

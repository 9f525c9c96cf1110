import { screen, waitFor } from 'expo-router/testing-library';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { seedUserWithLink } from '../support/savedResultFixtures';

describe('a link', () => {
  function findSharedHolding() {
    return screen.findByRole('button', { name: /ASX · BHP Group/ });
  }

  it('is shared again from the Links screen', async () => {
    const { user, token } = await seedUserWithLink();
    const sharing = { shareLink: jest.fn(async () => {}), sharePdf: jest.fn() };
    const app = await renderApp({ user, path: '/links', services: { sharing } });

    await pressButton('Actions for Recession');
    await pressButton('Share again');

    const url = `${app.services.config.publicBaseUrl}/s/${token}`;
    await waitFor(() => expect(sharing.shareLink).toHaveBeenCalledWith(url));
  });

  it('is revoked from the Links screen', async () => {
    const { user, token } = await seedUserWithLink();
    const app = await renderApp({ user, path: '/links' });

    await pressButton('Actions for Recession');
    await pressButton('Stop sharing');
    await screen.findByText(/^Stop sharing “/);
    await pressButton('Stop sharing');

    await screen.findByText('Nothing is shared');
    await expect(app.services.api.call('getShared', { token })).rejects.toMatchObject({
      code: 'share_revoked',
    });
  });

  it.each([
    ['/disclaimer', false],
    ['/sign-in', true],
  ])('leads a visitor to %s through Get the app', async (pathname, hasAcceptedDisclaimer) => {
    const { token } = await seedUserWithLink();
    await renderApp({ hasAcceptedDisclaimer, path: `/s/${token}` });
    await findSharedHolding();

    await pressButton('Get the app');

    await waitFor(() => expect(screen).toHavePathname(pathname));
  });

  it('leads a signed-in user to the tabs through Get the app', async () => {
    const { user, token } = await seedUserWithLink();
    await renderApp({ user, path: `/s/${token}` });
    await findSharedHolding();

    await pressButton('Get the app');

    await waitFor(() => expect(screen).toHavePathname('/'));
  });

  it('says so when it is unknown', async () => {
    await renderApp({ path: '/s/unknown' });

    expect(await screen.findByText('We couldn’t find this result')).toBeOnTheScreen();
  });

  it('loads when the device reconnects', async () => {
    const { token } = await seedUserWithLink();
    const app = await renderApp({ path: `/s/${token}`, isOnline: false });
    await screen.findByText('You’re offline');

    await app.setOnline(true);

    expect(await findSharedHolding()).toBeOnTheScreen();
  });
});

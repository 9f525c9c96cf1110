import { screen } from 'expo-router/testing-library';
import * as keyPointModule from '@/components/account/KeyPoint';
import { seedUser } from '../support/emulators';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('the error boundary', () => {
  const renderError = new Error('Render failure');

  /** Opens the disclaimer with a component that throws until the returned spy is restored. */
  async function renderFailingApp() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const componentSpy = jest.spyOn(keyPointModule, 'KeyPoint').mockImplementation(() => {
      throw renderError;
    });
    const app = await renderApp();
    await screen.findByRole('heading', { name: 'Something went wrong' });
    return { app, componentSpy };
  }

  it('reports the error', async () => {
    const { app } = await renderFailingApp();

    expect(app.services.crashReporter.reportError).toHaveBeenCalledWith(renderError);
  });

  it('returns to the app with Try again', async () => {
    const { componentSpy } = await renderFailingApp();
    componentSpy.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('Hypothetical, always')).toBeOnTheScreen();
  });
});

describe('an unknown link', () => {
  async function leaveNotFoundScreen() {
    await screen.findByRole('heading', { name: 'Page not found' });
    await pressButton('Go to Squall');
  }

  it('leads to the disclaimer on first launch', async () => {
    await renderApp({ path: '/unknown/page' });

    await leaveNotFoundScreen();

    expect(screen).toHavePathname('/disclaimer');
  });

  it('leads to sign-in when signed out', async () => {
    await renderApp({ hasAcceptedDisclaimer: true, path: '/unknown/page' });

    await leaveNotFoundScreen();

    expect(screen).toHavePathname('/sign-in');
  });

  it('leads to the tabs when signed in', async () => {
    await renderApp({ user: await seedUser(), path: '/unknown/page' });

    await leaveNotFoundScreen();

    expect(await screen.findByText(/Add your first portfolio/)).toBeOnTheScreen();
  });
});

import { describe, expect, it } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { renderApp, setOffline } from '../support/test-app';

const OFFLINE_NOTE = 'You are offline. Saving needs a connection.';

describe('a form while offline', () => {
  it('says before the submit that saving needs a connection', async () => {
    await renderApp('/leave/new');
    await setOffline(true);
    expect(screen.getByText(OFFLINE_NOTE)).toBeOnTheScreen();
  });

  it('omits the note when the form saves a draft', async () => {
    await renderApp('/callouts/new');
    await screen.findByRole('button', { name: 'Submit callout' });
    await setOffline(true);
    expect(screen.queryByText(OFFLINE_NOTE)).toBeNull();
  });
});

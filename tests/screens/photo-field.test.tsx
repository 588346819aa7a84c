import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { resizePhoto } from '@/services/photos';
import { pressButton, renderApp } from '../support/test-app';

jest.mock('@/services/photos', () => ({
  pickPhotos: async () => ['file:///cache/original.jpg'],
  getPendingPhotos: async () => [],
  resizePhoto: jest.fn(async (uri) => ({ uri, width: 2000, height: 1500 })),
}));

describe('a photo field whose resize fails', () => {
  beforeEach(async () => {
    resizePhoto.mockRejectedValueOnce(new Error('No space left on device'));
    await renderApp('/equipment/new', { role: 'admin' });
  });

  it('adds a camera photo on Retry', async () => {
    await pressButton('Camera');
    await pressButton('Retry');
    expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
    expect(screen.queryByText(/not added yet/)).toBeNull();
  });

  it('blocks the submit, which would drop a camera photo', async () => {
    await pressButton('Camera');
    expect(screen.getByRole('button', { name: 'Add to catalog' })).toBeDisabled();
  });

  it('allows the submit once Retry has added the photo', async () => {
    await pressButton('Camera');
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Add to catalog' })).toBeEnabled();
  });

  it('asks before Cancel drops a camera photo', async () => {
    await pressButton('Camera');
    await pressButton('Cancel');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('only reports a gallery photo, which is still in the gallery', async () => {
    await pressButton('Gallery');
    expect(await screen.findByText('1 photo could not be added.')).toBeOnTheScreen();
    expect(screen.queryByText(/not added yet/)).toBeNull();
  });
});

it('blocks the submit while a photo is being resized', async () => {
  resizePhoto.mockReturnValueOnce(new Promise(() => {}));
  await renderApp('/equipment/new', { role: 'admin' });
  await pressButton('Camera');
  expect(screen.getByRole('button', { name: 'Add to catalog' })).toBeDisabled();
});

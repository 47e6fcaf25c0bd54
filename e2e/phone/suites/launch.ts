import { act, screen } from '@testing-library/react-native/pure';
import { store } from 'expo-router/build/global-state/router-store';
import { Platform } from 'react-native';
import { goBack, launch, press, see, systemEvent, type } from '../support/app';
import { askServer, seeded } from '../support/server';
import { system } from '../system/services';

/** The files of the first screens compile when they are first drawn, which is slow on a busy machine with no cache. */
const FIRST_SCREENS_MS = 150_000;

test(
  'a link on a new phone opens once the server and a code are entered, with Home behind it',
  async () => {
    launch('/transactions');
    await type('Server address', seeded.url.replace('http://', ''));
    await press('Connect');
    await type('Email', seeded.email);
    await press('Send code');
    await see('Send a new code');
    if (Platform.OS === 'android') {
      goBack();
      await press('Send code');
      await see('Send a new code');
    }
    await type('Code', await askServer('mailedCode'));
    await screen.findAllByText('+€1,896.50', {}, { timeout: FIRST_SCREENS_MS });
    expect([...system.keychain.keys()]).toEqual(['cashflow.token']);

    goBack();
    await screen.findByRole('tab', { name: 'Home', selected: true });
  },
  2 * FIRST_SCREENS_MS,
);

test('a link opens its screen, but the one that returns from a bank’s page opens none', async () => {
  const follow = (url: string) => act(async () => systemEvent('url', { url }));
  await follow(`cashflow://invite/${seeded.invite}`);
  await see(/You will be able to see/);
  await follow('cashflow://bank');
  expect(store.getRouteInfo().segments).toEqual(['invite', '[token]']);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { File, Paths } from 'expo-file-system';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DeviceEventEmitter } from 'react-native';
import { createApi } from '@/lib/api/client';
import { platformFetch } from '@/lib/platform/network';
import { press, see, systemEvent, visit } from '../support/app';
import { askServer, seeded } from '../support/server';
import { system } from '../system/services';

test('a logo takes the category icon’s place once it has loaded from the user’s server', async () => {
  visit('/merchant/netflix', 'Banked');
  const image = await waitFor(() => screen.UNSAFE_getByType('ViewManagerAdapter_ExpoImage' as never));
  expect(image.props.source[0].uri).toMatch(`${seeded.url}/logos/`);
  fireEvent(image, 'load', { nativeEvent: {} });
  await screen.findByTestId('merchant-logo', { includeHiddenElements: true });
});

test('a picked statement is imported, and the picker’s copy is removed', async () => {
  const copy = new File(Paths.cache, 'statement.csv');
  copy.write('Date,Description,Amount\n2026-03-14,Café Olé,-3.20\n');
  system.pickDocument.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: copy.uri, name: copy.name }],
  });
  visit('/import');
  await press('Choose a file');
  await press('Import 1 transaction');
  await see('1 transaction added to Home');
  expect(copy.exists).toBe(false);
  visit('/transactions');
  await see('Café Olé');
});

test('an export goes to the share sheet as a file', async () => {
  visit('/settings');
  await press(/^Export JSON/);
  await waitFor(() => expect(system.share).toHaveBeenCalled());
  const [uri, options] = system.share.mock.lastCall;
  expect(options.mimeType).toBe('application/json');
  expect(JSON.stringify(JSON.parse(await new File(uri).text()))).toContain('Bakery');
});

test('a download that breaks off fails, rather than passing for the whole file', async () => {
  const broken = createServer((_, response) => response.write('{"ledgers":', () => response.destroy()));
  await once(broken.listen(0, '127.0.0.1'), 'listening');
  const serverUrl = `http://127.0.0.1:${(broken.address() as AddressInfo).port}`;
  const download = createApi({ serverUrl, fetch: platformFetch }).download('/export');
  await expect(download.finally(() => broken.close())).rejects.toMatchObject({ code: 'unreachable' });
});

test('the background task fetches a budget alert and notifies, and a tap opens the budgets', async () => {
  visit('/');
  systemEvent('change', 'background');
  await askServer('buyGroceries', 20_000);
  const [taskName] = system.tasks;
  DeviceEventEmitter.emit('TaskManager.executeTask', { executionInfo: { taskName, eventId: 'wake' } });
  await waitFor(() =>
    expect(system.finishTask).toHaveBeenCalledWith(taskName, { eventId: 'wake', result: 1 }),
  );
  expect(system.notify.mock.calls).toMatchObject([[{ title: 'Groceries budget at 80%' }]]);

  systemEvent('change', 'active');
  const [notification] = system.notify.mock.lastCall;
  systemEvent('app.notifee.notification-event', { type: 1, detail: { notification } });
  await screen.findByRole('tab', { name: 'Budgets', selected: true });
});

test('signing out leaves no token, export, notification or background task', async () => {
  visit('/settings');
  await press('Sign out');
  await see('Send code');
  expect(system.keychain.size).toBe(0);
  expect(new File(system.share.mock.lastCall[0]).exists).toBe(false);
  expect(system.clearNotifications).toHaveBeenCalled();
  await waitFor(() => expect(system.tasks.size).toBe(0));
});

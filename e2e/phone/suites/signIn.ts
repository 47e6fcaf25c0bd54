import { launch, press, see, type } from '../support/app';
import { askServer, seeded } from '../support/server';
import { system } from '../system/services';

test('a new phone asks for its server, signs in with a code, and keeps the token in the keychain', async () => {
  launch();
  await type('Server address', seeded.url.replace('http://', ''));
  await press('Connect');
  await type('Email', seeded.email);
  await press('Send code');
  await see('Send a new code');
  await type('Code', await askServer('mailedCode'));
  await press('Sign in');
  await see('Market');
  expect([...system.keychain.keys()]).toEqual(['cashflow.token']);
});

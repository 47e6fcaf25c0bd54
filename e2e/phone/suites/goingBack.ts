import { fireEvent, screen } from '@testing-library/react-native/pure';
import { goBack, gone, press, see, testOn, type, visit } from '../support/app';

testOn('android')('the back button closes a sheet, and only then its screen', async () => {
  visit('/transactions');
  await press('Filters');
  await screen.findByRole('button', { name: 'Close' });
  goBack();
  await see('All time');
  expect(screen.queryAllByRole('button', { name: 'Close' }).length).toBe(0);
  goBack();
  await gone('All time');
});

test('going back ends a selection, and only then leaves the list', async () => {
  visit('/transactions');
  fireEvent(await screen.findByRole('button', { name: /^Bakery/ }), 'longPress');
  await see('1 selected');
  goBack();
  await gone('1 selected');
  await see('All time');
  goBack();
  await gone('All time');
});

test('going back from an unsaved form asks first', async () => {
  visit('/transaction/new');
  await type('Note', 'Half written');
  goBack();
  await press('Keep editing');
  await screen.findByDisplayValue('Half written');
  goBack();
  await press('Discard');
  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryAllByDisplayValue('Half written').length).toBe(0);
});

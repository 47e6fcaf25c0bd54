import { fireEvent, screen, waitFor } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { press, see, testOn, type, visit } from '../support/app';
import { askServer, seeded } from '../support/server';
import { system } from '../system/services';

const nativeView = (name: string) => waitFor(() => screen.UNSAFE_getByType(name as never));

async function pickDate(field: RegExp, timestamp: number) {
  system.pickDate.mockResolvedValueOnce({ action: 'dateSetAction', timestamp });
  await press(field);
  if (Platform.OS === 'android') return;
  fireEvent(await nativeView('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await press('Done');
}

test('an expense added with the keypad and the date picker changes the total and reaches the server', async () => {
  visit('/');
  await press('Add transaction');
  for (const key of ['1', '2', 'Decimal separator', '5']) await press(key);
  await press('Eating out', 'radio');
  await type('Note', 'Lunch');
  await pickDate(/^Date/, new Date(2026, 2, 17, 23, 30).getTime());
  await screen.findByRole('button', { name: 'Date, Mar 17, 2026' });
  screen.getByText('Yesterday', { includeHiddenElements: true });
  await press('Save');

  await screen.findByRole('button', { name: 'Expense, €55.00 this month' });
  await waitFor(async () =>
    expect(await askServer('transactions')).toContainEqual(
      expect.objectContaining({ note: 'Lunch', amountMinor: 1250, date: '2026-03-17' }),
    ),
  );
});

testOn('ios')('an empty date takes the day that the calendar shows, when today is out of range', async () => {
  visit('/transactions?to=2026-02-10');
  await press('Filters');
  await press('From');
  await nativeView('RNDateTimePicker');
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1)!);
  await screen.findByRole('button', { name: 'From, Feb 10, 2026' });
});

test('the platform’s picker changes a schedule’s frequency', async () => {
  visit(`/recurring/${seeded.ids.rule}`);
  if (Platform.OS === 'ios') {
    await press(/^Frequency/);
    fireEvent(await nativeView('RNCPicker'), 'change', { nativeEvent: { newValue: 'weekly', newIndex: 1 } });
    await press('Done');
  } else {
    fireEvent(await screen.findByLabelText('Frequency'), 'select', { nativeEvent: { position: 1 } });
  }
  await press('Save');
  await see('Market');
  visit('/recurring');
  await see(/Every week/);
});

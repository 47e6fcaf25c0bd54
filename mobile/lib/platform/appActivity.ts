import { AppState } from 'react-native';
import { Observable } from 'rxjs';

/** Whether the app is on screen. In the background a phone ends open connections anyway. */
export const appActivity = new Observable<boolean>((subscriber) => {
  subscriber.next(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) =>
    subscriber.next(state !== 'background'),
  );
  return () => subscription.remove();
});

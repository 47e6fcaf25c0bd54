import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hideError, showError } from '@/lib/feedback/toast';

/** Submits a form that is not a screen of its own, one attempt at a time. A failure offers a retry. */
export function useSubmit<Typed extends FieldValues, Parsed>(
  form: UseFormReturn<Typed, unknown, Parsed>,
  action: (values: Parsed) => Promise<void>,
): { busy: boolean; submit: () => void } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function submit(): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    hideError();
    form
      .handleSubmit(action)()
      .catch((error) => showError(error, submit))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  return { busy, submit };
}

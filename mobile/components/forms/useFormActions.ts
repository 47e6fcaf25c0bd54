import { useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { hideError, showError } from '@/lib/feedback/toast';
import { goBack } from '@/lib/navigation/goBack';
import { useDiscardGuard } from './useDiscardGuard';

/** Resolving to `false` keeps the form open. So does an error, which is shown. */
export type Outcome = Promise<unknown> | boolean | void;

export interface FormHandlers<Typed extends FieldValues, Parsed> {
  form: UseFormReturn<Typed, unknown, Parsed>;
  onSubmit: (values: Parsed) => Outcome;
  /** Where to go afterwards. Back by default. */
  onDone?: () => void;
}

interface FormActions {
  saving: boolean;
  submit: () => void;
  /** Runs another action that ends the form, such as deleting. */
  finishWith: (action: () => Outcome) => void;
}

// Most saves are local and end sooner, also on a slow phone. A spinner would only flicker and hold them up.
const SPINNER_AFTER_MS = 400;

/** A form finishes once: a second tap on Save does nothing, and leaving unfinished asks first. */
export function useFormActions<Typed extends FieldValues, Parsed>({
  form,
  onSubmit,
  onDone = goBack,
}: FormHandlers<Typed, Parsed>): FormActions {
  const { isDirty } = useFormState({ control: form.control });
  const finishing = useRef(false);
  const [saving, setSaving] = useState(false);
  useDiscardGuard(isDirty, () => finishing.current);

  async function finishWith(action: () => Outcome): Promise<void> {
    if (finishing.current) return;
    finishing.current = true;
    hideError();
    try {
      if ((await action()) !== false) return onDone();
    } catch (error) {
      showError(error);
    }
    finishing.current = false;
    setSaving(false);
  }

  async function validateAndSave(): Promise<unknown> {
    let outcome: unknown = false;
    const spinner = setTimeout(() => setSaving(true), SPINNER_AFTER_MS);
    await form
      .handleSubmit(async (values) => {
        outcome = await onSubmit(values);
      })()
      .finally(() => clearTimeout(spinner));
    return outcome;
  }

  return { saving, submit: () => void finishWith(validateAndSave), finishWith };
}

import { useRef, type RefObject } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';
import { useServices } from '../../context/ServicesContext';

interface FormSubmission {
  submitForm(): Promise<void>;
  /** For DiscardGuard: true while onSubmit runs. */
  isSavingRef: RefObject<boolean>;
}

/** Validates and submits a form, with haptic feedback for invalid input. */
export function useFormSubmission<Values extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  onSubmit: (values: Output) => Promise<void>,
): FormSubmission {
  const { haptics } = useServices();
  const isSavingRef = useRef(false);

  async function submitForm(): Promise<void> {
    isSavingRef.current = true;
    try {
      await handleSubmit(onSubmit, () => haptics.playFeedback('error'))();
    } finally {
      isSavingRef.current = false;
    }
  }

  return { submitForm, isSavingRef };
}

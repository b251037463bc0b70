import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormSubmission } from '../../hooks/core/useFormSubmission';
import { Button } from '../buttons/Button';
import { DiscardGuard } from '../dialogs/DiscardGuard';
import { Screen } from '../layout/Screen';
import type { HeaderProps } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';

interface FormScreenProps<Values extends FieldValues, Output> extends HeaderProps, PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  isSubmitDisabled?: boolean;
  /** By default, any changed value counts as unsaved input. */
  hasUnsavedInput?: boolean;
  /** Shown in the footer, above the button. */
  summary?: ReactNode;
  /** Receives valid values. It may close the screen, or report a refusal with form.setError. */
  onSubmit(values: Output): Promise<void>;
}

/** A form with a fixed submit button. It focuses the first invalid field and guards unsaved input. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactElement {
  const { form, submitLabel, isSubmitDisabled, hasUnsavedInput, summary, onSubmit, children, ...header } =
    props;
  const { isDirty } = useFormState({ control: form.control });
  const { submitForm, isSavingRef } = useFormSubmission(form.handleSubmit, onSubmit);

  const footer = (
    <>
      {summary}
      <Button label={submitLabel} isDisabled={isSubmitDisabled} onPress={submitForm} />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput ?? isDirty} isSavingRef={isSavingRef} />
    </Screen>
  );
}

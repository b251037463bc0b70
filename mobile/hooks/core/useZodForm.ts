import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function translateIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null) {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return t('validation.tooShort', { count: Number(issue.minimum) });
      }
      return issue.inclusive
        ? t('validation.tooSmall', { minimum: issue.minimum })
        : t('validation.notPositive');
    case 'too_big':
      return issue.origin === 'string'
        ? t('validation.tooLong', { count: Number(issue.maximum) })
        : t('validation.tooLarge');
    case 'invalid_format':
      return issue.format === 'email' ? t('validation.email') : t('validation.invalid');
    case 'custom':
      return t(`validation.codes.${issue.params?.code}`, t('validation.invalid'), issue.params);
    default:
      return t('validation.invalid');
  }
}

/**
 * A form validated by a zod schema, with messages in the user's language. A refinement either carries
 * its own message or names one under validation.codes through params.code.
 */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input & DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => translateIssue(t, issue) }),
  });
}

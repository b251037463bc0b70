import {
  haciendaCredentialsSchema,
  type EBillingSetup,
  type HaciendaCredentials,
} from '@carreta/domain/api/eBilling';
import { normalizeTaxId } from '@carreta/domain/countries/taxId';
import { issuerFieldsSchema } from '@carreta/domain/ebilling/validation';
import type { Company } from '@carreta/domain/models/company';
import {
  eBillingSettingsFieldsSchema,
  type EBillingSettings,
  type Environment,
} from '@carreta/domain/models/eBillingSettings';
import { taxIdSchema } from '@carreta/domain/models/party';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { integerInput } from '../../utils/formSchemas';

const settingsSchema = eBillingSettingsFieldsSchema.extend({
  firstTerminalNumber: integerInput.pipe(eBillingSettingsFieldsSchema.shape.firstTerminalNumber),
});

/** An empty secret is not sent, so that the server keeps the stored one. */
function omitEmpty(schema: z.ZodType<string, string>): z.ZodType<string | undefined, string> {
  return z.preprocess((text: string) => text || undefined, schema.optional());
}

const secrets = haciendaCredentialsSchema.shape;

const valuesSchema = z.object({
  issuer: issuerFieldsSchema.safeExtend({ taxId: z.string().overwrite(normalizeTaxId).pipe(taxIdSchema) }),
  settings: settingsSchema,
  credentials: z.object({
    username: omitEmpty(secrets.username),
    password: omitEmpty(secrets.password),
    certificateBase64: omitEmpty(secrets.certificateBase64),
    pin: omitEmpty(secrets.pin),
  }),
});

export interface SetupFormValues {
  issuer: z.input<typeof issuerFieldsSchema>;
  settings: z.input<typeof settingsSchema>;
  credentials: HaciendaCredentials;
}

export type SetupForm = UseFormReturn<SetupFormValues, unknown, EBillingSetup>;

/** Every secret is required, except in the environment that the server already has them for. */
export function createSetupFormSchema(
  storedEnvironment: Environment | undefined,
): z.ZodType<EBillingSetup, SetupFormValues> {
  return valuesSchema.superRefine(({ settings, credentials }, context) => {
    for (const name of haciendaCredentialsSchema.keyof().options) {
      if (settings.environment !== storedEnvironment && credentials[name] === undefined) {
        context.addIssue({ code: 'custom', path: ['credentials', name], input: '' });
      }
    }
  });
}

export function buildSetupFormValues(company: Company, settings: EBillingSettings | null): SetupFormValues {
  return {
    issuer: {
      legalName: company.legalName ?? company.name,
      taxIdType: company.taxIdType === 'foreign' ? 'legal' : company.taxIdType,
      taxId: company.taxId,
      activityCode: company.activityCode ?? '',
      postalCode: company.postalCode ?? '',
      address: company.address ?? '',
      email: company.email ?? '',
    },
    settings: {
      environment: settings?.environment ?? 'sandbox',
      firstTerminalNumber: String(settings?.firstTerminalNumber ?? 1),
      provinceName: settings?.provinceName ?? '',
      cantonName: settings?.cantonName ?? '',
      districtName: settings?.districtName ?? '',
    },
    credentials: { username: '', password: '', certificateBase64: '', pin: '' },
  };
}

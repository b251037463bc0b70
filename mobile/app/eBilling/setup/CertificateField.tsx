import { MAX_CERTIFICATE_BYTES } from '@carreta/domain/api/eBilling';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FieldMessage } from '../../../components/forms/FieldFrame';
import { Column } from '../../../components/layout/Row';
import { IconText } from '../../../components/text/IconText';
import { useServices } from '../../../context/ServicesContext';
import type { SetupForm } from '../../../hooks/eBilling/setupFormSchema';

export function CertificateField({ form, isStored }: { form: SetupForm; isStored: boolean }): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'credentials.certificateBase64',
  });
  const [fileName, setFileName] = useState<string | null>(null);

  async function pickCertificate(): Promise<void> {
    const file = await files.pickFile();
    if (!file) {
      return;
    }
    if (file.sizeBytes === 0 || file.sizeBytes > MAX_CERTIFICATE_BYTES) {
      form.setError(field.name, { message: t('eBilling.setup.errors.invalid_certificate') });
      return;
    }
    form.clearErrors(field.name);
    field.onChange(await file.readBase64());
    setFileName(file.name);
  }

  return (
    <Column gap="sm">
      {fileName !== null && <IconText icon="file-key-outline" text={fileName} />}
      <Button
        variant="tonal"
        icon="paperclip"
        label={
          fileName !== null || isStored ? t('eBilling.setup.replaceFile') : t('eBilling.setup.chooseFile')
        }
        onPress={pickCertificate}
      />
      <FieldMessage error={fieldState.error?.message} />
    </Column>
  );
}

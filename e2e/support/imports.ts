import type { ImportKind } from '@carreta/domain/models/import';
import type { Phone } from './phone';

export async function openImport(phone: Phone, kind: ImportKind) {
  await phone.openMenuEntry('Import');
  await phone.chooseOption(new RegExp(phone.t(`imports.kinds.${kind}.name`)));
}

export async function pickFile(phone: Phone, name: string, content: string | Uint8Array) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(new RegExp(`${phone.t('imports.pickFile')}|${phone.t('imports.pickOtherFile')}`));
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

import { expect, test } from 'vitest';
import { classifyRejection, readReplyMessage } from './reply';

function encodeReply(detail: string) {
  return Buffer.from(
    `<MensajeHacienda xmlns="urn:test"><DetalleMensaje>${detail}</DetalleMensaje></MensajeHacienda>`,
  ).toString('base64');
}

test('reads a lone period as no message', () => {
  expect(readReplyMessage(encodeReply('.'))).toBeNull();
});

test('decodes the character references of a message', () => {
  expect(readReplyMessage(encodeReply('codigo&#13;\n-1, &quot;A &amp; B&quot;'))).toBe('codigo\n-1, "A & B"');
});

test('prefers the cause of a rejection to a warning beside it', () => {
  expect(classifyRejection('-37, ""Ubicación"", 0, 0\n-400, ""CABYS"", 0, 0')).toBe('cabys');
});

test('classifies an unknown code as other', () => {
  expect(classifyRejection('-999, ""Otro"", 0, 0')).toBe('other');
});

import { expect, test } from 'vitest';
import { formatHaciendaMessage } from './haciendaMessage';

test('shows each row as its text with its code', () => {
  const message =
    'Tiene errores:\n[\ncodigo, mensaje, fila, columna\n-37, ""Provincia, cantón"", 0, 0\n-99, "Ya existe", 0, 0\n]';

  expect(formatHaciendaMessage(message)).toBe('Tiene errores:\nProvincia, cantón (-37)\nYa existe (-99)');
});

test('keeps a message without rows', () => {
  expect(formatHaciendaMessage('Formato incorrecto.')).toBe('Formato incorrecto.');
});

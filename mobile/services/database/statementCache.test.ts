import { expect, test } from 'vitest';
import { cacheStatements } from './statementCache';

function createRecordingConnection() {
  const preparedSources: string[] = [];
  const finalizedSources: string[] = [];
  const connection = cacheStatements({
    async prepareAsync(source) {
      preparedSources.push(source);
      return {
        async executeAsync() {
          if (source === 'failing') {
            throw new Error('constraint failed');
          }
          return { getAllAsync: async () => [] };
        },
        finalizeAsync: async () => void finalizedSources.push(source),
      };
    },
    execAsync: async () => {},
    isInTransactionAsync: async () => false,
    closeAsync: async () => {},
  });
  return { connection, preparedSources, finalizedSources };
}

test('prepares a repeated statement once', async () => {
  const { connection, preparedSources } = createRecordingConnection();

  await connection.getAllAsync('select ?', [1]);
  await connection.getAllAsync('select ?', [2]);

  expect(preparedSources).toEqual(['select ?']);
});

test('finalizes the least recently used statement beyond 100', async () => {
  const { connection, finalizedSources } = createRecordingConnection();
  for (let index = 0; index < 100; index++) {
    await connection.getAllAsync(`select ${index}`, []);
  }
  await connection.getAllAsync('select 0', []);

  await connection.getAllAsync('select 100', []);

  expect(finalizedSources).toEqual(['select 1']);
});

test('finalizes a statement that fails', async () => {
  const { connection, finalizedSources } = createRecordingConnection();

  await expect(connection.getAllAsync('failing', [])).rejects.toThrow('constraint failed');

  expect(finalizedSources).toEqual(['failing']);
});

test('finalizes the cached statements on close', async () => {
  const { connection, finalizedSources } = createRecordingConnection();
  await connection.getAllAsync('select 1', []);

  await connection.closeAsync();

  expect(finalizedSources).toEqual(['select 1']);
});

import { createTestCompany } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { previewFile } from '@carreta/dev/testing/imports';
import { createImportReviewEndpoint, takeImportPageEndpoint } from '@carreta/domain/api/imports';
import { expect } from 'vitest';
import { deleteExpiredRowsJob } from '../jobs/deleteExpiredRowsJob';

const NAMES = Array.from({ length: 1001 }, (_, index) => `Soda ${index}`);
const CONTENT = ['Nombre', ...NAMES].join('\n');

/** Uploads the file, and returns the key of its second page. */
async function createStoredPage({ api }) {
  const { review } = await api.sendRequest(
    createImportReviewEndpoint,
    { kind: 'customers' },
    Buffer.from(CONTENT),
  );
  return { reviewId: review.id, pageIndex: 1 };
}

test('delivers every row of a file of three pages', async ({ server }) => {
  const { rows } = await previewFile(await createTestCompany(server), 'customers', CONTENT);

  expect(rows.map((row) => row.name)).toEqual(NAMES);
});

test('deletes a page once it is downloaded', async ({ server }) => {
  const admin = await createTestCompany(server);
  const page = await createStoredPage(admin);

  await admin.api.sendRequest(takeImportPageEndpoint, page);

  await expect(admin.api.sendRequest(takeImportPageEndpoint, page)).rejects.toMatchObject({ status: 404 });
});

test("refuses another company's page", async ({ server }) => {
  const page = await createStoredPage(await createTestCompany(server));
  const { api } = await createTestCompany(server);

  await expect(api.sendRequest(takeImportPageEndpoint, page)).rejects.toMatchObject({ status: 404 });
});

test('deletes an abandoned page', async ({ server }) => {
  const admin = await createTestCompany(server);
  const page = await createStoredPage(admin);
  server.clock.advanceTime(2 * 3_600_000);

  await deleteExpiredRowsJob.run(server.context);

  await expect(admin.api.sendRequest(takeImportPageEndpoint, page)).rejects.toMatchObject({ status: 404 });
});

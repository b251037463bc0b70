import { createTestCompany, synchronizeSessions } from '@carreta/dev/testing/accounts';
import { test } from '@carreta/dev/testing/fixtures';
import { createRouteScenario } from '@carreta/dev/testing/routeScenario';
import {
  downloadPhotoEndpoint,
  MAX_PHOTO_BASE64_LENGTH,
  uploadPhotoEndpoint,
} from '@carreta/domain/api/photos';
import { expect } from 'vitest';
import { addPhoto, getPhotoUri } from './photoService';
import { updateProduct } from './productService';

const base64 = '/9j/4AAQSkZJRg==';

test("delivers a product's photo to a seller", async ({ server }) => {
  const { admin, seller, productId } = await createRouteScenario(server);
  const { value: photoId } = await addPhoto(admin, base64);
  await updateProduct(admin, productId, { photoId });

  await synchronizeSessions(admin);

  expect(await getPhotoUri(seller, photoId)).toBe('data:image/jpeg;base64,/9j/4AAQSkZJRg==');
});

test('does not upload the photo of a discarded form', async ({ server }) => {
  const admin = await createTestCompany(server);
  const { value: id } = await addPhoto(admin, base64);

  await synchronizeSessions(admin);

  await expect(admin.api.sendRequest(downloadPhotoEndpoint, { id })).rejects.toMatchObject({ status: 404 });
});

test("hides another user's receipt photo from a seller", async ({ server }) => {
  const { admin, seller } = await createRouteScenario(server);
  await admin.api.sendRequest(uploadPhotoEndpoint, { id: 'receipt', base64 });

  await expect(getPhotoUri(seller, 'receipt')).rejects.toMatchObject({ status: 404 });
});

test('hides a photo from another company', async ({ server }) => {
  const admin = await createTestCompany(server);
  await admin.api.sendRequest(uploadPhotoEndpoint, { id: 'private', base64 });

  await expect(getPhotoUri(await createTestCompany(server), 'private')).rejects.toMatchObject({
    status: 404,
  });
});

test('does not queue a photo that the server would refuse for its size', async ({ server }) => {
  const admin = await createTestCompany(server);

  const result = await addPhoto(admin, '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH + 4, 'A'));

  expect(result.error).toBe('photo_too_large');
});

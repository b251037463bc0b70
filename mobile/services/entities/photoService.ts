import {
  downloadPhotoEndpoint,
  MAX_PHOTO_BASE64_LENGTH,
  uploadPhotoEndpoint,
} from '@carreta/domain/api/photos';
import { createFailure, createSuccess, type Result } from '@carreta/domain/models/result';
import type { Session } from '../session/session';

/** Stores a JPEG on the phone and returns its id. It uploads once a saved row refers to it. */
export async function addPhoto(
  { database, runtime }: Session,
  base64: string,
): Promise<Result<string, 'photo_too_large'>> {
  if (base64.length > MAX_PHOTO_BASE64_LENGTH) {
    return createFailure('photo_too_large');
  }
  const photo = uploadPhotoEndpoint.input.parse({ id: runtime.createId(), base64 });
  await database
    .insertInto('photos')
    .values({ ...photo, status: 'local' })
    .execute();
  return createSuccess(photo.id);
}

/** Returns a data URI. A photo from another phone is downloaded on first use and then kept for offline use. */
export async function getPhotoUri({ database, api }: Session, id: string): Promise<string> {
  let photo = await database.selectFrom('photos').select('base64').where('id', '=', id).executeTakeFirst();
  if (!photo) {
    photo = await api.sendRequest(downloadPhotoEndpoint, { id });
    await database.replaceInto('photos').values({ id, base64: photo.base64, status: 'uploaded' }).execute();
  }
  return `data:image/jpeg;base64,${photo.base64}`;
}

export async function uploadPhotos({ database, api }: Session): Promise<void> {
  const nextPhoto = database
    .selectFrom('photos')
    .select(['id', 'base64'])
    .where('status', '=', 'local')
    .where((eb) =>
      eb.or([
        eb('id', 'in', eb.selectFrom('products').select('photoId')),
        eb('id', 'in', eb.selectFrom('expenses').select('photoId')),
      ]),
    )
    .limit(1);
  for (let photo = await nextPhoto.executeTakeFirst(); photo; photo = await nextPhoto.executeTakeFirst()) {
    await api.sendRequest(uploadPhotoEndpoint, photo);
    await database.updateTable('photos').set({ status: 'uploaded' }).where('id', '=', photo.id).execute();
  }
}

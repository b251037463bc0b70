import { downloadPhotoEndpoint, uploadPhotoEndpoint } from '@carreta/domain/api/photos';
import { createCompanyReader } from '../database/companyScope';
import { HttpError } from '../http/errors';
import type { Router } from '../http/router';
import type { ServerContext } from '../serverContext';

export function registerPhotoRoutes(router: Router, { database: { connection } }: ServerContext): void {
  router.addRoute(uploadPhotoEndpoint, async (photo, { companyId, userId }) => {
    await connection
      .insertInto('photos')
      .values({ ...photo, companyId, userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return {};
  });

  router.addRoute(downloadPhotoEndpoint, async ({ id }, { companyId, userId, role }) => {
    const productPhotoIds = createCompanyReader(connection, companyId)
      .selectFrom('products')
      .select('photoId');
    const photo = await connection
      .selectFrom('photos')
      .select('base64')
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .$if(role !== 'admin', (query) =>
        query.where((eb) => eb.or([eb('userId', '=', userId), eb('id', 'in', productPhotoIds)])),
      )
      .executeTakeFirst();
    if (!photo) {
      throw new HttpError(404, 'not_found', `no photo has id "${id}"`);
    }
    return photo;
  });
}

import { exportCompanyEndpoint } from '@carreta/domain/api/privacy';
import type { BusinessDate } from '@carreta/domain/models/primitives';
import { createZipFile } from './zipFile';
import type { SharedFile } from '../device/deviceServices';
import type { Session } from '../session/session';

export async function createCompanyExport({ api }: Session, today: BusinessDate): Promise<SharedFile> {
  const firstPage = await api.sendRequest(exportCompanyEndpoint, {});
  return createZipFile(`carreta-${today}.zip`, firstPage, (cursor) =>
    api.sendRequest(exportCompanyEndpoint, { cursor }),
  );
}

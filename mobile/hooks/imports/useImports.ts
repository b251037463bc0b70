import type { ImportOptions, ReviewedRow } from '@carreta/domain/api/imports';
import type { ImportKind } from '@carreta/domain/models/import';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonAction } from '../../components/buttons/Button';
import { usePreferences } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { useActiveSession, useProfile } from '../../context/SessionContext';
import type { PickedFile } from '../../services/device/deviceServices';
import { findMissingPrerequisite, type Prerequisite } from '../../services/imports/importQueries';
import { deleteImportRows, listImportRows } from '../../services/imports/importRows';
import { buildImportTemplate } from '../../services/imports/importTemplate';
import { previewImport, type PreviewResult } from '../../services/imports/previewImport';
import { useAppNavigation } from '../core/useAppNavigation';
import { useLocalQuery, usePagedQuery, type PagedQuery } from '../core/useLocalQuery';
import { useServerQuery } from '../core/useServerQuery';
import { useRequestSync } from '../sync/useSyncStatus';

export type ImportTarget = Pick<ImportOptions, 'kind' | 'warehouseId'>;

export interface ImportSource {
  /** Differs for each pick, because a corrected file keeps its name. */
  id: string;
  file: PickedFile;
  options: ImportOptions;
}

export function useImportPreview({ id, file, options }: ImportSource): UseQueryResult<PreviewResult> {
  const requestSync = useRequestSync();
  return useServerQuery(['importPreview', id, options], (session) =>
    previewImport(session, file, options, requestSync),
  );
}

export function useImportRowList(
  reviewId: string,
  status: ReviewedRow['status'],
): PagedQuery<ReviewedRow & { id: string }> {
  return usePagedQuery(['importRows', reviewId, status], async (session, limit) => {
    const rows = await listImportRows(session, { reviewId, statuses: [status] }, limit);
    return rows.map((row) => ({ ...row, id: String(row.rowNumber) }));
  });
}

/** Deletes the stored import rows on unmount, because they may hold personal data. */
export function useImportRowCleanup(): void {
  const { session } = useActiveSession();
  useEffect(
    () => () => {
      deleteImportRows(session).catch((error) => console.warn('import rows were not deleted', error));
    },
    [session],
  );
}

export function useMissingPrerequisite(kind: ImportKind): Prerequisite | null {
  return (
    useLocalQuery(['importPrerequisite', kind], (session) => findMissingPrerequisite(session, kind)).data ??
    null
  );
}

export function useShareTemplate(): (kind: ImportKind) => Promise<void> {
  const { t } = useTranslation();
  const { language } = usePreferences();
  const { files } = useServices();
  const { session } = useActiveSession();
  return async (kind) => files.shareFile(await buildImportTemplate(session, kind, { t, language }));
}

/** The action that an empty state offers. Undefined for a seller. */
export function useImportAction(target: ImportTarget): ButtonAction | undefined {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAdmin } = useProfile();
  if (!isAdmin) {
    return undefined;
  }
  return {
    icon: 'file-table-outline',
    label: t('imports.action'),
    onPress: () => navigation.navigate('Import', target),
  };
}

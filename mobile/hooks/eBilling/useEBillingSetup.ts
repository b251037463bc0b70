import {
  disableEBillingEndpoint,
  saveEBillingSetupEndpoint,
  SETUP_ERROR_CODES,
  type EBillingSetup,
  type SetupErrorCode,
} from '@carreta/domain/api/eBilling';
import type { FiscalIssue } from '@carreta/domain/ebilling/validation';
import type { EBillingSettings } from '@carreta/domain/models/eBillingSettings';
import type { Result } from '@carreta/domain/models/result';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { createArchiveFile } from '../../services/eBilling/archiveExport';
import { findEBillingSettings, listReadinessIssues } from '../../services/eBilling/fiscalQueries';
import { catchRefusal } from '../../services/http/catchRefusal';
import { useLocalQuery } from '../core/useLocalQuery';
import { useServerRequest } from '../core/useServerRequest';
import { useSessionAction } from '../core/useSessionAction';

export function useEBillingSettings(): UseQueryResult<EBillingSettings | null> {
  return useLocalQuery(['eBillingSettings'], findEBillingSettings);
}

export function useReadinessIssues(): UseQueryResult<FiscalIssue[]> {
  return useLocalQuery(['eBillingReadiness'], listReadinessIssues);
}

export function useSaveEBillingSetup(): (setup: EBillingSetup) => Promise<Result<unknown, SetupErrorCode>> {
  const sendRequest = useServerRequest();
  return (setup) => catchRefusal(sendRequest(saveEBillingSetupEndpoint, setup), SETUP_ERROR_CODES);
}

export function useDisableEBilling(): () => Promise<unknown> {
  const sendRequest = useServerRequest();
  return () => sendRequest(disableEBillingEndpoint, {});
}

/** The returned function resolves to false for a month (YYYY-MM) without documents. */
export function useExportArchive(): (month: string) => Promise<boolean> {
  const { files } = useServices();
  const createFile = useSessionAction(createArchiveFile);
  return async (month) => {
    const file = await createFile(month);
    if (file) {
      await files.shareFile(file);
    }
    return file !== null;
  };
}

import { centsSchema, noteSchema } from '@carreta/domain/models/primitives';
import { calculateExpectedCash, sumAmounts } from '@carreta/domain/rules/routeCash';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFeedback } from '../../context/FeedbackContext';
import { saveSettlementDraft, type SettlementDraft } from '../../services/entities/settlementDraft';
import type { SettlementPreview } from '../../services/queries/settlementQueries';
import { allowEmpty, centsInput } from '../../utils/formSchemas';
import { useSessionAction } from '../core/useSessionAction';

export const cashCountSchema = z.object({
  countedCashCents: centsInput.pipe(centsSchema),
  note: allowEmpty(noteSchema),
});

type SettlementStep = SettlementDraft['step'];

export interface SettlementFormState {
  preview: SettlementPreview;
  draft: SettlementDraft;
  /** Without "stops" when no stop is pending. */
  steps: SettlementStep[];
  currentStep: SettlementStep;
  depositsCents: number;
  expectedCashCents: number;
  /** Null while the typed text is not an amount. */
  countedCashCents: number | null;
  updateDraft(changes: Partial<SettlementDraft>): void;
}

/** The state of the closing steps. Every change is stored, so that it survives process termination. */
export function useSettlementForm(preview: SettlementPreview): SettlementFormState {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const storeDraft = useSessionAction(saveSettlementDraft);
  const [draft, setDraft] = useState(preview.savedDraft);
  const updateDraft = useCallback(
    (changes: Partial<SettlementDraft>) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );

  useEffect(() => {
    storeDraft(preview.routeRunId, draft).catch(() => showError(t('errors.action.unexpected')));
  }, [draft, preview.routeRunId, storeDraft, showError, t]);

  const depositsCents = sumAmounts(draft.deposits);
  const hasPendingStops = preview.stops.some((stop) => stop.status === 'pending');
  const steps: SettlementStep[] = hasPendingStops
    ? ['stops', 'stock', 'cash', 'confirm']
    : ['stock', 'cash', 'confirm'];
  return {
    preview,
    draft,
    steps,
    currentStep: steps.includes(draft.step) ? draft.step : 'stock',
    depositsCents,
    expectedCashCents: calculateExpectedCash(preview.cashFlow, depositsCents),
    countedCashCents: cashCountSchema.shape.countedCashCents.safeParse(draft.countedCashText).data ?? null,
    updateDraft,
  };
}

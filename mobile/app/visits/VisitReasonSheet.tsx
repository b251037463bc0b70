import type { RecordVisitPayload } from '@carreta/domain/commands/routeRuns/recordVisit';
import { noteSchema } from '@carreta/domain/models/primitives';
import type { VisitReason } from '@carreta/domain/models/visit';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Sheet } from '../../components/dialogs/Sheet';
import type { Option } from '../../components/forms/Select';
import { TextField } from '../../components/forms/TextField';
import { OptionList } from '../../components/lists/OptionList';
import { useFeedback } from '../../context/FeedbackContext';
import { useZodForm } from '../../hooks/core/useZodForm';
import { useRecordVisit } from '../../hooks/routeRuns/useRouteRuns';
import type { NamedRow } from '../../services/queries/namedRows';

type ReasonStatus = RecordVisitPayload['status'];

const REASONS_BY_STATUS: Record<ReasonStatus, VisitReason[]> = {
  no_sale: ['has_stock', 'closed', 'buyer_absent', 'no_money', 'other'],
  skipped: ['no_time', 'closed', 'no_access', 'other'],
};

export function buildReasonOptions(t: TFunction, status: ReasonStatus): Option<VisitReason>[] {
  return REASONS_BY_STATUS[status].map((reason) => ({
    value: reason,
    label: t(`routeRuns.reasons.${reason}`),
  }));
}

interface VisitReasonSheetProps {
  routeRunId: string;
  customer: NamedRow;
  status: ReasonStatus;
  onSaved?(): void;
  onClose(): void;
}

/** One tap on a reason records the outcome. Only the reason "other" asks for a note first. */
export function VisitReasonSheet({
  routeRunId,
  customer,
  status,
  onSaved,
  onClose,
}: VisitReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const recordVisit = useRecordVisit();
  const [needsNote, setNeedsNote] = useState(false);
  const { control, handleSubmit } = useZodForm(z.object({ note: noteSchema }), { note: '' });

  async function saveOutcome(reason: VisitReason, note: string | null): Promise<void> {
    await recordVisit({ routeRunId, customerId: customer.id, status, reason, note });
    showSuccess(t(`routeRuns.outcomes.${status}.saved`));
    onClose();
    onSaved?.();
  }

  return (
    <Sheet title={t(`routeRuns.outcomes.${status}.title`)} subtitle={customer.name} onClose={onClose}>
      {needsNote ? (
        <>
          <TextField control={control} name="note" label={t('common.fields.reason')} autoFocus />
          <Button
            label={t(`routeRuns.outcomes.${status}.submit`)}
            onPress={handleSubmit(({ note }) => saveOutcome('other', note))}
          />
        </>
      ) : (
        <OptionList<VisitReason>
          options={buildReasonOptions(t, status)}
          value={null}
          onSelect={(reason) => (reason === 'other' ? setNeedsNote(true) : saveOutcome(reason, null))}
        />
      )}
    </Sheet>
  );
}

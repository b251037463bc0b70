import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useFeedback } from '../../context/FeedbackContext';
import { useApproveSettlements } from '../../hooks/settlements/useSettlements';

export function BulkApprovalButton({ settlementIds }: { settlementIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const approveSettlements = useApproveSettlements();
  // A closing that arrives while the dialog is open is not approved with the others.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  async function confirmApproval(ids: string[]): Promise<void> {
    await approveSettlements(ids);
    setSelectedIds(null);
    showSuccess(t('settlements.bulkApproval.saved'));
  }

  return (
    <>
      <Button
        icon="check-all"
        label={t('settlements.bulkApproval.action', { total: settlementIds.length })}
        onPress={() => setSelectedIds(settlementIds)}
      />
      {selectedIds && (
        <ConfirmDialog
          title={t('settlements.bulkApproval.title', { total: selectedIds.length })}
          message={t('settlements.approval.withoutDifferences')}
          confirmLabel={t('settlements.approval.confirm')}
          onConfirm={() => confirmApproval(selectedIds)}
          onCancel={() => setSelectedIds(null)}
        />
      )}
    </>
  );
}

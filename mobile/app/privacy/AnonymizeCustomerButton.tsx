import type { Customer } from '@carreta/domain/models/customer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { useFeedback } from '../../context/FeedbackContext';
import { usePrivacyActions } from '../../hooks/privacy/usePrivacy';

export function AnonymizeCustomerButton({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useFeedback();
  const { anonymizeCustomer } = usePrivacyActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmAnonymization(): Promise<void> {
    const result = await anonymizeCustomer(customer.id);
    setIsConfirming(false);
    if (result.ok) {
      showSuccess(t('privacy.customer.done'));
    } else {
      showError(t(`privacy.refusals.${result.error}`));
    }
  }

  return (
    <>
      <Button
        variant="text"
        icon="account-off-outline"
        label={t('privacy.customer.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('privacy.customer.question', { name: customer.name })}
          message={`${t('privacy.customer.consequence')} ${t('privacy.irreversible')}`}
          confirmLabel={t('privacy.customer.action')}
          isDestructive
          onConfirm={confirmAnonymization}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

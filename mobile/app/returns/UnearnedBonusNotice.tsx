import type { UnearnedBonus } from '@carreta/domain/rules/promotionChecks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/cards/Banner';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { ReturnDraft } from '../../hooks/returns/useReturnDraft';

/** Warns of free goods that the customer would keep, and adds them to the return in one tap. */
export function UnearnedBonusNotice({
  bonus,
  draft,
}: {
  bonus: UnearnedBonus;
  draft: ReturnDraft;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatters();
  const { orderLineId, productName, valueCents } = bonus;
  const quantityText = formatQuantity(bonus.quantity);

  function addToReturn(): void {
    const quantity = draft.getQuantity(orderLineId, 'resaleable') + bonus.quantity;
    draft.setLine({ orderLineId, condition: 'resaleable', quantity });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="gift-outline"
        title={t('promotions.unearned.title', { quantity: quantityText })}
        message={t('promotions.unearned.message', { amount: formatMoney(valueCents), name: productName })}
      />
      <Button
        variant="tonal"
        label={t('promotions.unearned.takeBack', { quantity: quantityText })}
        onPress={addToReturn}
      />
    </>
  );
}

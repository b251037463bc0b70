import { RETURN_CONDITIONS, type ReturnCondition } from '@carreta/domain/models/creditNote';
import type { OrderLine } from '@carreta/domain/models/order';
import { isBonusLine } from '@carreta/domain/rules/orderLines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnearnedBonusNotice } from './UnearnedBonusNotice';
import { Card } from '../../components/cards/Card';
import { Stepper } from '../../components/forms/Stepper';
import { Divider } from '../../components/layout/Divider';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../hooks/core/useFormatters';
import { usePromotionFormatters } from '../../hooks/promotions/usePromotionFormatters';
import type { ReturnDraft } from '../../hooks/returns/useReturnDraft';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';

interface ReturnLineCardProps {
  line: OrderLine;
  draft: ReturnDraft;
  onEdit(condition: ReturnCondition): void;
}

export function ReturnLineCard({ line, draft, onEdit }: ReturnLineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity, formatUnitPrice } = useFormatters();
  const { formatLineName, formatLinePromotion } = usePromotionFormatters();
  const describeError = useSalesErrorText();
  const error = draft.errors.find(({ orderLineId }) => orderLineId === line.id);
  const unearnedBonus = draft.unearnedBonuses.find(({ orderLineId }) => orderLineId === line.id);
  const details = [
    isBonusLine(line)
      ? formatLinePromotion(line)
      : t('returns.sold', {
          quantity: formatQuantity(line.quantity),
          price: formatUnitPrice(line.unitPrice),
        }),
    line.returnedQuantity > 0 &&
      t('returns.returnedQuantity', { quantity: formatQuantity(line.returnedQuantity) }),
  ];
  return (
    <Card>
      <Column gap="none">
        <AppText variant="bodyStrong">{formatLineName(line)}</AppText>
        {error ? (
          <AppText variant="label" color="error" role="alert">
            {describeError(error)}
          </AppText>
        ) : (
          <AppText variant="caption" color="onSurfaceVariant">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        )}
      </Column>
      <Divider />
      {RETURN_CONDITIONS.map((condition) => (
        <Row key={condition}>
          <Column gap="none" isFlexible>
            <AppText variant="bodyMedium">{t(`returns.conditions.${condition}`)}</AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {t(`returns.conditionEffects.${condition}`)}
            </AppText>
          </Column>
          <Stepper
            name={`${formatLineName(line)} (${t(`returns.conditions.${condition}`)})`}
            quantity={draft.getQuantity(line.id, condition)}
            isInvalid={error !== undefined}
            onChange={(quantity) => draft.setLine({ orderLineId: line.id, condition, quantity })}
            onEdit={() => onEdit(condition)}
          />
        </Row>
      ))}
      {unearnedBonus && <UnearnedBonusNotice bonus={unearnedBonus} draft={draft} />}
    </Card>
  );
}

import type { StockSummary } from '@carreta/domain/rules/stockSummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/cards/Avatar';
import { Badge } from '../../../components/cards/Badge';
import { Card } from '../../../components/cards/Card';
import { Column, Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../components/text/Icon';
import { IconText } from '../../../components/text/IconText';
import { useFormatters } from '../../../hooks/core/useFormatters';

interface LocationCardProps {
  name: string;
  icon: IconName;
  badgeLabel?: string;
  detail: { icon: IconName; text: string };
  stock: StockSummary;
  onPress(): void;
}

/** A warehouse or a truck in a list. */
export function LocationCard({
  name,
  icon,
  badgeLabel,
  detail,
  stock,
  onPress,
}: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const hasStock = stock.productCount > 0;
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar icon={icon} />
        <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
          {name}
        </AppText>
        {badgeLabel ? <Badge tone="neutral" label={badgeLabel} /> : null}
      </Row>
      <Column gap="xs">
        <IconText {...detail} />
        <Row>
          <IconText
            icon="package-variant-closed"
            text={hasStock ? t('catalog.productCount', { count: stock.productCount }) : t('stock.noStock')}
            isFlexible
          />
          {hasStock && (
            <AppText variant="bodyStrong" isNumeric>
              {formatShortMoney(stock.valueCents)}
            </AppText>
          )}
        </Row>
      </Column>
    </Card>
  );
}

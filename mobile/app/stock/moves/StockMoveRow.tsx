import type { StockMoveEntry } from '@carreta/domain/api/stockMoves';
import type { StockMoveKind } from '@carreta/domain/models/stock';
import { calculateStockChange } from '@carreta/domain/rules/stockChange';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Avatar } from '../../../components/cards/Avatar';
import { Column, Row } from '../../../components/layout/Row';
import { AppText } from '../../../components/text/AppText';
import type { IconName } from '../../../components/text/Icon';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useFormatters } from '../../../hooks/core/useFormatters';
import { useQuantityFormatters } from '../../../hooks/core/useQuantityFormatters';
import type { Tone } from '../../../styles/colors';
import { spacing } from '../../../styles/tokens';

const KIND_AVATARS: Record<StockMoveKind, { icon: IconName; tone: Tone }> = {
  receive: { icon: 'tray-arrow-down', tone: 'success' },
  adjust: { icon: 'plus-minus-variant', tone: 'warning' },
  load: { icon: 'truck-plus-outline', tone: 'info' },
  unload: { icon: 'truck-minus-outline', tone: 'info' },
  transfer: { icon: 'swap-horizontal', tone: 'info' },
  sale: { icon: 'receipt-text-outline', tone: 'neutral' },
  return: { icon: 'keyboard-return', tone: 'neutral' },
  loss: { icon: 'delete-outline', tone: 'error' },
};

interface StockMoveRowProps {
  move: StockMoveEntry;
  /** The location whose gain or loss the sign shows. Null means the company. */
  locationId: string | null;
  showsProduct?: boolean;
}

function formatLocations(t: TFunction, move: StockMoveEntry): string {
  const sourceName = move.fromLocationId && (move.fromLocationName ?? t('stock.moves.otherTruck'));
  const destinationName = move.toLocationId && (move.toLocationName ?? t('stock.moves.otherTruck'));
  return [sourceName, destinationName].filter(Boolean).join(' → ');
}

function MoveSummary({ move, locationId, showsProduct }: StockMoveRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormatters();
  const { formatQuantityChange } = useQuantityFormatters();
  const change = calculateStockChange(move, locationId);
  const kindName = t(`stock.moves.kinds.${move.kind}`);
  const kindText = move.quantity < 0 ? t('stock.moves.reversal', { kind: kindName }) : kindName;
  const detailText = [showsProduct && kindText, formatLocations(t, move), move.reason]
    .filter(Boolean)
    .join(' · ');
  const hasDocument = move.orderId !== null || move.creditNoteId !== null;
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <Avatar {...KIND_AVATARS[move.kind]} />
      <Column gap="none" isFlexible>
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {showsProduct ? move.productName : kindText}
          </AppText>
          <AppText variant="bodyStrong" color={change > 0 ? 'success' : 'onSurface'} isNumeric>
            {change === 0 ? formatQuantity(move.quantity) : formatQuantityChange(change)}
          </AppText>
        </Row>
        {detailText !== '' && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={move.reason ? undefined : 2}>
            {detailText}
          </AppText>
        )}
        <Row isWrapping justify="space-between" style={styles.audit}>
          <AppText variant="small" color="onSurfaceVariant">
            {[move.userName, formatDateTime(move.occurredAt)].filter(Boolean).join(' · ')}
          </AppText>
          {move.referenceNumber !== null && (
            <AppText variant="smallStrong" color={hasDocument ? 'onPrimaryContainer' : 'onSurfaceVariant'}>
              {move.referenceNumber}
            </AppText>
          )}
        </Row>
      </Column>
    </Row>
  );
}

/** A move that came from an invoice or a credit note opens it. */
export function StockMoveRow(props: StockMoveRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { orderId, creditNoteId } = props.move;
  const summary = <MoveSummary {...props} />;
  if (orderId !== null) {
    return <Touchable onPress={() => navigation.push('InvoiceDetail', { orderId })}>{summary}</Touchable>;
  }
  if (creditNoteId !== null) {
    return (
      <Touchable onPress={() => navigation.push('CreditNoteDetail', { creditNoteId })}>{summary}</Touchable>
    );
  }
  return summary;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  audit: { rowGap: 0, marginTop: 2 },
});

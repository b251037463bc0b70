import { formatHaciendaMessage } from '@carreta/domain/ebilling/haciendaMessage';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

/** Hacienda's original text, untranslated. */
export function HaciendaMessage({ message }: { message: string | null }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (message === null) {
    return null;
  }
  return (
    <Column gap="xs" style={[styles.quote, { backgroundColor: colors.background }]}>
      <AppText variant="smallStrong" color="onSurfaceVariant">
        {t('eBilling.receipt.haciendaMessage')}
      </AppText>
      <AppText variant="small" selectable>
        {formatHaciendaMessage(message)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { padding: spacing.md, borderRadius: radius.control },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { Column, Row } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import type { StopSummary } from '../../services/entities/routeDayQueries';
import { spacing } from '../../styles/tokens';

export function NextStopCard({ stop, onSkip }: { stop: StopSummary; onSkip(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const navigation = useAppNavigation();
  return (
    <Card isEmphasized>
      <Row justify="space-between" isWrapping>
        <AppText variant="label" color="onPrimaryContainer">
          {t('routeRuns.nextStop', { number: stop.stopNumber })}
        </AppText>
        {stop.overdueCents > 0 && (
          <Badge
            tone="error"
            label={t('routeRuns.overdueAmount', { amount: formatShortMoney(stop.overdueCents) })}
          />
        )}
      </Row>
      <Column gap="none">
        <AppText variant="title" numberOfLines={2}>
          {stop.name}
        </AppText>
        {stop.address !== null && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
            {stop.address}
          </AppText>
        )}
      </Column>
      {stop.duePreorderCount > 0 && (
        <IconText
          icon="clipboard-text-clock-outline"
          text={t('routeRuns.preordersToDeliver', { count: stop.duePreorderCount })}
        />
      )}
      <Row gap="md" style={styles.buttons}>
        <View style={styles.secondaryButton}>
          <Button variant="tonal" label={t('routeRuns.skip')} onPress={onSkip} />
        </View>
        <View style={styles.primaryButton}>
          <Button
            label={t('routeRuns.startVisit')}
            onPress={() => navigation.navigate('Visit', { customerId: stop.id })}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.xs },
  secondaryButton: { flex: 2 },
  primaryButton: { flex: 3 },
});

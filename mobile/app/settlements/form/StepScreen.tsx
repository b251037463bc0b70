import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../../../components/buttons/Button';
import { Column, Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { AppText } from '../../../components/text/AppText';
import type { SettlementFormState } from '../../../hooks/settlements/useSettlementForm';
import { useColors } from '../../../styles/theme';
import { radius, SCREEN_MARGIN, spacing } from '../../../styles/tokens';
import { formatAssignment } from '../../routeRuns/formatAssignment';

export interface StepProps {
  form: SettlementFormState;
}

/** The header, step indicator and primary button that the closing steps share. */
export function StepScreen({
  form: { preview, steps, currentStep },
  action,
  children,
}: PropsWithChildren<StepProps & { action: ButtonAction }>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const currentIndex = steps.indexOf(currentStep);
  return (
    <Screen
      title={t('settlements.form.title')}
      subtitle={formatAssignment(t, preview)}
      footer={<Button {...action} />}
    >
      <Row
        gap="xs"
        accessible
        role="progressbar"
        aria-label={t(`settlements.form.steps.${currentStep}`)}
        aria-valuemin={0}
        aria-valuemax={steps.length}
        aria-valuenow={currentIndex + 1}
        style={styles.steps}
      >
        {steps.map((step, index) => (
          <Column key={step} gap="xs" isFlexible>
            <View
              style={[
                styles.bar,
                { backgroundColor: index <= currentIndex ? colors.primary : colors.outlineVariant },
              ]}
            />
            <AppText
              variant="smallStrong"
              color={index <= currentIndex ? 'onPrimaryContainer' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`settlements.form.steps.${step}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  bar: { height: 4, borderRadius: radius.full },
});

import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CashStep } from './CashStep';
import { ConfirmStep } from './ConfirmStep';
import { StockStep } from './StockStep';
import { StopsStep } from './StopsStep';
import { QueryScreen } from '../../../components/layout/QueryView';
import { useAppNavigation } from '../../../hooks/core/useAppNavigation';
import { useSettlementForm } from '../../../hooks/settlements/useSettlementForm';
import { useSettlementPreview } from '../../../hooks/settlements/useSettlements';
import type { SettlementPreview } from '../../../services/queries/settlementQueries';
import type { ScreenProps } from '../../navigation/types';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

function SettlementForm({ preview }: { preview: SettlementPreview }): ReactElement {
  const navigation = useAppNavigation();
  const form = useSettlementForm(preview);
  const { steps, currentStep, countedCashCents, updateDraft } = form;
  const previousStep = steps[steps.indexOf(currentStep) - 1];

  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      updateDraft({ step: previousStep });
    } else {
      navigation.dispatch(action);
    }
  });

  if (currentStep === 'stops') {
    return <StopsStep form={form} />;
  }
  if (currentStep === 'stock') {
    return <StockStep form={form} />;
  }
  if (currentStep === 'cash' || countedCashCents === null) {
    return <CashStep form={form} />;
  }
  return <ConfirmStep form={form} countedCashCents={countedCashCents} />;
}

export function SettlementFormScreen({ route }: ScreenProps<'SettlementForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('settlements.form.title')} query={useSettlementPreview(route.params.routeRunId)}>
      {(preview) => <SettlementForm preview={preview} />}
    </QueryScreen>
  );
}

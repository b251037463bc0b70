import { getPaymentMethods } from '@carreta/domain/countries/countries';
import type { PaymentMethod } from '@carreta/domain/models/payment';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/Select';
import { useProfile } from '../../context/SessionContext';
import { recordPayment, reversePayment } from '../../services/entities/paymentService';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

export function useRecordPayment(): SessionAction<typeof recordPayment> {
  return useSessionAction(recordPayment);
}

export function useReversePayment(): SessionAction<typeof reversePayment> {
  return useSessionAction(reversePayment);
}

export function usePaymentMethodOptions(): Option<PaymentMethod>[] {
  const { t } = useTranslation();
  const { company } = useProfile();
  return getPaymentMethods(company.country).map((value) => ({
    value,
    label: t(`common.paymentMethods.${value}`),
  }));
}

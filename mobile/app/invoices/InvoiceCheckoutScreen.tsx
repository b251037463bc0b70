import { termsSchema, type Terms } from '@carreta/domain/models/order';
import { canTakeCredit } from '@carreta/domain/rules/credit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppliedPromotions } from './AppliedPromotions';
import { CreditTerms } from './CreditTerms';
import { MainTenderFields, PartialTenderFields } from './TenderFields';
import { Card } from '../../components/cards/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { TextField } from '../../components/forms/TextField';
import { QueryScreen } from '../../components/layout/QueryView';
import { Column } from '../../components/layout/Row';
import { AppText } from '../../components/text/AppText';
import { FittedText } from '../../components/text/FittedText';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import { EXACT_CASH_VALUES, type CheckoutOutput } from '../../hooks/orders/checkoutForm';
import { useCheckout } from '../../hooks/orders/useCheckout';
import { useIssueInvoice, useOrderCatalog } from '../../hooks/orders/useOrders';
import { useSalesErrorText } from '../../hooks/salesDocuments/useSalesErrorText';
import type { OrderCatalog } from '../../services/queries/orderEditorQueries';
import { FiscalIssueNotice } from '../eBilling/FiscalIssues';
import { replaceScreens } from '../navigation/replaceScreens';
import type { AppParamList, ScreenProps } from '../navigation/types';

/** The editor and the checkout, which the result replaces. */
const ORDER_SCREEN_COUNT = 2;

function InvoiceCheckout({
  catalog,
  sale,
}: {
  catalog: OrderCatalog;
  sale: AppParamList['InvoiceCheckout'];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { showError } = useFeedback();
  const navigation = useAppNavigation();
  const describeError = useSalesErrorText();
  const issueInvoice = useIssueInvoice();
  const checkout = useCheckout(catalog, sale.lines);
  const { form, values, credit, totalCents, fiscalIssues } = checkout;
  const isCreditRefused = credit !== null && credit.status !== 'within_limit' && credit.status !== 'granted';

  function changeTerms(terms: Terms): void {
    form.reset({ ...EXACT_CASH_VALUES, terms, partialTenders: values.partialTenders, note: values.note });
  }

  async function saveInvoice(payment: CheckoutOutput): Promise<void> {
    const result = await issueInvoice({ ...sale, ...payment });
    if (!result.ok) {
      showError(describeError(result.error));
      return;
    }
    navigation.dispatch(replaceScreens(ORDER_SCREEN_COUNT, 'OrderResult', { orderId: result.value }));
  }

  return (
    <FormScreen
      title={t('orders.checkout.title')}
      subtitle={catalog.customer?.name ?? t('common.walkInCustomer')}
      form={form}
      submitLabel={t('orders.checkout.submit')}
      isSubmitDisabled={isCreditRefused || fiscalIssues.length > 0}
      hasUnsavedInput={checkout.hasTypedInput}
      onSubmit={saveInvoice}
    >
      <Card>
        <Column gap="none">
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('orders.checkout.totalOfProducts', { count: sale.lines.length })}
          </AppText>
          <FittedText align="center">{formatMoney(totalCents)}</FittedText>
        </Column>
        <AppliedPromotions lines={checkout.pricedLines} />
      </Card>
      <FiscalIssueNotice issues={fiscalIssues} />
      {(credit !== null || (canTakeCredit(catalog.customer) && totalCents > 0)) && (
        <SegmentedControl
          label={t('orders.termsLabel')}
          options={termsSchema.options.map((terms) => ({ value: terms, label: t(`orders.terms.${terms}`) }))}
          value={values.terms}
          onChange={changeTerms}
        />
      )}
      {credit && <CreditTerms credit={credit} />}
      <PartialTenderFields checkout={checkout}>
        {!credit && totalCents > 0 && <MainTenderFields checkout={checkout} />}
      </PartialTenderFields>
      <TextField control={form.control} name="note" label={t('common.fields.note')} />
    </FormScreen>
  );
}

export function InvoiceCheckoutScreen({ route }: ScreenProps<'InvoiceCheckout'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t('orders.checkout.title')}
      query={useOrderCatalog(route.params)}
      skeleton="amountForm"
    >
      {(catalog) => <InvoiceCheckout catalog={catalog} sale={route.params} />}
    </QueryScreen>
  );
}

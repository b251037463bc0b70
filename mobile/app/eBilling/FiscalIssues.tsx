import type { FiscalIssue } from '@carreta/domain/ebilling/validation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { IconName } from '../../components/text/Icon';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

const SUBJECT_ICONS: Record<FiscalIssue['subject'], IconName> = {
  company: 'domain',
  customer: 'storefront-outline',
  product: 'package-variant-closed',
};

function needsAdministrator({ subject, code }: FiscalIssue): boolean {
  return subject !== 'customer' || code === 'no_credit_days';
}

/** Opens the form that corrects the issue, if the user may edit that row. */
export function FiscalIssueRow({ issue }: { issue: FiscalIssue }): ReactElement {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const openFormBySubject = {
    company: () => navigation.navigate('EBillingSetup'),
    customer: () => navigation.navigate('CustomerForm', { customerId: issue.id }),
    product: () => navigation.navigate('ProductForm', { productId: issue.id }),
  };
  return (
    <ListRow
      leading={<Avatar icon={SUBJECT_ICONS[issue.subject]} tone="warning" />}
      title={issue.name}
      subtitle={t(`eBilling.issues.${issue.code}`)}
      onPress={isAdmin || !needsAdministrator(issue) ? openFormBySubject[issue.subject] : undefined}
    />
  );
}

/** What must be corrected before a receipt can be issued. Renders nothing without issues. */
export function FiscalIssueNotice({ issues }: { issues: readonly FiscalIssue[] }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useProfile();
  if (issues.length === 0) {
    return null;
  }
  const canCorrectAll = isAdmin || !issues.some(needsAdministrator);
  return (
    <>
      <Banner
        tone="warning"
        icon="alert-outline"
        title={t('eBilling.validation.title')}
        message={canCorrectAll ? t('eBilling.validation.correct') : t('eBilling.validation.askAdministrator')}
      />
      <RowGroup>
        {issues.map((issue) => (
          <FiscalIssueRow key={issue.id} issue={issue} />
        ))}
      </RowGroup>
    </>
  );
}

import type { EBillingSettings } from '@carreta/domain/models/eBillingSettings';
import { getBusinessDate } from '@carreta/domain/utils/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArchiveSheet } from './ArchiveSheet';
import { useEBillingAttentionItems } from './useEBillingAttentionItems';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/cards/Banner';
import { Card } from '../../components/cards/Card';
import { DetailRow } from '../../components/cards/DetailRow';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Divider } from '../../components/layout/Divider';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Illustration } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFeedback } from '../../context/FeedbackContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useFormatters } from '../../hooks/core/useFormatters';
import {
  useDisableEBilling,
  useEBillingSettings,
  useReadinessIssues,
} from '../../hooks/eBilling/useEBillingSetup';
import { useEBillingAlerts } from '../../hooks/eBilling/useFiscalDocuments';

function IntroductionCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="sm" align="center">
        <Illustration icon="file-certificate-outline" />
        <AppText variant="title" align="center">
          {t('eBilling.introduction.title')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {t('eBilling.introduction.message')}
        </AppText>
      </Column>
      <Divider />
      <AppText variant="label">{t('eBilling.introduction.requirements')}</AppText>
      <IconText icon="account-key-outline" text={t('eBilling.introduction.user')} />
      <IconText icon="key-outline" text={t('eBilling.introduction.certificate')} />
    </Card>
  );
}

function StatusCard({ settings }: { settings: EBillingSettings }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { company } = useProfile();
  const { environment, certificateExpiresAt } = settings;
  const isSandbox = environment === 'sandbox';
  return (
    <Card>
      <Row gap="md">
        <Avatar
          icon={isSandbox ? 'flask-outline' : 'check-decagram-outline'}
          tone={isSandbox ? 'warning' : 'success'}
          size={52}
        />
        <Column gap="none" isFlexible>
          <AppText variant="title">{t(`eBilling.overview.${environment}`)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {company.legalName ?? company.name}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <DetailRow label={t('common.fields.taxId')} value={company.taxId} />
      <DetailRow label={t('eBilling.setup.activityCode')} value={company.activityCode ?? t('common.none')} />
      <DetailRow
        label={t('eBilling.overview.certificateExpiry')}
        value={formatFullDate(getBusinessDate(certificateExpiresAt, company.timeZone))}
      />
    </Card>
  );
}

function MenuRows({ isEnabled, hasSettings }: { isEnabled: boolean; hasSettings: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const issues = useReadinessIssues().data;
  const alerts = useEBillingAlerts();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <RowGroup>
        {hasSettings && (
          <ListRow
            icon="file-certificate-outline"
            title={t('eBilling.list.title')}
            subtitle={alerts && t('eBilling.overview.pending', { count: alerts.pendingCount })}
            onPress={() => navigation.navigate('FiscalDocumentList', { filter: 'all' })}
          />
        )}
        <ListRow
          icon="clipboard-check-outline"
          title={t('eBilling.readiness.title')}
          subtitle={issues && t('eBilling.readiness.summary', { count: issues.length })}
          subtitleColor={issues?.length ? 'error' : undefined}
          onPress={() => navigation.navigate('EBillingReadiness')}
        />
        {hasSettings && (
          <ListRow
            icon="folder-zip-outline"
            title={t('eBilling.archive.title')}
            subtitle={t('eBilling.archive.subtitle')}
            onPress={() => setIsExporting(true)}
          />
        )}
        {isEnabled && (
          <ListRow
            icon="key-outline"
            title={t('eBilling.setup.title')}
            subtitle={t('eBilling.setup.subtitle')}
            onPress={() => navigation.navigate('EBillingSetup')}
          />
        )}
      </RowGroup>
      {isExporting && <ArchiveSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}

function DisableButton(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const disableEBilling = useDisableEBilling();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDisable(): Promise<void> {
    await disableEBilling();
    setIsConfirming(false);
    showSuccess(t('eBilling.disable.done'));
  }

  return (
    <>
      <Button
        variant="dangerTonal"
        icon="power"
        label={t('eBilling.disable.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('eBilling.disable.title')}
          message={t('eBilling.disable.message')}
          confirmLabel={t('eBilling.disable.action')}
          isDestructive
          onConfirm={confirmDisable}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function EBillingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isEnabled = useProfile().company.eBillingEnabledAt !== null;
  const attentionItems = useEBillingAttentionItems();
  return (
    <Screen
      title={t('eBilling.title')}
      footer={
        !isEnabled && (
          <Button
            label={t('eBilling.introduction.action')}
            onPress={() => navigation.navigate('EBillingSetup')}
          />
        )
      }
    >
      <QueryView query={useEBillingSettings()}>
        {(settings) => (
          <RefreshableContent>
            {isEnabled && settings ? <StatusCard settings={settings} /> : <IntroductionCard />}
            {attentionItems.map(({ icon, tone, title, subtitle, onPress }) => (
              <Banner
                key={title}
                icon={icon}
                tone={tone}
                title={title}
                message={subtitle}
                onPress={onPress}
              />
            ))}
            <MenuRows isEnabled={isEnabled} hasSettings={settings !== null} />
            {isEnabled && <DisableButton />}
          </RefreshableContent>
        )}
      </QueryView>
    </Screen>
  );
}

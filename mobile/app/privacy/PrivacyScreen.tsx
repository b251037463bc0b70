import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactCard } from './FactCard';
import { Button } from '../../components/buttons/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useProfile } from '../../context/SessionContext';
import { usePrivacyActions } from '../../hooks/privacy/usePrivacy';

const TOPICS = [
  { name: 'account', icon: 'account-outline' },
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'business', icon: 'storefront-outline' },
  { name: 'receipts', icon: 'file-certificate-outline' },
  { name: 'sharing', icon: 'shield-check-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { company, isAdmin } = useProfile();
  const { exportCompany } = usePrivacyActions();
  const topics = TOPICS.filter(({ name }) => name !== 'receipts' || company.country === 'CR');
  return (
    <Screen title={t('privacy.title')}>
      <ScrollContent>
        {topics.map(({ name, icon }) => (
          <FactCard
            key={name}
            icon={icon}
            title={t(`privacy.topics.${name}.title`)}
            text={t(`privacy.topics.${name}.text`)}
          />
        ))}
        {isAdmin && (
          <Button
            variant="tonal"
            icon="download-outline"
            label={t('privacy.export')}
            onPress={exportCompany}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

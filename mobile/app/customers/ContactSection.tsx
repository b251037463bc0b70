import type { Customer } from '@carreta/domain/models/customer';
import { hasCoordinates } from '@carreta/domain/rules/coordinates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { useOpenDirections } from '../../hooks/maps/useMaps';
import { buildPhoneUrl } from '../../utils/phoneUrl';

export function ContactSection({ customer }: { customer: Customer }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const openDirections = useOpenDirections();
  const { phone, email, address, taxIdType, taxIdNumber, legalName } = customer;
  if (!phone && !email && !address && !taxIdNumber && !hasCoordinates(customer)) {
    return null;
  }
  return (
    <Section title={t('customers.contact')}>
      <RowGroup>
        {phone !== null && (
          <ListRow icon="phone-outline" title={phone} onPress={() => openUrl(buildPhoneUrl(phone))} />
        )}
        {email !== null && (
          <ListRow icon="email-outline" title={email} onPress={() => openUrl(`mailto:${email}`)} />
        )}
        {address !== null && <ListRow icon="map-marker-outline" title={address} />}
        {hasCoordinates(customer) && (
          <ListRow
            icon="navigation-variant-outline"
            title={t('tracking.directions')}
            subtitle={t('tracking.directionsHint')}
            onPress={() => openDirections(customer)}
          />
        )}
        {taxIdType !== null && taxIdNumber !== null && (
          <ListRow
            icon="card-account-details-outline"
            title={taxIdNumber}
            subtitle={legalName ?? t(`common.taxIdTypes.${taxIdType}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

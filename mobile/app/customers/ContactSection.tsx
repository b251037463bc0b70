import type { Customer } from '@carreta/domain/models/customer';
import { hasCoordinates } from '@carreta/domain/utils/coordinates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useOpenUrl } from '../../hooks/core/useOpenUrl';
import { useOpenDirections } from '../../hooks/maps/useMaps';
import { buildPhoneUrl } from '../../utils/phoneUrl';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

export function ContactSection({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openUrl = useOpenUrl();
  const openDirections = useOpenDirections();
  const { phone, email, address, taxIdType, taxIdNumber, legalName } = customer;
  const isEmpty = !phone && !email && !address && !hasCoordinates(customer);
  return (
    <Section title={t('customers.contact')}>
      <RowGroup>
        {isEmpty && (
          <ListRow
            icon="phone-plus-outline"
            title={t('customers.addContact')}
            onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
          />
        )}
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

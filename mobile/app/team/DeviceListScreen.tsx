import type { Device } from '@carreta/domain/api/devices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Badge } from '../../components/cards/Badge';
import { Card } from '../../components/cards/Card';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryView } from '../../components/layout/QueryView';
import { Column, Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { AppText } from '../../components/text/AppText';
import { IconText } from '../../components/text/IconText';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useDevices, useRevokeDevice } from '../../hooks/team/useDevices';

function DeviceCard({ device, onRevoke }: { device: Device; onRevoke(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { deviceNumber, name, userName, lastUsedAt, revokedAt, isCurrent } = device;
  const lastUse =
    lastUsedAt === null
      ? t('team.devices.signedOut')
      : t('team.devices.lastUsed', { time: formatDateTime(lastUsedAt) });
  return (
    <Card>
      <Column gap="xs">
        <Row>
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {userName}
          </AppText>
          {isCurrent && <Badge tone="info" label={t('team.devices.current')} />}
          {revokedAt !== null && <Badge tone="error" label={t('team.devices.revoked')} />}
          {!isCurrent && revokedAt === null && (
            <LinkButton label={t('team.devices.revoke')} onPress={onRevoke} />
          )}
        </Row>
        <IconText
          icon="cellphone"
          text={[name, t('team.devices.number', { deviceNumber })].filter(Boolean).join(' · ')}
        />
        <IconText icon="clock-outline" text={lastUse} />
      </Column>
    </Card>
  );
}

export function DeviceListScreen(): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const revokeDevice = useRevokeDevice();
  const [selectedDevice, setSelectedDevice] = useState<Device | null>(null);

  async function confirmRevocation({ deviceNumber }: Device): Promise<void> {
    await revokeDevice(deviceNumber);
    setSelectedDevice(null);
    showSuccess(t('team.devices.revokedMessage'));
  }

  return (
    <Screen title={t('team.devices.title')} subtitle={t('team.devices.subtitle')}>
      <QueryView query={useDevices()} skeleton="cards">
        {(devices) => (
          <VirtualList
            items={devices.map((device) => ({ ...device, id: String(device.deviceNumber) }))}
            layout="cards"
            renderItem={(device) => <DeviceCard device={device} onRevoke={() => setSelectedDevice(device)} />}
            emptyState={null}
          />
        )}
      </QueryView>
      {selectedDevice && (
        <ConfirmDialog
          title={t('team.devices.revokeTitle', {
            deviceNumber: selectedDevice.deviceNumber,
            name: selectedDevice.userName,
          })}
          message={t('team.devices.revokeConsequence')}
          confirmLabel={t('team.devices.revoke')}
          isDestructive
          onConfirm={() => confirmRevocation(selectedDevice)}
          onCancel={() => setSelectedDevice(null)}
        />
      )}
    </Screen>
  );
}

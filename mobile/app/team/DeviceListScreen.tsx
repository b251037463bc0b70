import type { Device } from '@carreta/domain/api/devices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/buttons/LinkButton';
import { Avatar } from '../../components/cards/Avatar';
import { SummaryCard } from '../../components/cards/SummaryCard';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../hooks/core/useFormatters';
import { useIsNarrowLayout } from '../../hooks/core/useIsNarrowLayout';
import { useDevices, useRevokeDevice } from '../../hooks/team/useDevices';

const MIN_WIDTH_WITH_ICON = 380;
/** In the order of the list's sections. */
const STATUSES = ['current', 'signedIn', 'signedOut', 'revoked'] as const;
const STATUS_TONES = {
  current: 'success',
  signedIn: 'info',
  signedOut: 'neutral',
  revoked: 'error',
} as const;

function getStatus({ isCurrent, revokedAt, lastUsedAt }: Device): (typeof STATUSES)[number] {
  if (revokedAt !== null) {
    return 'revoked';
  }
  if (isCurrent) {
    return 'current';
  }
  return lastUsedAt === null ? 'signedOut' : 'signedIn';
}

function DeviceRow({ device, onRevoke }: { device: Device; onRevoke(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isNarrow = useIsNarrowLayout(MIN_WIDTH_WITH_ICON);
  const { deviceNumber, name, userName, lastUsedAt, revokedAt, isCurrent } = device;
  const details = [
    [t('team.devices.number', { deviceNumber }), name].filter(Boolean).join(' · '),
    lastUsedAt && t('team.devices.lastUsed', { time: formatDateTime(lastUsedAt) }),
  ];
  return (
    <ListRow
      leading={
        !isNarrow && (
          <Avatar
            icon={revokedAt === null ? 'cellphone' : 'cellphone-lock'}
            tone={STATUS_TONES[getStatus(device)]}
          />
        )
      }
      title={userName}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        !isCurrent && revokedAt === null && <LinkButton label={t('team.devices.revoke')} onPress={onRevoke} />
      }
    />
  );
}

function DeviceList({
  devices,
  onRevoke,
}: {
  devices: readonly Device[];
  onRevoke(device: Device): void;
}): ReactElement {
  const { t } = useTranslation();
  const signedInCount = devices.filter((device) =>
    ['current', 'signedIn'].includes(getStatus(device)),
  ).length;
  const sortedDevices = STATUSES.flatMap((status) =>
    devices.filter((device) => getStatus(device) === status),
  );
  return (
    <VirtualList
      items={sortedDevices.map((device) => ({ ...device, id: String(device.deviceNumber) }))}
      header={
        <SummaryCard
          label={t('team.devices.withAccess')}
          value={t('team.devices.count', { count: signedInCount })}
          caption={t('team.devices.hint')}
        />
      }
      getSectionTitle={(device) => t(`team.devices.sections.${getStatus(device)}`)}
      renderItem={(device) => <DeviceRow device={device} onRevoke={() => onRevoke(device)} />}
      emptyState={null}
    />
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
    <Screen title={t('team.devices.title')}>
      <QueryView query={useDevices()}>
        {(devices) => <DeviceList devices={devices} onRevoke={setSelectedDevice} />}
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

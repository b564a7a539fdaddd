import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  ListRow,
  Pill,
  RowGroup,
  useSheets,
} from '../../components';
import { useClockSkewText } from '../../hooks/useClockSkewText';
import { useSetDeviceRevocationMutation } from '../../store/officerQueries';
import { useOfficerText } from './useOfficerText';
import { useOnlineEdit } from './useOnlineEdit';

function DeviceRow({ device }) {
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const reportEdit = useOnlineEdit();
  const { formatLastSync } = useOfficerText();
  const formatClockSkew = useClockSkewText();
  const [setDeviceRevocation] = useSetDeviceRevocationMutation();
  const isRevoked = Boolean(device.revokedAt);
  const action = isRevoked ? 'reinstate' : 'revoke';

  async function toggleRevocation() {
    const isConfirmed = await sheets.confirm({
      icon: 'phone-portrait-outline',
      title: t(`${action}.title`, { model: device.model }),
      message: t(`${action}.message`, { lastSync: formatLastSync(device) }),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: !isRevoked,
    });
    if (isConfirmed) {
      await reportEdit(
        setDeviceRevocation({ id: device.id, isRevoked: !isRevoked }),
        () => t(`${action}.done`),
      );
    }
  }

  const details = [
    `${device.systemName} ${device.systemVersion} · Aplomb ${device.appVersion}`,
    formatLastSync(device),
    device.clockSkewSeconds && formatClockSkew(device.clockSkewSeconds),
  ];
  return (
    <ListRow
      icon="phone-portrait-outline"
      tone={isRevoked ? 'neutral' : 'primary'}
      title={device.model}
      subtitle={details.filter(Boolean).join('\n')}
      accessory={
        isRevoked && (
          <Pill tone="danger" icon="ban" label={t('devices.revoked')} />
        )
      }
      onPress={toggleRevocation}
    />
  );
}

export function DevicesCard({ devices }) {
  const { t } = useTranslation('officer');
  return (
    <Card title={t('devices.title')}>
      <AppText variant="secondary">
        {t(devices.length === 0 ? 'devices.empty' : 'devices.hint')}
      </AppText>
      {devices.length > 0 && (
        <RowGroup>
          {devices.map(device => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </RowGroup>
      )}
    </Card>
  );
}

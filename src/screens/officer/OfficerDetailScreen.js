import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  Button,
  Card,
  DetailRow,
  ListRow,
  QueryContent,
  RefreshFailureBanner,
  RowCard,
  RowGroup,
  Screen,
  ScrollContent,
  useSheets,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { joinDetails } from '../../i18n/joinDetails';
import {
  useResendInvitationMutation,
  useUpdateOfficerMutation,
} from '../../store/officerQueries';
import { DevicesCard } from './DevicesCard';
import { getOfficerStatus } from './officerStatus';
import { OfficerStatusPill } from './OfficerStatusPill';
import { useOfficer } from './useOfficer';
import { useOfficerText } from './useOfficerText';
import { useOnlineEdit } from './useOnlineEdit';

function InvitationBanner({ officer }) {
  const { t } = useTranslation('officer');
  const reportEdit = useOnlineEdit();
  const [resendInvitation] = useResendInvitationMutation();
  return (
    <Banner
      tone="warning"
      icon="mail-outline"
      title={t('detail.notSignedIn')}
      message={t('detail.resendInvitation')}
      onPress={() =>
        reportEdit(resendInvitation(officer.id), () =>
          t('invitationSent', { email: officer.email }),
        )
      }
    />
  );
}

function ActivationButton({ officer }) {
  const { t } = useTranslation('officer');
  const sheets = useSheets();
  const reportEdit = useOnlineEdit();
  const { formatLastSync } = useOfficerText();
  const [updateOfficer, { isLoading }] = useUpdateOfficerMutation();
  const action = officer.active ? 'deactivate' : 'reactivate';

  async function toggleActivation() {
    const isConfirmed = await sheets.confirm({
      icon: officer.active ? 'person-remove-outline' : 'person-add-outline',
      title: t(`${action}.title`, { name: officer.fullName }),
      message: t(`${action}.message`, { lastSync: formatLastSync(officer) }),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: officer.active,
    });
    if (isConfirmed) {
      await reportEdit(
        updateOfficer({ ...officer, active: !officer.active }),
        () => t(`${action}.done`),
      );
    }
  }

  return (
    <Button
      variant="outline"
      tone={officer.active ? 'danger' : 'primary'}
      label={t(`${action}.button`)}
      isLoading={isLoading}
      onPress={toggleActivation}
    />
  );
}

function OfficerDetails({ officer, onRefresh }) {
  const { t } = useTranslation('officer');
  const navigation = useNavigation();
  const { formatLastSync } = useOfficerText();
  const needsTransfer = !officer.active && officer.assignedPropertyCount > 0;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <Card>
        <ListRow
          leading={<Avatar fullName={officer.fullName} size={40} />}
          title={officer.fullName}
          subtitle={formatLastSync(officer)}
          accessory={<OfficerStatusPill officer={officer} />}
        />
        <RowGroup>
          <DetailRow
            label={t('fields.role')}
            value={t(`common:roles.${officer.role}`)}
          />
          <DetailRow label={t('fields.badgeNo')} value={officer.badgeNo} />
          <DetailRow label={t('fields.email')} value={officer.email} />
        </RowGroup>
      </Card>
      {getOfficerStatus(officer) === 'invited' && (
        <InvitationBanner officer={officer} />
      )}
      <RowCard
        icon="business-outline"
        tone={needsTransfer ? 'warning' : 'primary'}
        title={t('properties.title')}
        subtitle={joinDetails(
          t('propertyCount', { count: officer.assignedPropertyCount }),
          needsTransfer && t('properties.toMove'),
        )}
        onPress={() =>
          navigation.navigate('OfficerProperties', { officerId: officer.id })
        }
      />
      <DevicesCard devices={officer.devices} />
      <ActivationButton officer={officer} />
    </ScrollContent>
  );
}

export function OfficerDetailScreen({ navigation, route }) {
  const { t } = useTranslation('officer');
  const { officerId } = route.params;
  const query = useOfficer(officerId);
  useRefetchOnFocus(query);
  const editAction = {
    icon: 'create-outline',
    label: t('common:actions.edit'),
    onPress: () => navigation.navigate('OfficerForm', { officerId }),
  };

  return (
    <Screen title={t('detail.title')} actions={query.data ? [editAction] : []}>
      {query.data && query.isError && (
        <RefreshFailureBanner onRetry={query.refetch} />
      )}
      <QueryContent query={query}>
        {officer => (
          <OfficerDetails officer={officer} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}

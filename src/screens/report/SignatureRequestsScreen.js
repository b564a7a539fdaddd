import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, List, ListRow, Screen } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { joinDetails } from '../../i18n/joinDetails';
import { RequestStatusPill } from './RequestStatusPill';
import { useSignatureRequestList } from './useSignatureRequestList';

export function SignatureRequestsScreen({ navigation }) {
  const { t } = useTranslation('report');
  const { formatDayAndMonth } = useFormatters();
  const { syncNow } = useSyncStatus();
  const { canSign, requests, awaitingRequests, error } =
    useSignatureRequestList();
  const sortedRequests = requests && [
    ...new Set([...awaitingRequests, ...requests]),
  ];

  return (
    <Screen title={t(canSign ? 'requests.toSign' : 'requests.sent')}>
      <List
        items={sortedRequests}
        error={error}
        onRefresh={syncNow}
        empty={{
          icon: 'create-outline',
          title: t('requests.emptyTitle'),
          message: t(
            canSign
              ? 'requests.emptyMessageForSigner'
              : 'requests.emptyMessageForAuthor',
          ),
        }}
        renderItem={request => (
          <Card
            onPress={() =>
              navigation.navigate('SignatureRequest', { requestId: request.id })
            }
          >
            <ListRow
              icon="document-text-outline"
              title={request.snapshot.address}
              subtitle={joinDetails(
                formatDayAndMonth(request.requestedAt),
                request.officer.fullName,
              )}
              accessory={<RequestStatusPill request={request} />}
              style={styles.row}
            />
            <AppText variant="secondary" numberOfLines={2}>
              {request.findings}
            </AppText>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 0 } });

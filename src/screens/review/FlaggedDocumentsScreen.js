import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, PagedList, Pill, PillRow, Screen } from '../../components';
import { useClockSkewText } from '../../hooks/useClockSkewText';
import {
  useDocumentPagesInfiniteQuery,
  useOfficersQuery,
} from '../../store/listQueries';
import { ServerDocumentCard } from './ServerDocumentCard';

/** One banner for each device in use whose clock was off at its last sync. */
function SkewedDeviceBanners() {
  const navigation = useNavigation();
  const formatClockSkew = useClockSkewText();
  const { data: officers = [] } = useOfficersQuery();

  return officers.flatMap(officer =>
    officer.devices
      .filter(
        device =>
          officer.active && device.clockSkewSeconds && !device.revokedAt,
      )
      .map(device => (
        <Banner
          key={device.id}
          tone="warning"
          icon="time-outline"
          title={formatClockSkew(device.clockSkewSeconds)}
          message={`${officer.fullName} · ${device.model}`}
          onPress={() =>
            navigation.navigate('OfficerDetail', { officerId: officer.id })
          }
        />
      )),
  );
}

export function FlaggedDocumentsScreen() {
  const { t } = useTranslation('review');
  const query = useDocumentPagesInfiniteQuery({ flagged: true });

  return (
    <Screen title={t('flagged.title')}>
      <PagedList
        query={query}
        header={<SkewedDeviceBanners />}
        empty={{
          icon: 'flag-outline',
          tone: 'success',
          title: t('flagged.emptyTitle'),
          message: t('flagged.emptyMessage'),
        }}
        renderItem={document => (
          <ServerDocumentCard
            document={document}
            tone="warning"
            accessory={
              <PillRow>
                {document.flags.map(flag => (
                  <Pill
                    key={flag}
                    tone="warning"
                    icon="flag"
                    label={t(`flags.${flag}.title`)}
                  />
                ))}
              </PillRow>
            }
          />
        )}
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  DetailRow,
  IconButton,
  ProgressBar,
  RowGroup,
  useSheets,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme';

const COORDINATE_DECIMAL_COUNT = 5;

function CallButton({ phoneNumber }) {
  const { t } = useTranslation('property');
  const { links } = useServices();
  const sheets = useSheets();
  const callNumber = () =>
    links.openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
      sheets.showFailure({
        icon: 'call-outline',
        title: t('call.failedTitle'),
        message: t('call.failedMessage', { phoneNumber }),
      }),
    );
  return (
    <IconButton
      icon="call-outline"
      label={t('call.action', { phoneNumber })}
      onPress={callNumber}
      style={styles.callButton}
    />
  );
}

export function PropertyFactsCard({ property }) {
  const { t } = useTranslation('property');
  const { formatPercent, formatSurface } = useFormatters();
  const {
    developerName,
    lat,
    lon,
    ownerPhone,
    parcelRef,
    progressPct,
    surfaceM2,
    zone,
  } = property;
  const details = joinDetails(
    parcelRef && t('parcel', { parcelRef }),
    zone && t('zone', { zone }),
    surfaceM2 !== undefined && formatSurface(surfaceM2),
  );
  const coordinates =
    lat === undefined
      ? t('unpinned')
      : [lat, lon]
          .map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT))
          .join(', ');
  return (
    <Card>
      <View>
        <AppText role="heading" variant="pageTitle">
          {property.address}
        </AppText>
        {Boolean(details) && <AppText variant="secondary">{details}</AppText>}
        <AppText variant="secondary">{coordinates}</AppText>
      </View>
      {Boolean(property.description) && (
        <AppText>{property.description}</AppText>
      )}
      {progressPct !== undefined && (
        <View style={styles.progress}>
          <ProgressBar
            fraction={progressPct / 100}
            label={t('fields.progressPct')}
            style={styles.progressBar}
          />
          <AppText variant="secondaryStrong" color="textSecondary">
            {t('progress', { percent: formatPercent(progressPct) })}
          </AppText>
        </View>
      )}
      <RowGroup>
        {surfaceM2 === undefined && <DetailRow label={t('fields.surfaceM2')} />}
        <DetailRow label={t('fields.ownerName')} value={property.ownerName} />
        {Boolean(ownerPhone) && (
          <DetailRow
            label={t('phone')}
            value={ownerPhone}
            accessory={<CallButton phoneNumber={ownerPhone} />}
          />
        )}
        {Boolean(developerName) && (
          <DetailRow label={t('fields.developerName')} value={developerName} />
        )}
      </RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressBar: { flex: 1 },
  // The touch target overflows the row instead of enlarging it.
  callButton: { margin: -14 },
});

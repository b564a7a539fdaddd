import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, DetailRow, RowGroup, Sheet } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { getActionLabel } from './auditActions';

const COORDINATE_DIGIT_COUNT = 5;

/** Spaces let the 64 digits wrap, and make two hashes easier to compare. */
const formatHash = hash => hash.match(/.{8}/g).join(' ');

/** @param {{entry: import('../../api/schema.gen').components['schemas']['AuditEntry']}} props */
export function AuditEntrySheet({ entry, onClose }) {
  const { t } = useTranslation('audit');
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const { device, lat, lon, propertyId } = entry;
  const details = [
    ['record', entry.entityLabel],
    ['property', entry.address],
    ['time', formatDateTime(entry.at)],
    ['officer', entry.officerName ?? t('entry.noOfficer')],
    [
      'device',
      device &&
        `${device.model} · ${device.systemName} ${device.systemVersion}`,
    ],
    [
      'position',
      lat !== undefined &&
        [lat, lon]
          .map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT))
          .join(', '),
    ],
  ].filter(([, value]) => value);

  const hasDocument =
    entry.entityType === 'document' && entry.action !== 'refused';

  const openDocument = () =>
    navigation.navigate('DocumentPreview', { documentId: entry.entityId });
  const openProperty = () =>
    navigation.navigate('PropertyDetail', { propertyId });

  function closeSheet(openRecord) {
    onClose();
    openRecord?.();
  }

  return (
    <Sheet
      title={getActionLabel(t, `${entry.entityType}.${entry.action}`)}
      onClose={closeSheet}
    >
      {close => (
        <>
          <RowGroup>
            {details.map(([name, value]) => (
              <DetailRow key={name} label={t(`entry.${name}`)} value={value} />
            ))}
          </RowGroup>
          <AppText selectable variant="secondary">
            {t('entry.hash', { hash: formatHash(entry.hash) })}
          </AppText>
          {hasDocument && (
            <Button
              variant="outline"
              icon="document-text-outline"
              label={t('entry.openDocument')}
              onPress={() => close(openDocument)}
            />
          )}
          {propertyId && (
            <Button
              variant="outline"
              icon="business-outline"
              label={t('entry.openProperty')}
              onPress={() => close(openProperty)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  DOCUMENT_TYPE_ICONS,
  List,
  ListRow,
  RowGroup,
  SectionTitle,
} from '../../components';
import { getDisplayNumber } from '../../domain/documentTypes';
import { usePosition } from '../../hooks/usePosition';
import { joinDetails } from '../../i18n/joinDetails';
import { useSearchQuery } from '../../store/localQueries';
import { PropertyCard } from '../property/PropertyCard';
import { addDistances } from './distances';
import { DownloadNotice } from './DownloadNotice';

function DocumentCard({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <RowGroup isFirst>
        <ListRow
          icon={DOCUMENT_TYPE_ICONS[document.type]}
          title={getDisplayNumber(document)}
          subtitle={joinDetails(
            t(`documentTypes.${document.type}`),
            document.snapshot.address,
          )}
          onPress={() =>
            navigation.navigate('DocumentPreview', { documentId: document.id })
          }
        />
      </RowGroup>
    </Card>
  );
}

function createSection(type, records) {
  const rows = records.map(record => ({ id: record.id, type, record }));
  return rows.length > 0 ? [{ id: type, type: 'title' }, ...rows] : [];
}

export function SearchResults({ searchText }) {
  const { t } = useTranslation('home');
  const { position } = usePosition();
  const { data, error, refetch } = useSearchQuery(searchText);
  const rows = useMemo(
    () =>
      data && [
        ...createSection('property', addDistances(data.properties, position)),
        ...createSection('document', data.documents),
      ],
    [data, position],
  );

  function renderRow({ id, type, record }) {
    if (type === 'title') {
      return <SectionTitle>{t(`results.${id}`)}</SectionTitle>;
    }
    return type === 'property' ? (
      <PropertyCard property={record} />
    ) : (
      <DocumentCard document={record} />
    );
  }

  return (
    <List
      items={rows}
      renderItem={renderRow}
      getItemType={row => row.type}
      searchText={searchText}
      error={error}
      onRetry={refetch}
      header={<DownloadNotice />}
    />
  );
}

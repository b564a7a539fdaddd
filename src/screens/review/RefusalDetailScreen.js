import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Card,
  DetailRow,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useProblemMessage } from '../../hooks/useProblemMessage';

const TEXT_FIELDS = [
  'recipientName',
  'reasonText',
  'observations',
  'attendees',
  'findings',
];

/** Shows `route.params.refusal`. Its `content` failed validation, so no member's type is assumed. */
export function RefusalDetailScreen({ navigation, route }) {
  const { refusal } = route.params;
  const { type, content, propertyId } = refusal;
  const { t } = useTranslation('review');
  const { formatDateTime } = useFormatters();
  const getProblemMessage = useProblemMessage();
  const filledFields = TEXT_FIELDS.filter(
    field => typeof content[field] === 'string' && content[field] !== '',
  );

  return (
    <Screen
      title={refusal.provisionalNumber ?? t('refusals.noNumber')}
      footer={
        propertyId && (
          <Button
            icon="business-outline"
            label={t('refusals.openProperty')}
            onPress={() =>
              navigation.navigate('PropertyDetail', { propertyId })
            }
          />
        )
      }
    >
      <ScrollContent>
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('refusals.refused')}
          message={t('refusals.consequence')}
        />
        <Card title={t('refusals.cause')}>
          <AppText>{getProblemMessage(refusal)}</AppText>
        </Card>
        <Card>
          <RowGroup isFirst>
            <DetailRow
              label={t('refusals.type')}
              value={type && t(`common:documentTypes.${type}`)}
            />
            <DetailRow label={t('refusals.site')} value={refusal.address} />
            <DetailRow
              label={t('refusals.officer')}
              value={refusal.officer.fullName}
            />
            <DetailRow
              label={t('refusals.refusedAt')}
              value={formatDateTime(refusal.refusedAt)}
            />
          </RowGroup>
        </Card>
        {filledFields.map(field => (
          <Card key={field} title={t(`refusals.fields.${field}`)}>
            <AppText>{content[field]}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Card, ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const ITEMS = [
  {
    name: 'overdueSummonses',
    route: 'OverdueSummonses',
    icon: 'alarm-outline',
    tone: 'danger',
  },
  {
    name: 'reportsToReview',
    route: 'ReviewQueue',
    icon: 'ribbon-outline',
    tone: 'primary',
  },
  {
    name: 'reportedSites',
    route: 'ReportedSites',
    icon: 'location-outline',
    tone: 'warning',
  },
  {
    name: 'refusals',
    route: 'Refusals',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
  {
    name: 'flaggedDocuments',
    route: 'FlaggedDocuments',
    icon: 'flag-outline',
    tone: 'warning',
  },
  {
    name: 'unpinnedProperties',
    route: 'UnpinnedProperties',
    icon: 'pin-outline',
    tone: 'primary',
  },
];

/** Items with nothing waiting stay listed, last, because they also lead to older records. */
export function AttentionCard({ attention }) {
  const { t } = useTranslation('overview');
  const { formatDate, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const isWaiting = item => attention[item.name].count > 0;
  const items = [
    ...ITEMS.filter(isWaiting),
    ...ITEMS.filter(item => !isWaiting(item)),
  ];

  function describeItem(name) {
    const { count, oldestOn } = attention[name];
    return count > 0
      ? t(`attention.${name}.waiting`, { date: formatDate(oldestOn) })
      : t(`attention.${name}.none`);
  }

  return (
    <Card title={t('attention.title')}>
      <RowGroup>
        {items.map(item => (
          <ListRow
            key={item.name}
            icon={item.icon}
            tone={isWaiting(item) ? item.tone : 'neutral'}
            title={t(`attention.${item.name}.title`)}
            subtitle={describeItem(item.name)}
            accessory={
              isWaiting(item) && (
                <AppText variant="bodyStrong">
                  {formatNumber(attention[item.name].count)}
                </AppText>
              )
            }
            onPress={() => navigation.navigate(item.route)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

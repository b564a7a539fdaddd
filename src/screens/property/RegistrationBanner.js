import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow } from '../../components';
import { usePermission } from '../../hooks/usePermission';

/** Says that a site is reported or merged, and offers the next step. */
export function RegistrationBanner({ property }) {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const canSupervise = usePermission('supervise');
  const params = { propertyId: property.id };

  if (property.registration === 'merged') {
    return (
      <Banner
        icon="git-merge"
        title={t('merged.title')}
        message={t('merged.message')}
        onPress={() =>
          navigation.replace('PropertyDetail', {
            propertyId: property.mergedIntoId,
          })
        }
      />
    );
  }
  if (property.registration !== 'reported') {
    return null;
  }
  return (
    <>
      <Banner
        icon="flag"
        title={t('reported.title')}
        message={t('reported.message')}
      />
      {canSupervise && (
        <ButtonRow>
          <Button
            isCompact
            variant="outline"
            label={t('reported.merge')}
            onPress={() => navigation.navigate('SiteMerge', params)}
          />
          <Button
            isCompact
            label={t('reported.confirm')}
            onPress={() => navigation.navigate('PropertyForm', params)}
          />
        </ButtonRow>
      )}
    </>
  );
}

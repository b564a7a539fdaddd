import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getFormRoute } from '../../domain/documentTypes';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useDraftTypeName } from './useDraftTypeName';

/** Offers to open `draft` in place of a new form, so that work is not done twice. */
export function OtherDraftBanner({ draft }) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const typeName = useDraftTypeName(draft.type);

  return (
    <Banner
      icon="document-text"
      title={t('draft.continueOther')}
      message={joinDetails(
        draft.values.address || typeName,
        formatDateTime(draft.updatedAt),
      )}
      onPress={() =>
        navigation.replace(getFormRoute(draft.type), {
          propertyId: draft.propertyId,
          draftId: draft.id,
        })
      }
    />
  );
}

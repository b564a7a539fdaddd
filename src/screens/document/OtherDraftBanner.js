import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components';
import { getFormRoute } from '../../domain/documentTypes';
import { useDrafts } from '../../hooks/useDrafts';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/joinDetails';

/** On a new form, offers the latest other draft of the same form and property, so that work is not done twice. */
export function OtherDraftBanner({ draftId, propertyId, type }) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const routeName = getFormRoute(type);
  const otherDraft = useDrafts().find(
    draft =>
      draft.id !== draftId &&
      draft.propertyId === propertyId &&
      getFormRoute(draft.type) === routeName,
  );

  if (!otherDraft) {
    return null;
  }
  return (
    <Banner
      icon="document-text"
      title={t('draft.continueOther')}
      message={joinDetails(
        t(`common:documentTypes.${otherDraft.type}`),
        formatDateTime(otherDraft.updatedAt),
      )}
      onPress={() =>
        navigation.replace(routeName, { propertyId, draftId: otherDraft.id })
      }
    />
  );
}

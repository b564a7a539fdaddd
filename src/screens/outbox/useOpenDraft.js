import { useNavigation } from '@react-navigation/native';
import { getFormRoute } from '../../domain/documentTypes';

export function useOpenDraft() {
  const navigation = useNavigation();
  return draft =>
    navigation.navigate(getFormRoute(draft.type), {
      propertyId: draft.propertyId,
      draftId: draft.id,
    });
}

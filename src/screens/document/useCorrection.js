import { useNavigation } from '@react-navigation/native';
import { getFormRoute, getIssuePermission } from '../../domain/documentTypes';
import { isInEffect } from '../../domain/followUp';
import { useDrafts } from '../../hooks/useDrafts';
import { usePermission } from '../../hooks/usePermission';

/** `openCorrection` reopens the draft that corrects `document`, or starts one. */
export function useCorrection(document) {
  const navigation = useNavigation();
  const hasPermission = usePermission(getIssuePermission(document.type));
  const draft = useDrafts().find(
    ({ values }) => values.correctedDocumentId === document.id,
  );

  function openCorrection() {
    navigation.push(getFormRoute(document.type), {
      propertyId: document.propertyId,
      ...(draft ? { draftId: draft.id } : { correctedDocumentId: document.id }),
    });
  }

  return {
    canCorrect:
      hasPermission && isInEffect(document) && !document.correctedById,
    openCorrection,
  };
}

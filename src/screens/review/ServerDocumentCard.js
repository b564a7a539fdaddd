import { useNavigation } from '@react-navigation/native';
import { DOCUMENT_TYPE_ICONS, RowCard } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** A document of a supervisor's list, which opens it. */
export function ServerDocumentCard({ document, tone, accessory }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { address } = document.snapshot;
  return (
    <RowCard
      icon={DOCUMENT_TYPE_ICONS[document.type]}
      tone={tone}
      title={document.number}
      subtitle={`${address}\n${formatDate(document.issuedAt)} · ${document.officer.fullName}`}
      accessory={accessory}
      onPress={() =>
        navigation.navigate('DocumentPreview', { documentId: document.id })
      }
    />
  );
}

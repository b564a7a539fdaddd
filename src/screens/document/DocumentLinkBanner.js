import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components';
import { useDocumentLink } from './useDocumentLink';

/** Names a related document and opens it. It takes the argument of `useDocumentLink`. */
export function DocumentLinkBanner({ member, documentId }) {
  const navigation = useNavigation();
  const { bannerProps } = useDocumentLink({ member, documentId });

  return (
    <Banner
      {...bannerProps}
      onPress={() => navigation.push('DocumentPreview', { documentId })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Screen,
  ScrollContent,
  useSheets,
} from '../../components';
import { isInEffect } from '../../domain/followUp';
import {
  createDraftFromRequest,
  getRevisionId,
  isAwaitingRevision,
} from '../../domain/signatureRequests';
import { useActions } from '../../hooks/useActions';
import { useDraft } from '../../hooks/useDraft';
import { useProfile } from '../../hooks/useProfile';
import { useSignatureRequestQuery } from '../../store/localQueries';
import { RefusalBanner } from '../document/RefusalBanner';
import { UnavailableRecordScreen } from '../document/UnavailableRecordScreen';
import { RequestContent } from './RequestContent';
import { ReturnBanner } from './ReturnBanner';
import { SignRequestForm } from './SignRequestForm';
import { useSignatureRequestList } from './useSignatureRequestList';

function RequestBanner({ request }) {
  const { t } = useTranslation('report');

  if (!isInEffect(request)) {
    return <RefusalBanner record={request} title={t('request.refused')} />;
  }
  if (request.status === 'returned') {
    return <ReturnBanner request={request} />;
  }
  if (request.status === 'signed') {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t('request.signed')}
      />
    );
  }
  return request.syncStatus === 'pending' ? (
    <Banner
      tone="warning"
      icon="cloud-upload"
      title={t('request.unsentTitle')}
      message={t('request.unsentMessage')}
    />
  ) : (
    <Banner
      icon="paper-plane"
      title={t('requests.sent')}
      message={t('request.sentMessage')}
    />
  );
}

function ReviseButton({ request }) {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  const sheets = useSheets();
  const actions = useActions();
  const draftId = getRevisionId(request.id);
  const draft = useDraft(draftId);

  async function openDraft() {
    try {
      if (!draft) {
        await actions.saveDraft(createDraftFromRequest(request, draftId));
      }
      navigation.replace('ReportForm', {
        propertyId: request.propertyId,
        draftId,
      });
    } catch (error) {
      await sheets.showFailure({
        title: t('document:draft.saveFailed'),
        error,
      });
    }
  }

  return (
    <Button
      icon="create-outline"
      label={t('request.revise')}
      onPress={openDraft}
    />
  );
}

/** Route params: `requestId`. */
export function SignatureRequestScreen({ navigation, route }) {
  const { t } = useTranslation('report');
  const query = useSignatureRequestQuery(route.params.requestId);
  const { id: officerId } = useProfile();
  const { canSign, requests } = useSignatureRequestList();
  const request = query.data;

  if (!request) {
    return <UnavailableRecordScreen title={t('request.title')} query={query} />;
  }
  if (canSign && request.status === 'pending' && isInEffect(request)) {
    return <SignRequestForm request={request} />;
  }

  function renderMainAction() {
    if (request.status === 'signed') {
      return (
        <Button
          label={t('request.openReport')}
          onPress={() =>
            navigation.push('DocumentPreview', {
              documentId: request.documentId,
            })
          }
        />
      );
    }
    const isRevisable =
      requests && isAwaitingRevision(request, requests, officerId);
    return isRevisable && <ReviseButton request={request} />;
  }

  return (
    <Screen title={t('request.title')} footer={renderMainAction()}>
      <ScrollContent>
        <RequestBanner request={request} />
        <RequestContent request={request} />
      </ScrollContent>
    </Screen>
  );
}

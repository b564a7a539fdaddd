import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components';
import { countContradictingItems } from '../../domain/documentContent';
import { useActions } from '../../hooks/useActions';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { usePermission } from '../../hooks/usePermission';

function getFinalAction(type, canSignReport) {
  if (type === 'compliance') {
    return 'submit';
  }
  return type === 'report' && !canSignReport ? 'requestSignature' : 'issue';
}

/** Replaces the preview and the form under it with `route`, so that Back leads to no finished form. */
function replaceFormWith(route) {
  return state => {
    const { key, name } = state.routes[state.index];
    // With the same key the screen changes in place, without a transition.
    const topRoute = name === route.name ? { ...route, key } : route;
    const routes = [...state.routes.slice(0, -2), topRoute];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

/** Returns the action that ends a draft after a confirmation: Issue, Submit or Send for signature. */
export function useFinalizeDraft({ draft, content }) {
  const { t } = useTranslation('document');
  const navigation = useNavigation();
  const sheets = useSheets();
  const actions = useActions();
  const finalAction = getFinalAction(content.type, usePermission('signReport'));
  const { runTask } = useExclusiveTask();
  const [isCommitting, setIsCommitting] = useState(false);

  // The record is committed before its number arrives, and its form must not be edited meanwhile.
  usePreventRemove(isCommitting, ({ data: { action } }) => {
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });

  function askConfirmation() {
    const count = countContradictingItems(content);
    if (count > 0) {
      return sheets.confirm({
        icon: 'warning-outline',
        tone: 'warning',
        title: t('finalize.contradiction.title', { count }),
        message: `${t('finalize.contradiction.message', { count })} ${t('finalize.submit.message')}`,
        confirmLabel: t('finalize.contradiction.confirm'),
      });
    }
    return sheets.confirm({
      icon: 'lock-closed-outline',
      title: t(`finalize.${finalAction}.title`, { context: content.type }),
      message: t(`finalize.${finalAction}.message`),
      confirmLabel: t(`finalize.${finalAction}.confirm`),
    });
  }

  /** Resolves to the route that shows the new record. */
  async function commitDraft() {
    if (finalAction === 'requestSignature') {
      await actions.requestSignature({ draft, content });
      return { name: 'SignatureRequest', params: { requestId: draft.id } };
    }
    await actions.issueDocument({ draft, content });
    return { name: 'DocumentPreview', params: { documentId: draft.id } };
  }

  async function finalizeDraft() {
    if (!(await askConfirmation())) {
      return;
    }
    setIsCommitting(true);
    try {
      navigation.dispatch(replaceFormWith(await commitDraft()));
    } catch (error) {
      setIsCommitting(false);
      await sheets.showFailure({
        title: t(`finalize.${finalAction}.failed`),
        error,
        message: t('common:form.inputKept'),
      });
    }
  }

  return {
    label: t(`finalize.${finalAction}.label`),
    isCommitting,
    finalizeDraft: () => runTask(finalizeDraft),
  };
}

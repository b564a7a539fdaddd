import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  DOCUMENT_TYPE_ICONS,
  ListRow,
  RowGroup,
  ScrollContent,
} from '../../components';
import { isInEffect } from '../../domain/followUp';
import {
  canLiftSummons,
  canRecordDelivery,
  getNextStepType,
  listFollowUpTypes,
} from '../../domain/followUpActions';
import { listVersionIds } from '../../domain/sourceLinks';
import { useProfile } from '../../hooks/useProfile';
import { CASE_EVENT_ICONS } from '../caseHistory/caseAppearances';
import { TimelineRow } from '../caseHistory/TimelineRow';
import { useTimeline } from '../caseHistory/useTimeline';
import { FollowUpStatusBanner } from './FollowUpStatusBanner';

function NextStepButton({ summons, isEscalated }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const { id, propertyId } = summons;
  const nextType = getNextStepType(summons, permissions);

  if (nextType && !isEscalated) {
    return (
      <Button
        variant="outline"
        icon={DOCUMENT_TYPE_ICONS[nextType]}
        label={t(`followUp.escalate.${nextType}`)}
        onPress={() =>
          navigation.push('SummonsForm', { propertyId, escalatedSummonsId: id })
        }
      />
    );
  }
  return (
    canLiftSummons(summons, permissions) && (
      <Button
        variant="outline"
        icon={DOCUMENT_TYPE_ICONS.lifting}
        label={t('followUp.lift')}
        onPress={() =>
          navigation.push('LiftingForm', { propertyId, liftedSummonsId: id })
        }
      />
    )
  );
}

function DeliveryCard({ summons, entries }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { permissions } = useProfile();
  return (
    <Card title={t('draftTypes.deliveryAttempt')}>
      {entries.length === 0 && (
        <AppText variant="secondary">{t('delivery.none')}</AppText>
      )}
      <RowGroup>
        {entries.map(entry => (
          <TimelineRow key={entry.id} entry={entry} />
        ))}
        {canRecordDelivery(summons, permissions) && (
          <Button
            variant="text"
            isCompact
            icon="add-circle-outline"
            label={t('delivery.record')}
            onPress={() =>
              navigation.push('DeliveryAttemptForm', { documentId: summons.id })
            }
          />
        )}
      </RowGroup>
    </Card>
  );
}

function OutcomeActionsCard({ summons }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const types = listFollowUpTypes(summons, useProfile().permissions);
  return (
    types.length > 0 && (
      <Card title={t('followUp.actionsTitle')}>
        <RowGroup>
          {types.map(type => (
            <ListRow
              key={type}
              icon={CASE_EVENT_ICONS[type]}
              title={t(`followUp.actions.${type}.label`)}
              subtitle={t(`followUp.actions.${type}.description`)}
              onPress={() =>
                navigation.push('FollowUpForm', {
                  documentId: summons.id,
                  type,
                })
              }
            />
          ))}
        </RowGroup>
      </Card>
    )
  );
}

/** What has been appended to a summons, and what the officer can append. */
export function FollowUpTab({ summons }) {
  const { t } = useTranslation('case');
  const { history, entries = [] } = useTimeline(summons.propertyId);
  // A summons that was escalated and then corrected is still followed by its escalation.
  const versionIds = listVersionIds(summons, history?.documents ?? []);
  const isEscalation = subject =>
    versionIds.includes(subject.escalatedSummonsId);
  const ownEntries = entries.filter(
    ({ subject }) =>
      isEscalation(subject) ||
      [subject.documentId, subject.liftedSummonsId].includes(summons.id),
  );
  const isEscalated = entries.some(
    ({ subject }) => isEscalation(subject) && isInEffect(subject),
  );
  const isDelivery = ({ subject }) => subject.type === 'deliveryAttempt';
  const laterEntries = ownEntries.filter(entry => !isDelivery(entry));

  return (
    <ScrollContent>
      <FollowUpStatusBanner summons={summons} />
      <NextStepButton summons={summons} isEscalated={isEscalated} />
      <DeliveryCard summons={summons} entries={ownEntries.filter(isDelivery)} />
      {laterEntries.length > 0 && (
        <Card title={t('followUp.sinceIssue')}>
          <RowGroup>
            {laterEntries.map(entry => (
              <TimelineRow key={entry.id} entry={entry} />
            ))}
          </RowGroup>
        </Card>
      )}
      <OutcomeActionsCard summons={summons} />
    </ScrollContent>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, PagedList, Pill, Screen } from '../../components';
import { useDocumentPagesInfiniteQuery } from '../../store/listQueries';
import {
  COMPLIANCE_VERDICT_APPEARANCES,
  REVIEW_OUTCOME_APPEARANCES,
} from './reviewAppearances';
import { ServerDocumentCard } from './ServerDocumentCard';

const STATES = ['submitted', 'reviewed'];

function StatusPill({ document: { review, verdict } }) {
  const { t } = useTranslation('review');
  return review ? (
    <Pill
      label={t(`outcomes.${review.outcome}`)}
      {...REVIEW_OUTCOME_APPEARANCES[review.outcome]}
    />
  ) : (
    <Pill
      label={t(`common:complianceVerdicts.${verdict}`)}
      {...COMPLIANCE_VERDICT_APPEARANCES[verdict]}
    />
  );
}

export function ReviewQueueScreen() {
  const { t } = useTranslation('review');
  const [selectedState, setSelectedState] = useState('submitted');
  const query = useDocumentPagesInfiniteQuery({
    type: 'compliance',
    state: selectedState,
  });

  return (
    <Screen title={t('queue.title')}>
      <ChipRow>
        {STATES.map(state => (
          <Chip
            key={state}
            label={t(`queue.${state}.filter`)}
            isSelected={state === selectedState}
            onPress={() => setSelectedState(state)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        empty={{
          icon: 'ribbon-outline',
          title: t(`queue.${selectedState}.emptyTitle`),
          message: t(`queue.${selectedState}.emptyMessage`),
        }}
        renderItem={document => (
          <ServerDocumentCard
            document={document}
            accessory={<StatusPill document={document} />}
          />
        )}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryContent, Screen } from '../../components';
import { useRoutePlanQuery } from '../../store/mapQueries';
import { RoutePlanView } from './RoutePlanView';
import { StopPicker } from './StopPicker';

export function RoutePlanScreen() {
  const { t } = useTranslation('route');
  const query = useRoutePlanQuery();
  const [isEditing, setIsEditing] = useState(false);
  const plan = query.data;

  if (plan === undefined) {
    return (
      <Screen title={t('plan.title')}>
        <QueryContent query={query} />
      </Screen>
    );
  }
  if (plan && !isEditing) {
    return <RoutePlanView plan={plan} onEdit={() => setIsEditing(true)} />;
  }
  return (
    <StopPicker
      initialProperties={(plan?.stops ?? [])
        .filter(stop => !stop.isDone)
        .map(stop => stop.property)}
      onPlanned={() => setIsEditing(false)}
      onCancel={plan ? () => setIsEditing(false) : undefined}
    />
  );
}

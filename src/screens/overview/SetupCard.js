import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup } from '../../components';
import { useSettings } from '../../hooks/useSettings';
import { useRegisterPresenceQuery } from '../../store/homeQueries';
import { useOfficersQuery } from '../../store/listQueries';

const STEPS = [
  { name: 'settings', route: 'Settings', icon: 'business-outline' },
  { name: 'officers', route: 'Officers', icon: 'person-add-outline' },
  { name: 'register', route: 'RegisterImport', icon: 'cloud-upload-outline' },
];

/** Lists what a new installation still needs, and nothing once it has it all. */
export function SetupCard() {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const settings = useSettings();
  const { data: officers } = useOfficersQuery();
  const { data: register } = useRegisterPresenceQuery();
  const isPending = {
    settings: settings.revision === 1,
    officers: officers?.length === 1,
    register: register?.hasProperties === false,
  };
  const pendingSteps = STEPS.filter(step => isPending[step.name]);

  if (pendingSteps.length === 0) {
    return null;
  }
  return (
    <Card title={t('setup.title')}>
      <RowGroup>
        {pendingSteps.map(({ name, route, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`setup.${name}.title`)}
            subtitle={t(`setup.${name}.subtitle`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

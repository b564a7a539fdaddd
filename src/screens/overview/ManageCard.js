import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, RowGroup } from '../../components';

export function ManageCard({ onExport }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const openRoute = route => () => navigation.navigate(route);
  const items = [
    ['officers', 'people-outline', openRoute('Officers')],
    ['assignments', 'git-branch-outline', openRoute('Assignments')],
    ['import', 'cloud-upload-outline', openRoute('RegisterImport')],
    ['export', 'download-outline', onExport],
    ['auditLog', 'list-outline', openRoute('AuditLog')],
    ['settings', 'settings-outline', openRoute('Settings')],
  ];

  return (
    <Card title={t('manage.title')}>
      <RowGroup>
        {items.map(([name, icon, onPress]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`manage.${name}.title`)}
            subtitle={t(`manage.${name}.subtitle`)}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

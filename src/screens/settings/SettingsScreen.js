import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  DOCUMENT_TYPE_ICONS,
  IconButton,
  ListRow,
  RowCard,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components';
import constraints from '../../domain/constraints.gen.json';
import { useSettings } from '../../hooks/useSettings';

const DOCUMENT_TYPES = Object.keys(constraints.WordingByType);

function ReasonsCard({ reasons }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Card
      title={t('reasons.title')}
      accessory={
        <IconButton
          icon="add-circle-outline"
          label={t('reasons.add')}
          onPress={() => navigation.navigate('ReasonForm')}
        />
      }
    >
      <RowGroup>
        {reasons.map(reason => (
          <ListRow
            key={reason.code}
            title={reason.label}
            subtitle={reason.legalReference || t('reasons.noLegalReference')}
            onPress={() => navigation.navigate('ReasonForm', { reason })}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

function WordingCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Card title={t('wording.title')}>
      <RowGroup>
        {DOCUMENT_TYPES.map(type => (
          <ListRow
            key={type}
            icon={DOCUMENT_TYPE_ICONS[type]}
            title={t(`common:documentTypes.${type}`)}
            onPress={() => navigation.navigate('WordingForm', { type })}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

function ChecklistsCard({ templates }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Card
      title={t('checklists.title')}
      accessory={
        <IconButton
          icon="add-circle-outline"
          label={t('checklists.add')}
          onPress={() => navigation.navigate('ChecklistForm')}
        />
      }
    >
      {templates.length === 0 && (
        <AppText variant="secondary">{t('checklists.empty')}</AppText>
      )}
      <RowGroup>
        {templates.map(template => (
          <ListRow
            key={template.name}
            icon="list-outline"
            title={template.name}
            subtitle={t('checklists.itemCount', {
              count: template.items.length,
            })}
            onPress={() => navigation.navigate('ChecklistForm', { template })}
          />
        ))}
      </RowGroup>
    </Card>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const settings = useSettings();

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="document-outline"
          label={t('sample.open')}
          onPress={() => navigation.navigate('SettingsSample', { settings })}
        />
      }
    >
      <ScrollContent>
        <RowCard
          icon="business-outline"
          title={settings.name}
          subtitle={t('organisation.summary')}
          onPress={() => navigation.navigate('OrganisationForm')}
        />
        <ReasonsCard reasons={settings.reasons} />
        <WordingCard />
        <ChecklistsCard templates={settings.checklistTemplates} />
        <AppText variant="secondary" align="center">
          {t('revisionNotice', { revision: settings.revision })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, ScrollContent } from '../../components';
import { ImportCounts } from './ImportCounts';
import { ProblemsCard } from './ProblemsCard';

export function ImportResult({ importId, mapping, report }) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button
            variant="text"
            isCompact
            label={t('result.importAnother')}
            onPress={() => navigation.popTo('RegisterImport')}
          />
          <Button
            label={t('common:actions.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ScrollContent>
        <Banner
          role="status"
          tone="success"
          icon="checkmark-circle"
          title={t('result.title')}
          message={t('result.message')}
        />
        <ImportCounts report={report} />
        {report.unpinnedCount > 0 && (
          <Banner
            tone="warning"
            icon="pin"
            title={t('result.unpinned', { count: report.unpinnedCount })}
            message={t('result.unpinnedMessage')}
            onPress={() => navigation.navigate('UnpinnedProperties')}
          />
        )}
        <ProblemsCard importId={importId} mapping={mapping} report={report} />
      </ScrollContent>
    </Screen>
  );
}

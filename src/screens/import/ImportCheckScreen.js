import { useTranslation } from 'react-i18next';
import { useImportDryRunQuery } from '../../store/importQueries';
import { DryRunReport } from './DryRunReport';
import { ImportStep } from './ImportStep';
import { QuestionsForm } from './QuestionsForm';

/** Runs the dry run. Answering its questions pushes this screen again, so that Back returns to them. */
export function ImportCheckScreen({ navigation, route }) {
  const { importId, mapping } = route.params;
  const { t } = useTranslation('import');
  const query = useImportDryRunQuery({ id: importId, mapping });

  return (
    <ImportStep
      title={t('check.title')}
      loadingText={t('check.checking')}
      query={query}
      onGoBack={() => navigation.goBack()}
    >
      {report =>
        report.questions.length > 0 ? (
          <QuestionsForm
            questions={report.questions}
            mapping={mapping}
            onSubmit={answeredMapping =>
              navigation.push('ImportCheck', {
                importId,
                mapping: answeredMapping,
              })
            }
          />
        ) : (
          <DryRunReport
            importId={importId}
            mapping={mapping}
            report={report}
            onChangeMapping={patch =>
              navigation.setParams({ mapping: { ...mapping, ...patch } })
            }
          />
        )
      }
    </ImportStep>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  OptionRow,
  Screen,
  ScrollContent,
  useSheets,
} from '../../components';
import { useStartImportMutation } from '../../store/importQueries';
import { ImportCounts } from './ImportCounts';
import { ProblemsCard } from './ProblemsCard';
import { SamplesCard } from './SamplesCard';
import { StatusValuesCard } from './StatusValuesCard';

function hasChanges({ properties, permits, unpinnedCount }) {
  const changeCount =
    properties.created + properties.updated + permits.created + permits.updated;
  // A map imported since the last run may locate the unpinned properties.
  return changeCount + unpinnedCount > 0;
}

export function DryRunReport({ importId, mapping, report, onChangeMapping }) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const sheets = useSheets();
  const [startImport, { isLoading }] = useStartImportMutation();
  const count = report.acceptedRowCount;
  const hasDistantPoints =
    mapping.keepDistantPoints ||
    report.problemGroups.some(
      group => group.problems[0].code === 'point_distant',
    );

  /** Replaces the steps of the import, which no longer apply, so that Back leaves it. */
  function showProgress() {
    const { routes } = navigation.getState();
    const index = routes.findLastIndex(
      route => route.name === 'RegisterImport',
    );
    navigation.reset({
      index,
      routes: [
        ...routes.slice(0, index),
        { name: 'ImportProgress', params: { importId } },
      ],
    });
  }

  async function start() {
    const { error } = await startImport({ id: importId, mapping });
    if (!error) {
      showProgress();
    } else if (
      await sheets.showFailure({
        title: t('check.startFailed'),
        error,
        canRetry: true,
      })
    ) {
      await start();
    }
  }

  async function confirmAndStart() {
    const isConfirmed = await sheets.confirm({
      icon: 'cloud-upload-outline',
      title: t('check.confirmTitle', { count }),
      message: t('check.confirmMessage'),
      confirmLabel: t('check.confirm'),
    });
    if (isConfirmed) {
      await start();
    }
  }

  function getBanner() {
    if (count === 0) {
      return { name: 'allRejected', tone: 'danger', icon: 'close-circle' };
    }
    return hasChanges(report)
      ? { name: 'ready', tone: 'primary', icon: 'eye' }
      : { name: 'upToDate', tone: 'success', icon: 'checkmark-circle' };
  }
  const { name, ...appearance } = getBanner();

  return (
    <Screen
      title={t('check.title')}
      footer={
        name === 'ready' ? (
          <Button
            icon="cloud-upload-outline"
            label={t('check.start', { count })}
            isLoading={isLoading}
            onPress={confirmAndStart}
          />
        ) : (
          <Button
            label={t('check.chooseAnotherFile')}
            onPress={() => navigation.popTo('RegisterImport')}
          />
        )
      }
    >
      <ScrollContent>
        <Banner
          {...appearance}
          title={t(`check.${name}.title`)}
          message={t(`check.${name}.message`)}
        />
        <ImportCounts report={report} isDryRun />
        <ProblemsCard importId={importId} mapping={mapping} report={report} />
        {hasDistantPoints && (
          <Card>
            <OptionRow
              label={t('check.keepDistantPoints')}
              description={t('check.keepDistantPointsHint')}
              isChecked={Boolean(mapping.keepDistantPoints)}
              onPress={() =>
                onChangeMapping({
                  keepDistantPoints: !mapping.keepDistantPoints,
                })
              }
            />
          </Card>
        )}
        <StatusValuesCard
          statusValues={report.statusValues}
          onChange={(value, status) =>
            onChangeMapping({
              statuses: { ...mapping.statuses, [value]: status },
            })
          }
        />
        <SamplesCard samples={report.samples} />
      </ScrollContent>
    </Screen>
  );
}

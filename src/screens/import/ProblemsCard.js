import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPREADSHEET_MIME_TYPES } from '../../api/imports';
import {
  Button,
  Card,
  ListRow,
  RowGroup,
  useShareDownload,
} from '../../components';
import { ProblemSheet } from './ProblemSheet';
import { getProblemTitle } from './problemText';

export function ProblemsCard({ importId, mapping, report }) {
  const { t, i18n } = useTranslation('import');
  const { shareDownload, isDownloading } = useShareDownload();
  const [openGroup, setOpenGroup] = useState(null);

  if (report.problemGroups.length === 0) {
    return null;
  }

  function shareRejectedRows() {
    return shareDownload({
      method: 'POST',
      path: `/imports/${importId}/rejected-rows?language=${i18n.language}`,
      body: mapping,
      fileName: t('problems.rejectedFileName'),
      mimeType: SPREADSHEET_MIME_TYPES.csv,
    });
  }

  function renderGroup(group, index) {
    const [problem] = group.problems;
    const warningEffect =
      problem.code === 'parcel_repeated' ? 'separated' : 'leftOut';
    const effect = problem.rejectsRow ? 'rejected' : warningEffect;
    return (
      <ListRow
        key={index}
        icon={problem.rejectsRow ? 'close-circle-outline' : 'warning-outline'}
        tone={problem.rejectsRow ? 'danger' : 'warning'}
        title={getProblemTitle(t, problem)}
        subtitle={t(`problems.${effect}`, { count: group.count })}
        onPress={() => setOpenGroup(group)}
      />
    );
  }

  return (
    <>
      <Card title={t('problems.title')}>
        <RowGroup>{report.problemGroups.map(renderGroup)}</RowGroup>
      </Card>
      {report.rejectedRowCount > 0 && (
        <Button
          variant="outline"
          icon="download-outline"
          label={t('problems.downloadRejected')}
          isLoading={isDownloading}
          onPress={shareRejectedRows}
        />
      )}
      {openGroup && (
        <ProblemSheet group={openGroup} onClose={() => setOpenGroup(null)} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText, ListRow, RowGroup, Sheet } from '../../components';
import { getProblemTitle } from './problemText';

/** Lists the rows of one `ImportProblemGroup`, and says how to correct them. */
export function ProblemSheet({ group, onClose }) {
  const { t } = useTranslation('import');
  const [{ code, column }] = group.problems;
  const unlistedCount = group.count - group.problems.length;

  const describeLocation = ({ row, earlierRow }) =>
    earlierRow
      ? t('problems.differsFrom', { row, earlierRow })
      : t('row', { row });

  return (
    <Sheet title={getProblemTitle(t, group.problems[0])} onClose={onClose}>
      {() => (
        <>
          <AppText>{t(`problems.codes.${code}.advice`)}</AppText>
          {Boolean(column) && (
            <AppText variant="secondary">
              {t('problems.column', { column })}
            </AppText>
          )}
          <RowGroup>
            {group.problems.map(problem => (
              <ListRow
                key={problem.row}
                title={describeLocation(problem)}
                subtitle={problem.value}
              />
            ))}
            {unlistedCount > 0 && (
              <ListRow title={t('problems.more', { count: unlistedCount })} />
            )}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

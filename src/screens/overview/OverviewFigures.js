import { useTranslation } from 'react-i18next';
import { FigureTiles } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { AttentionCard } from './AttentionCard';
import { BreakdownCard } from './BreakdownCard';
import { MonthChart } from './MonthChart';

const SUMMONS_SERIES = [
  { type: 'warning', color: 'primary' },
  { type: 'notice', color: 'chartAmber' },
  { type: 'stoppage', color: 'danger' },
];

const OTHER_SERIES = [
  { type: 'report', color: 'primary' },
  { type: 'compliance', color: 'success' },
  { type: 'lifting', color: 'chartAmber' },
];

/** @param {{overview: import('../../api/schema.gen').components['schemas']['Overview']}} props */
export function OverviewFigures({ overview }) {
  const { t } = useTranslation('overview');
  const { formatNumber, formatPercent } = useFormatters();
  const { openCount, overdueCount, complianceRate, months } = overview;

  return (
    <>
      <FigureTiles
        figures={[
          { label: t('tiles.open'), text: formatNumber(openCount) },
          {
            label: t('tiles.overdue'),
            text: formatNumber(overdueCount),
            color: overdueCount > 0 ? 'danger' : 'text',
          },
          {
            label: t('tiles.complied'),
            text:
              complianceRate === undefined
                ? '–'
                : formatPercent(100 * complianceRate),
          },
        ]}
      />
      <MonthChart
        title={t('charts.summonses')}
        emptyMessage={t('charts.noSummonses')}
        months={months}
        series={SUMMONS_SERIES}
      />
      <AttentionCard attention={overview.attention} />
      {overview.byType.length > 0 && (
        <>
          <BreakdownCard overview={overview} />
          <MonthChart
            title={t('charts.others')}
            emptyMessage={t('charts.noOthers')}
            months={months}
            series={OTHER_SERIES}
          />
        </>
      )}
    </>
  );
}

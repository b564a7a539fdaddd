import { useTranslation } from 'react-i18next';
import { ListRow, Pill, RowGroup } from '../../components';
import { COMPLIANCE_VERDICT_APPEARANCES } from '../review/reviewAppearances';

export function ComplianceContent({ content: { items, verdict } }) {
  const { t } = useTranslation('compliance');

  return (
    <RowGroup>
      <ListRow
        title={t('verdict')}
        accessory={
          <Pill
            {...COMPLIANCE_VERDICT_APPEARANCES[verdict]}
            label={t(`common:complianceVerdicts.${verdict}`)}
          />
        }
      />
      {items.map((item, index) => (
        <ListRow
          key={index}
          title={`${index + 1}. ${item.label}`}
          subtitle={item.note}
          accessory={
            <Pill
              {...COMPLIANCE_VERDICT_APPEARANCES[
                item.pass ? 'compliant' : 'noncompliant'
              ]}
              label={t(item.pass ? 'pass' : 'fail')}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

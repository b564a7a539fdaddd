import { useTranslation } from 'react-i18next';
import { ListRow, Pill, RowGroup } from '../../components';

const PASS_APPEARANCE = { tone: 'success', icon: 'checkmark-circle' };
const FAIL_APPEARANCE = { tone: 'danger', icon: 'close-circle' };

function ResultPill({ isPass, label }) {
  return (
    <Pill label={label} {...(isPass ? PASS_APPEARANCE : FAIL_APPEARANCE)} />
  );
}

export function ComplianceContent({ content: { items, verdict } }) {
  const { t } = useTranslation('compliance');

  return (
    <RowGroup>
      <ListRow
        title={t('verdict')}
        accessory={
          <ResultPill
            isPass={verdict === 'compliant'}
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
            <ResultPill
              isPass={item.pass}
              label={t(item.pass ? 'pass' : 'fail')}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

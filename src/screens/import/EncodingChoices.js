import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
} from '../../components';
import { joinDetails } from '../../i18n/joinDetails';

export function EncodingChoices({ choices, onChoose }) {
  const { t } = useTranslation('import');
  return (
    <Screen title={t('encoding.title')}>
      <ScrollContent>
        <Banner
          icon="language"
          title={t('encoding.question')}
          message={t('encoding.explanation')}
        />
        <Card>
          <RowGroup isFirst>
            {choices.map(({ encoding, text }) => (
              <ListRow
                key={encoding}
                title={joinDetails(...text.split(/[;|]/))}
                subtitle={t(`encoding.names.${encoding}`, encoding)}
                onPress={() => onChoose(encoding)}
              />
            ))}
          </RowGroup>
        </Card>
      </ScrollContent>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportInspectionQuery } from '../../store/importQueries';
import { ColumnMappingForm } from './ColumnMappingForm';
import { EncodingChoices } from './EncodingChoices';
import { ImportStep } from './ImportStep';

export function ImportColumnsScreen({ navigation, route }) {
  const { importId, fileName } = route.params;
  const { t } = useTranslation('import');
  // Earlier choices are kept so that one that makes the file unreadable can be undone.
  const [sources, setSources] = useState([{}]);
  const source = sources.at(-1);
  const query = useImportInspectionQuery({ id: importId, source });
  const changeSource = newSource => setSources([...sources, newSource]);

  function undoChoice() {
    if (sources.length > 1) {
      setSources(sources.slice(0, -1));
    } else {
      navigation.goBack();
    }
  }

  return (
    <ImportStep
      title={t('columns.title')}
      loadingText={t('columns.reading', { fileName })}
      query={query}
      onGoBack={undoChoice}
    >
      {({ encodingChoices, table }) =>
        table ? (
          <ColumnMappingForm
            key={JSON.stringify(source)}
            fileName={fileName}
            table={table}
            onChangeSource={changeSource}
            onSubmit={mapping =>
              navigation.navigate('ImportCheck', { importId, mapping })
            }
          />
        ) : (
          <EncodingChoices
            choices={encodingChoices}
            onChoose={encoding => changeSource({ encoding })}
          />
        )
      }
    </ImportStep>
  );
}

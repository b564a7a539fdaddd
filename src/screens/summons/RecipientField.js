import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, TextField } from '../../components';
import { spacing } from '../../theme';

/** The recipient's name, with the owner and the developer one tap away. */
export function RecipientField({ property }) {
  const { t } = useTranslation('summons');
  const form = useFormContext();
  const recipientName = useWatch({ name: 'recipientName' });
  const parties = ['ownerName', 'developerName'].filter(
    member => property[member],
  );

  return (
    <TextField
      name="recipientName"
      label={t('recipient')}
      icon="person-outline"
      placeholder={t('recipientPlaceholder')}
      requiredMessage={t('recipientRequired')}
      inputProps={{ autoCapitalize: 'words', autoCorrect: false }}
    >
      {parties.length > 0 && (
        <View style={styles.parties}>
          {parties.map(member => (
            <Chip
              key={member}
              label={t(`parties.${member}`)}
              isSelected={recipientName === property[member]}
              onPress={() =>
                form.setValue('recipientName', property[member], {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </View>
      )}
    </TextField>
  );
}

const styles = StyleSheet.create({
  parties: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});

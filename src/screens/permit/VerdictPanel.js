import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PERMIT_VERDICT_APPEARANCES } from '../../components';
import { countDaysBetween } from '../../domain/deadline';
import { radius, spacing, useToneColors } from '../../theme';

const DATED_VERDICTS = ['valid', 'expired'];

export function VerdictPanel({ verdict, permit, today }) {
  const { t } = useTranslation('permit');
  const { icon, tone } = PERMIT_VERDICT_APPEARANCES[verdict];
  const { fill } = useToneColors(tone);
  const count = DATED_VERDICTS.includes(verdict)
    ? Math.abs(countDaysBetween(today, permit.expiresOn))
    : undefined;
  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      <Icon name={icon} size={60} color={tone} />
      <AppText role="heading" variant="figure" color={tone} align="center">
        {t(`common:permitVerdicts.${verdict}`)}
      </AppText>
      <AppText color={tone} align="center">
        {t(`explanations.${verdict}`, { count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 2,
    padding: spacing.xl,
    borderRadius: radius.card,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, IconCircle } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { spacing } from '../../theme';

const ACTIONS = [
  { name: 'route', icon: 'navigate-outline', route: 'Route' },
  {
    name: 'verifyPermit',
    icon: 'shield-checkmark-outline',
    route: 'PermitVerification',
  },
  { name: 'addPhoto', icon: 'camera-outline' },
  {
    name: 'newSummons',
    icon: 'megaphone-outline',
    route: 'SummonsForm',
    permission: 'issueSummons',
  },
  {
    name: 'newComplianceReport',
    icon: 'ribbon-outline',
    route: 'ComplianceForm',
    permission: 'submitCompliance',
  },
  {
    name: 'newReport',
    icon: 'document-text-outline',
    route: 'ReportForm',
    permission: 'writeReport',
  },
  { name: 'recordVisit', icon: 'clipboard-outline', route: 'VisitForm' },
  {
    name: 'edit',
    icon: 'create-outline',
    route: 'PropertyForm',
    permission: 'supervise',
  },
  {
    name: 'auditLog',
    icon: 'receipt-outline',
    route: 'AuditLog',
    permission: 'supervise',
  },
];

const MIN_TILE_WIDTH = 88;

/** The actions that the officer's role has on a property. */
export function PropertyActionGrid({ propertyId, onAddPhoto }) {
  const { t } = useTranslation('property');
  const navigation = useNavigation();
  const { permissions } = useProfile();
  const { fontScale } = useWindowDimensions();
  const actions = ACTIONS.filter(
    ({ permission }) => !permission || permissions.includes(permission),
  );
  return (
    <View style={styles.grid}>
      {actions.map(({ name, icon, route }) => (
        <Card
          key={name}
          onPress={() =>
            route ? navigation.navigate(route, { propertyId }) : onAddPhoto()
          }
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <IconCircle icon={icon} size={38} />
          <AppText variant="pill" align="center">
            {t(`actions.${name}`)}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
});

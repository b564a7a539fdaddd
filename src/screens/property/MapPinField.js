import { useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldCard, MapPin, NumberField } from '../../components';
import { getEnclosingRegion } from '../../domain/mapRegion';
import { usePosition } from '../../hooks/usePosition';
import { useServices } from '../../hooks/useServices';
import { useRegisterSummaryQuery } from '../../store/localQueries';
import { radius, spacing, useIsDark } from '../../theme';
import { LocateButton } from '../home/LocateButton';

// Six decimals of a degree are about 10 cm.
const roundCoordinate = degrees => Number(degrees.toFixed(6));

/** Returns a function that moves the pin of the surrounding form. */
export function useSetPin() {
  const { setValue, trigger, formState } = useFormContext();
  return function setPin({ lat, lon }) {
    setValue('lat', roundCoordinate(lat), { shouldDirty: true });
    setValue('lon', roundCoordinate(lon), { shouldDirty: true });
    if (formState.isSubmitted) {
      trigger(['lat', 'lon']);
    }
  };
}

/** Edits the form's `lat` and `lon`: by a tap, by dragging the pin, or by typing. */
export function MapPinField({ isRequired }) {
  const { t } = useTranslation('property');
  const { views } = useServices();
  const isDark = useIsDark();
  const { position } = usePosition();
  const { data: summary } = useRegisterSummaryQuery();
  const setPin = useSetPin();
  const mapRef = useRef(null);
  const [lat, lon] = useWatch({ name: ['lat', 'lon'] });
  const hasPin =
    lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const pin = hasPin ? { lat, lon } : null;
  const center = pin ?? position ?? summary?.center;
  const coordinateProps = {
    isNested: true,
    constraint: { required: isRequired || lat !== null || lon !== null },
    requiredMessage: t('form.pinRequired'),
    style: styles.coordinate,
  };

  useEffect(() => {
    if (hasPin) {
      mapRef.current?.moveToRegion(getEnclosingRegion([{ lat, lon }]));
    }
  }, [hasPin, lat, lon]);

  return (
    <FieldCard
      icon="location-outline"
      label={t('fields.pin')}
      hint={t('form.pinHint')}
      isRequired={isRequired}
    >
      <View style={styles.mapFrame}>
        {summary && (
          <views.Map
            ref={mapRef}
            initialRegion={getEnclosingRegion(center ? [center] : [])}
            markers={
              pin
                ? [
                    {
                      id: 'pin',
                      ...pin,
                      label: t('fields.pin'),
                      element: <MapPin icon="business" />,
                      renderKey: 'pin',
                      onDragEnd: setPin,
                    },
                  ]
                : []
            }
            userPosition={position}
            isDark={isDark}
            onPress={setPin}
            style={StyleSheet.absoluteFill}
          />
        )}
        <LocateButton
          label={t('form.useMyPosition')}
          onLocate={setPin}
          style={styles.locateButton}
        />
      </View>
      <View style={styles.coordinates}>
        <NumberField name="lat" label={t('fields.lat')} {...coordinateProps} />
        <NumberField name="lon" label={t('fields.lon')} {...coordinateProps} />
      </View>
    </FieldCard>
  );
}

const styles = StyleSheet.create({
  mapFrame: { height: 220, overflow: 'hidden', borderRadius: radius.input },
  locateButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  coordinates: { flexDirection: 'row', gap: spacing.sm },
  coordinate: { flex: 1 },
});

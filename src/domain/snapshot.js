import { assessPermits } from './permitVerdict';

/** @returns {import('../api/schema.gen').components['schemas']['Snapshot']} */
export function createSnapshot(property, settings, today) {
  const { verdict, permit } = assessPermits(property, today);
  return {
    address: property.address,
    parcelRef: property.parcelRef,
    zone: property.zone,
    ownerName: property.ownerName,
    permitNo: permit?.permitNo,
    permitVerdict: verdict,
    settingsRevision: settings.revision,
  };
}

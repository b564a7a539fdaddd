/** The fields of a mapping, by card. A field that `isJoinable` takes several columns. */
export const FIELD_GROUPS = {
  property: [
    { name: 'parcelRef', isJoinable: true },
    { name: 'address', isJoinable: true },
    { name: 'zone', isJoinable: true },
    { name: 'surfaceM2' },
    { name: 'progressPct' },
    { name: 'ownerName', isJoinable: true },
    { name: 'ownerPhone', isJoinable: true },
    { name: 'developerName', isJoinable: true },
  ],
  position: [{ name: 'lat' }, { name: 'lon' }, { name: 'coordinates' }],
  permit: [
    { name: 'permitNo', isJoinable: true },
    { name: 'status' },
    { name: 'issuedOn' },
    { name: 'expiresOn' },
    { name: 'authorisedSurfaceM2' },
  ],
};

const IMPORT_STATUSES = ['granted', 'pending', 'suspended', 'revoked', 'none'];

/** Returns the `{value, label}` options for the meaning of a status value. */
export function listStatusOptions(t) {
  return IMPORT_STATUSES.map(value => ({
    value,
    label: t(
      value === 'none'
        ? 'import:statuses.none'
        : `common:permitStatuses.${value}`,
    ),
  }));
}

/** Returns the fields that need a column, given the ones that have one. */
export function listMissingFields(columns) {
  const isMapped = name => columns[name]?.length > 0;
  const isRequired = {
    parcelRef: true,
    // A file of permits alone names parcels that the register already has.
    address: !isMapped('permitNo'),
    lat: isMapped('lon'),
    lon: isMapped('lat'),
    permitNo: FIELD_GROUPS.permit.some(field => isMapped(field.name)),
  };
  return Object.keys(isRequired).filter(
    name => isRequired[name] && !isMapped(name),
  );
}

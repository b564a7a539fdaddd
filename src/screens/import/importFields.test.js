import { listMissingFields } from './importFields';

const PARCEL = { parcelRef: ['A'] };
const PROPERTY = { ...PARCEL, address: ['B'] };

test.each([
  ['an empty mapping', {}, ['parcelRef', 'address']],
  ['a parcel and an address', PROPERTY, []],
  ['a file of permits alone', { ...PARCEL, permitNo: ['C'] }, []],
  ['a latitude alone', { ...PROPERTY, lat: ['C'], lon: [] }, ['lon']],
  ['a status without a number', { ...PROPERTY, status: ['C'] }, ['permitNo']],
])('listMissingFields of %s', (name, columns, expected) => {
  const actual = listMissingFields(columns);

  expect(actual).toEqual(expected);
});

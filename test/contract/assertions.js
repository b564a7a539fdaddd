import constraints from '../../src/domain/constraints.gen.json';

export function expectSchema(schemaName, value) {
  const members = Object.entries(constraints[schemaName]);
  const requiredNames = members
    .filter(([, constraint]) => constraint.required)
    .map(([name]) => name);
  expect(Object.keys(value)).toEqual(expect.arrayContaining(requiredNames));
  expect(members.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(value)),
  );
}

export function expectProblem(promise, status, code) {
  return expect(promise).rejects.toMatchObject({ status, code });
}

import constraints from '../../src/domain/constraints.gen.json';
import { findViolation } from '../../src/domain/validation';

export class Problem extends Error {
  constructor(status, code, fields) {
    super(code);
    this.body = { status, code, title: code, fields };
  }
}

export function createFieldProblem(field, code = 'invalid') {
  return new Problem(422, 'invalid_fields', [
    { field, code, message: `${field} is ${code}` },
  ]);
}

/** Checks the top-level members of `body` against a schema of the OpenAPI file. */
export function validateBody(schemaName, body) {
  for (const [field, constraint] of Object.entries(constraints[schemaName])) {
    const violation = findViolation(body[field], constraint);
    if (violation && (body[field] !== undefined || constraint.required)) {
      throw createFieldProblem(field, violation.code);
    }
  }
}

export function requirePermission(officer, permission) {
  if (!officer.permissions.includes(permission)) {
    throw new Problem(403, 'role_forbidden');
  }
}

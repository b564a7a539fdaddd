import { createContext } from 'react';

/**
 * `schema` names the form's entry in constraints.gen.json. `invalidViews` holds
 * the view of each field that shows an error.
 */
export const FormScreenContext = createContext({ invalidViews: new Set() });

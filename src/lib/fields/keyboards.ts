import type { FieldDef } from '@/types/template';

import { typeOf } from './fieldTypes';

/** The number pads have no minus sign, so a signed number needs a keyboard of its own. */
export const keyboardOf = (field: FieldDef) => (field.signed ? 'signed' : typeOf(field).keyboard);

export const exampleOf = (field: FieldDef) => field.placeholder ?? typeOf(field).example;

import type { FieldDef } from '@/types/template';

import { fieldTypes } from './fieldTypes';

/** The number pads have no minus sign, so a signed number needs a keyboard of its own. */
export const keyboardOf = (field: FieldDef) => (field.signed ? 'signed' : fieldTypes[field.type].keyboard);

export const exampleOf = (field: FieldDef) => field.placeholder ?? fieldTypes[field.type].example;

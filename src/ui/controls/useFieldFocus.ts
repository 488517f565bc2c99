import { useState, type RefCallback } from 'react';
import type { TextFieldHandle } from './TextField';

export interface FieldFocus<FieldName extends string> {
  /** Returns the ref for the TextField named fieldName. */
  registerField(fieldName: FieldName): RefCallback<TextFieldHandle>;
  focusField(fieldName: FieldName): void;
  /** Focus also scrolls the field into view. Fields are ordered as they were first mounted. */
  focusFirstInvalidField(errors: Partial<Record<FieldName, string>>): void;
}

export function useFieldFocus<FieldName extends string>(): FieldFocus<FieldName> {
  const [fieldsByName] = useState(() => new Map<FieldName, TextFieldHandle | null>());
  return {
    registerField: (fieldName) => (field) => {
      fieldsByName.set(fieldName, field);
    },
    focusField: (fieldName) => fieldsByName.get(fieldName)?.focus(),
    focusFirstInvalidField(errors) {
      const [, field] = [...fieldsByName].find(([fieldName]) => errors[fieldName]) ?? [];
      field?.focus();
    },
  };
}

import { useState } from 'react';

/**
 * The text fields of a sheet. `fields` is read once, so a refetch cannot overwrite typed text, and
 * `changes` holds only what was edited, so saving cannot overwrite another editor's work.
 */
export function useTextFields<Name extends string>(fields: Record<Name, string>) {
  const [initialValues] = useState(fields);
  const [changes, setChanges] = useState<Partial<Record<Name, string>>>({});
  const [errors, setErrors] = useState<Partial<Record<Name, string>>>({});

  function getInputProps(name: Name) {
    return {
      defaultValue: initialValues[name],
      error: errors[name],
      onChangeText: (text: string) => {
        setChanges((current) => {
          const next = { ...current, [name]: text.trim() };
          if (text.trim() === initialValues[name]) delete next[name];
          return next;
        });
        setErrors((current) => ({ ...current, [name]: undefined }));
      },
    };
  }

  /** Shows `fieldErrors` beside their fields, and returns whether there are none. */
  function applyValidation(fieldErrors: Partial<Record<Name, string>>): boolean {
    setErrors(fieldErrors);
    return Object.values(fieldErrors).every((message) => !message);
  }

  return {
    values: { ...initialValues, ...changes } as Record<Name, string>,
    changes,
    hasChanges: Object.keys(changes).length > 0,
    getInputProps,
    applyValidation,
  };
}

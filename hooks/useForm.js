import { useState } from "react";
import * as v from "valibot";

/**
 * Typed `values` and their parsed `output`, which is null while `schema` rejects them. A field's
 * error shows once the field has been left or the form has been submitted.
 */
export function useForm(schema, initialValues) {
  const [values, setValues] = useState(initialValues);
  const [touchedFields, setTouchedFields] = useState([]);
  const result = v.safeParse(schema, values);
  const output = result.success ? result.output : null;

  function setValue(field, value) {
    setValues((currentValues) => ({ ...currentValues, [field]: value }));
  }

  /** TextField props. On blur, valid text is replaced by `formatValue(parsedValue)`. */
  function getFieldProps(field, formatValue = String) {
    const fieldResult = v.safeParse(schema.entries[field], values[field]);
    return {
      value: values[field],
      error: touchedFields.includes(field) ? fieldResult.issues?.[0].message : undefined,
      onChangeText: (text) => setValue(field, text),
      onBlur() {
        setTouchedFields((fields) => [...fields, field]);
        if (fieldResult.success) setValue(field, formatValue(fieldResult.output));
      },
    };
  }

  /** Shows every error, and calls `onValid(output)` if there is none. */
  function submitForm(onValid) {
    setTouchedFields(Object.keys(values));
    if (output) onValid(output);
  }

  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  return { values, output, isDirty, setValue, getFieldProps, submitForm };
}

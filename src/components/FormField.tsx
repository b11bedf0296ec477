import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Typed extends FieldValues, Read> extends FieldProps {
  control: Control<Typed, unknown, Read>;
  name: FieldPath<Typed>;
}

/** A field of a react-hook-form form. */
export function FormField<Typed extends FieldValues, Read>({
  control,
  name,
  ...rest
}: Props<Typed, Read>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      defaultValue={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...rest}
    />
  );
}

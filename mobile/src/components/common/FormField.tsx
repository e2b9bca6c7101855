import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, 'value'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onChangeText,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={text => {
        field.onChange(text);
        onChangeText?.(text);
      }}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...rest}
    />
  );
}

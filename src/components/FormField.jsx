import PropTypes from 'prop-types';
import { useController } from 'react-hook-form';
import TextField from './TextField.jsx';

/** A TextField bound to the field `name` of a react-hook-form `control`. */
const FormField = ({ control, name, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

FormField.propTypes = { control: PropTypes.object.isRequired, name: PropTypes.string.isRequired };

export default FormField;

import FormField from '../FormField.jsx';

const NameField = (fieldProps) => (
  <FormField
    name="name"
    label="Name"
    autoComplete="name"
    autoCapitalize="words"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default NameField;

import FormField from '../FormField.jsx';

const EmailField = (fieldProps) => (
  <FormField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default EmailField;

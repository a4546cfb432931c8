import { useNavigation } from '@react-navigation/native';
import IconAction from './IconAction.jsx';

const BackButton = (props) => {
  const navigation = useNavigation();
  return (
    <IconAction icon="chevron-left" label="Back" onPress={() => navigation.goBack()} {...props} />
  );
};

export default BackButton;

import PropTypes from 'prop-types';
import { View } from 'react-native';
import { styles } from '../styles/detailRow.styles.js';
import { layoutStyles } from '../styles/layout.styles.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

/** A row of a RowCard: icon, title, caption, and `children` at the end. */
const DetailRow = ({ icon, title, caption, onPress, children }) => {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color="accent" />}
      <View style={[layoutStyles.fill, layoutStyles.wrappingRow]}>
        <View style={styles.text}>
          <AppText variant="smallStrong">{title}</AppText>
          {caption ? (
            <AppText variant="caption" color="inkMuted">
              {caption}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="inkSecondary" />
    </Touchable>
  );
};

DetailRow.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  caption: PropTypes.string,
  onPress: PropTypes.func,
  children: PropTypes.node,
};

export default DetailRow;

import PropTypes from 'prop-types';
import { Children } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles.js';
import Card from './Card.jsx';

/** A card that draws a divider between its children. */
const RowCard = ({ children, ...cardProps }) => (
  <Card padding="horizontal" {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={index > 0 && layoutStyles.topDivider}>
        {row}
      </View>
    ))}
  </Card>
);

RowCard.propTypes = { children: PropTypes.node.isRequired };

export default RowCard;

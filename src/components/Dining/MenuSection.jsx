import PropTypes from 'prop-types';
import { memo } from 'react';
import RowCard from '../RowCard.jsx';
import SectionHeading from '../SectionHeading.jsx';
import DishRow from './DishRow.jsx';

const MenuSection = ({ title, items }) => (
  <>
    <SectionHeading title={title} variant="titleSmall" />
    <RowCard>
      {items.map((item) => (
        <DishRow key={item.id} {...item} />
      ))}
    </RowCard>
  </>
);

MenuSection.propTypes = {
  title: PropTypes.string.isRequired,
  items: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired })).isRequired,
};

export default memo(MenuSection);

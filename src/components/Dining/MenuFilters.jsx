import PropTypes from 'prop-types';
import { ScrollView, TextInput, View } from 'react-native';
import { capitalise } from '../../helpers/text.helper.js';
import { styles } from '../../styles/dining/menuFilters.styles.js';
import { colors } from '../../theme/index.js';
import ChoicePill from '../ChoicePill.jsx';
import Icon from '../Icon.jsx';
import IconAction from '../IconAction.jsx';

const MenuFilters = ({ availableDiets, diets, search, setSearch, toggleDiet, clearDiets }) => (
  <View style={styles.filters}>
    <View style={styles.searchBox}>
      <Icon name="magnify" size={22} color="inkMuted" />
      <TextInput
        aria-label="Search the menu"
        placeholder="Search"
        placeholderTextColor={colors.inkMuted}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.searchInput}
      />
      {search !== '' && (
        <IconAction icon="close" label="Clear search" onPress={() => setSearch('')} />
      )}
    </View>
    {availableDiets.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.dietScroll}
        contentContainerStyle={styles.diets}
      >
        <ChoicePill
          role="checkbox"
          label="All"
          isSelected={diets.length === 0}
          onPress={clearDiets}
        />
        {availableDiets.map((diet) => (
          <ChoicePill
            key={diet}
            role="checkbox"
            label={capitalise(diet)}
            isSelected={diets.includes(diet)}
            onPress={() => toggleDiet(diet)}
          />
        ))}
      </ScrollView>
    )}
  </View>
);

MenuFilters.propTypes = {
  availableDiets: PropTypes.arrayOf(PropTypes.string).isRequired,
  diets: PropTypes.arrayOf(PropTypes.string).isRequired,
  search: PropTypes.string.isRequired,
  setSearch: PropTypes.func.isRequired,
  toggleDiet: PropTypes.func.isRequired,
  clearDiets: PropTypes.func.isRequired,
};

export default MenuFilters;

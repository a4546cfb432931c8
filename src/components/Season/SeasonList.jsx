import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import useRoundDeletion from '../../hooks/season/useRoundDeletion.js';
import useSeason from '../../hooks/season/useSeason.js';
import usePageScrollProps from '../../hooks/usePageScrollProps.jsx';
import { styles } from '../../styles/season/seasonPage.styles.js';
import DeleteRoundDialog from '../Round/DeleteRoundDialog.jsx';
import SeasonHeader from './SeasonHeader.jsx';
import SwipeableRoundRow from './SwipeableRoundRow.jsx';

// Below FlatList's defaults, because a swipeable row is costly to mount.
const VIRTUALISATION_PROPS = { initialNumToRender: 4, windowSize: 5 };

const SeasonList = () => {
  const season = useSeason();
  const deletion = useRoundDeletion();
  const [isEditing, setIsEditing] = useState(false);
  const { contentContainerStyle } = usePageScrollProps({ endsAt: 'tabBar' });
  const newestFirstCards = useMemo(() => [...season.cards].reverse(), [season.cards]);

  return (
    <GestureHandlerRootView>
      <FlatList
        {...VIRTUALISATION_PROPS}
        contentContainerStyle={[contentContainerStyle, styles.list]}
        data={season.isLoading ? [] : newestFirstCards}
        keyExtractor={(card) => card.round.id}
        ListHeaderComponent={
          <SeasonHeader
            season={season}
            isEditing={isEditing}
            onToggleEditing={() => setIsEditing(!isEditing)}
          />
        }
        renderItem={({ item, index }) => (
          <SwipeableRoundRow
            card={item}
            isFirst={index === 0}
            isLast={index === newestFirstCards.length - 1}
            isEditing={isEditing}
            onDelete={deletion.requestDeletion}
          />
        )}
      />
      {deletion.card && (
        <DeleteRoundDialog
          round={deletion.card.round}
          isBusy={deletion.isDeleting}
          onConfirm={deletion.confirmDeletion}
          onDismiss={deletion.cancelDeletion}
        />
      )}
    </GestureHandlerRootView>
  );
};

export default SeasonList;

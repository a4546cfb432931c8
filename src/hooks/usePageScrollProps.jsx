import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styles } from '../styles/page.styles.js';
import { colors, sizes, spacing } from '../theme/index.js';

/**
 * Props for a page's ScrollView or FlatList: gutters, clearance for what lies at the bottom
 * (`tabBar`, `pinnedBar` or `screenEdge`), and pull to refresh when there is a `query`.
 */
const usePageScrollProps = ({ endsAt = 'screenEdge', query } = {}) => {
  const insets = useSafeAreaInsets();
  // Not `query.isRefreshing`: after a tap on Retry, iOS would push the page down to show the spinner.
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull() {
    setIsPulled(true);
    await query.refresh();
    setIsPulled(false);
  }

  const clearances = {
    tabBar: insets.bottom + sizes.tabBar + spacing.lg,
    screenEdge: insets.bottom,
    pinnedBar: 0,
  };
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [styles.content, { paddingBottom: clearances[endsAt] + spacing.lg }],
    refreshControl: query && (
      <RefreshControl
        refreshing={isPulled}
        onRefresh={handlePull}
        tintColor={colors.accent}
        colors={[colors.accent]}
      />
    ),
  };
};

export default usePageScrollProps;

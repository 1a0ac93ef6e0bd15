import { StyleSheet, View } from 'react-native';
import { CompactContext, ListSkeleton, SectionHeader, spacing } from '../../../design-system';
import { GroupedList } from '../../elements/GroupedList';
import { LoadableView } from '../../elements/LoadableView';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { TabScreen } from '../../elements/TabScreen';
import { PocketTools } from './PocketTools';
import { useSavedItems } from './useSavedItems';

export function PocketScreen() {
  const savedItems = useSavedItems();
  return (
    <TabScreen title="Pocket">
      <OfflineBanner loadable={savedItems} />
      <GroupedList
        items={savedItems.data ?? []}
        renderRow={item => item.row}
        hasMore={savedItems.hasMore}
        onLoadMore={savedItems.loadMore}
        ListHeaderComponent={
          <>
            <PocketTools />
            <SectionHeader title="Recent" />
          </>
        }
        ListEmptyComponent={
          <View style={styles.state}>
            <CompactContext value>
              <LoadableView
                loadable={savedItems}
                hasBanner={false}
                skeleton={<ListSkeleton rowCount={3} hasAvatars={false} />}
                empty={{
                  illustration: 'document',
                  title: 'Nothing saved yet',
                  text: 'Deliveries, minutes and documents show up here.',
                }}
              >
                {() => null}
              </LoadableView>
            </CompactContext>
          </View>
        }
      />
    </TabScreen>
  );
}

// The list and LoadableView each apply the screen margin.
const styles = StyleSheet.create({ state: { marginHorizontal: -spacing.screen } });

import { FlatList, ScrollView, View } from 'react-native';
import { Rule } from '@/ui/layout';
import { space } from '@/ui/tokens';
import { JobRow } from './job-row';
import { LaneHeading } from './lane-heading';
import type { Lane } from './lanes';

const column = { flex: 1, minWidth: 150 };

/** The board at a desk: each lane a column that scrolls by itself. */
export function BoardColumns({ lanes }: { lanes: Lane[] }) {
  return (
    <ScrollView horizontal contentContainerStyle={{ flex: 1, gap: space.xl }}>
      {lanes.map((lane) => (
        <View key={lane.name} style={column}>
          <LaneHeading lane={lane} />
          <Rule />
          <FlatList
            data={lane.jobs}
            renderItem={({ item }) => <JobRow job={item} />}
            ItemSeparatorComponent={Rule}
            initialNumToRender={6}
            windowSize={3}
          />
        </View>
      ))}
    </ScrollView>
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { JobDetail } from '@/features/job';
import { themed, useIsDesk } from '@/ui/theme';
import { Board } from './board';

export function InboxScreen() {
  const desk = useIsDesk();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (desk) return <Desk id={id} onClose={() => router.setParams({ id: undefined })} />;
  return <Board wide={false} onOpen={(job) => router.push(`/jobs/${job}`)} />;
}

export function JobScreen() {
  const desk = useIsDesk();
  const { id } = useLocalSearchParams<{ id: string }>();
  return desk ? <Desk id={id} onClose={() => router.dismissTo('/inbox')} /> : <JobDetail id={id} />;
}

/** The whole board, which narrows to a list while a job stands beside it. */
function Desk({ id, onClose }: { id: string | undefined; onClose: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.desk}>
      <View style={id ? styles.list : styles.whole}>
        <Board wide={!id} selectedId={id} onOpen={(job) => router.setParams({ id: job })} />
      </View>
      {id && <JobDetail key={id} id={id} onClose={onClose} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  desk: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  list: { width: '38%', maxWidth: 420, borderRightWidth: 1, borderColor: colors.hairline },
}));

import { Row } from './list';
import { PlainView } from './plain';
import { themed } from './theme';
import { radius } from './tokens';
import { Touchable } from './touchable';

interface Props {
  label: string;
  description?: string | undefined;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

/** A switch whose whole row can be tapped. */
export function Toggle({ label, description, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const track = (
    <PlainView style={[styles.track, value && styles.trackOn]}>
      <PlainView style={[styles.knob, value && styles.knobOn]} />
    </PlainView>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <Row title={label} subtitle={description} trailing={track} />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.oval,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: radius.oval, backgroundColor: colors.outline },
  knobOn: { backgroundColor: colors.onAccent },
}));

import { View, type ViewProps } from 'react-native';
import { themed } from './theme';
import { radius, space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const growing = { flex: 1, minWidth: 0 };

export function Column({ gap = 'm', grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, grow && growing, style]} />;
}

interface InlineProps extends Props {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Inline({ gap = 's', wrap, spread, top, style, ...props }: InlineProps) {
  const flow = {
    flexDirection: 'row',
    alignItems: top ? 'flex-start' : 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  } as const;
  return <Column {...props} gap={gap} style={[flow, style]} />;
}

/** For the one thing on a screen that stands out from the paper. */
export function Panel({ style, ...props }: Props) {
  return <Column {...props} style={[useStyles().panel, style]} />;
}

export function Rule() {
  return <View style={useStyles().rule} />;
}

const useStyles = themed((colors) => ({
  panel: {
    padding: space.l,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  rule: { height: 1, backgroundColor: colors.hairline },
}));

import { themed } from './theme';
import { space } from './tokens';

/** A hairline over a footer that shows only while more lies under it: the content's end covers it. */
export const useFooterRule = themed((colors) => ({
  scroller: { zIndex: 1 },
  content: { flexGrow: 1, borderBottomWidth: 1, borderColor: colors.ground },
  footer: { marginTop: -1, paddingTop: space.m, borderTopWidth: 1, borderColor: colors.hairline },
}));

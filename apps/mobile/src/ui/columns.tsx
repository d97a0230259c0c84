import { Children, type ReactNode } from 'react';
import { Column } from './layout';
import { PlainView } from './plain';
import { useIsDesk } from './theme';
import type { Space } from './tokens';

const sideBySide = { flexDirection: 'row', alignItems: 'flex-start' } as const;

/** Its children stand side by side at desk width, and under each other on a phone. */
export function Columns({ gap = 'xl', children }: { gap?: Space; children: ReactNode }) {
  const desk = useIsDesk();
  return (
    <Column gap={gap} style={desk && sideBySide}>
      {Children.map(children, (child) => (
        <PlainView style={desk && { flex: 1, minWidth: 0 }}>{child}</PlainView>
      ))}
    </Column>
  );
}

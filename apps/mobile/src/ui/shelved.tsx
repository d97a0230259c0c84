import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Fills its parent, or is `away`: out of sight and reach, but quick to bring back as it was.
 * It is not drawn before it is first shown.
 */
export function Shelved({ away, children }: { away: boolean; children: ReactNode }) {
  const [wasShown, setWasShown] = useState(!away);
  if (!away && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  // `index.html` lets a browser keep the layout of what is inert.
  const forTheWeb: object = { inert: away };
  return (
    <View {...forTheWeb} style={away ? styles.away : styles.shown}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  away: { display: 'none', position: 'absolute' },
});

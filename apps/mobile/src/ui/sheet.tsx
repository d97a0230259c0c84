import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '@/platform/language';
import { IconButton } from './button';
import { useFooterRule } from './footer-rule';
import { Column, Inline } from './layout';
import { common } from './messages';
import { Text } from './text';
import { themed, useIsDesk } from './theme';
import { radius, space } from './tokens';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A short task over the screen. Render it to open it. A tap outside loses nothing that was typed. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { t } = useLanguage();
  const styles = useStyles();
  const rule = useFooterRule();
  const desk = useIsDesk();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, desk && styles.centred, { paddingTop: top + space.xl }]}
      >
        <View
          style={[
            styles.sheet,
            desk && styles.dialog,
            { paddingBottom: Math.max(bottom, space.l) },
          ]}
        >
          <Inline spread style={styles.header}>
            <Text variant="title" level={2}>
              {title}
            </Text>
            <IconButton icon={X} color="muted" label={t(common.close)} onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={rule.scroller}
            contentContainerStyle={rule.content}
          >
            <Column gap="l" style={styles.content}>
              {children}
            </Column>
          </ScrollView>
          {footer ? (
            <Column gap="s" style={[rule.footer, styles.footer]}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    // In the dark, the scrim alone does not set it off.
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.ground,
  },
  dialog: { borderWidth: 1, borderRadius: radius.sheet, marginBottom: space.xl },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingTop: space.m },
  content: { paddingHorizontal: space.l, paddingVertical: space.s },
  footer: { paddingHorizontal: space.l },
}));

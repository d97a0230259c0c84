import type { ComponentProps } from 'react';
import { Button } from './button';
import { useIsDesk } from './theme';

/** Places a wide screen's main action: under the thumb on a phone, and beside the title at a desk. */
export function useMainAction(button: ComponentProps<typeof Button> | false) {
  const desk = useIsDesk();
  if (!button) return {};
  return desk ? { actions: <Button compact {...button} /> } : { footer: <Button {...button} /> };
}

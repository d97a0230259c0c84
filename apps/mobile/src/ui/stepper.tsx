import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';

interface Props {
  label: string;
  backLabel: string;
  forwardLabel: string;
  atStart?: boolean;
  atEnd?: boolean;
  onStep: (direction: -1 | 1) => unknown;
}

/** Leafs through months or periods. */
export function Stepper({ label, backLabel, forwardLabel, atStart, atEnd, onStep }: Props) {
  return (
    <Inline spread>
      <IconButton
        icon={ChevronLeft}
        label={backLabel}
        disabled={atStart}
        onPress={() => onStep(-1)}
      />
      <Text variant="heading" align="center" aria-live="polite">
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={forwardLabel}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

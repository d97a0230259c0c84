import type { Position } from '@bike-repair/core/contract/places';
import { settingFields } from '@bike-repair/core/contract/workshop-settings';
import { decimalText } from '@bike-repair/core/contract/typed-numbers';
import * as v from 'valibot';
import { useForm } from '@/platform/form';
import { useLanguage } from '@/platform/language';
import { FormField } from '@/ui/form-field';
import { FormSheet } from '@/ui/form-sheet';
import { Column, Inline } from '@/ui/layout';
import { common } from '@/ui/messages';
import { Text } from '@/ui/text';
import { saveAnd, type EditorProps } from '../use-settings';
import { messages } from './messages';

const { lat, lng } = settingFields.position.entries;
const coordinates = v.object({ lat: v.pipe(decimalText, lat), lng: v.pipe(decimalText, lng) });
const written = (pin: Position) => ({ lat: pin.lat.toFixed(5), lng: pin.lng.toFixed(5) });

/** The fields do without the map, for keyboards and for when no map can be shown. */
export function PositionEditor({ settings, onClose }: EditorProps) {
  const { t } = useLanguage();
  const form = useForm(coordinates, written(settings), (position) =>
    saveAnd(onClose)({ position }),
  );
  return (
    <FormSheet
      title={t(messages.position)}
      form={form}
      submitLabel={t(common.save)}
      onClose={onClose}
    >
      <Text color="muted">{t(messages.positionHint)}</Text>
      <Inline top gap="m">
        <Column grow>
          <FormField form={form} name="lat" label={t(messages.latitude)} inputMode="decimal" />
        </Column>
        <Column grow>
          <FormField form={form} name="lng" label={t(messages.longitude)} inputMode="decimal" />
        </Column>
      </Inline>
    </FormSheet>
  );
}

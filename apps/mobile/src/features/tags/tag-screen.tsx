import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOrder } from '@/features/orders';
import { useTask } from '@/platform/api/use-command';
import { useLanguage } from '@/platform/language';
import { Button } from '@/ui/button';
import { Panel } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Pending } from '@/ui/states';
import { Text } from '@/ui/text';
import { palettes, radius } from '@/ui/tokens';
import { messages } from './messages';
import { printPage } from './print-page';
import { tagOf, tagPage, type Tag } from './tag';

export function TagScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t, language } = useLanguage();
  const query = useOrder(id);
  const tag = query.data && tagOf(query.data, language);
  const print = useTask(printPage);

  const footer = tag && (
    <>
      <ErrorNotice error={print.error} />
      <Button
        icon={Printer}
        label={t(messages.print)}
        busy={print.busy}
        onPress={() => print.run(tagPage(tag))}
      />
    </>
  );
  return (
    <Screen title={t(messages.tag)} backTo={`/jobs/${id}`} footer={footer}>
      {tag ? <Preview tag={tag} /> : <Pending query={query} />}
    </Screen>
  );
}

// Scanners need dark on light, also in dark mode.
const { ink, surface } = palettes.light;

function Preview({ tag: { number, qrCode, lines } }: { tag: Tag }) {
  const { t } = useLanguage();
  return (
    <>
      <Panel gap="xs" style={{ width: 260, alignSelf: 'center', alignItems: 'center' }}>
        <Text variant="display">{number}</Text>
        <View
          role="img"
          aria-label={t(messages.qrCode)}
          style={{ backgroundColor: surface, borderRadius: radius.panel }}
        >
          <Svg width={200} height={200} viewBox={qrCode.viewBox}>
            <Path d={qrCode.path} fill={ink} />
          </Svg>
        </View>
        {lines.map((line, index) => (
          <Text key={index} variant={index === 0 ? 'strong' : 'small'} align="center">
            {line}
          </Text>
        ))}
      </Panel>
      <Text color="muted" align="center">
        {t(messages.about)}
      </Text>
    </>
  );
}

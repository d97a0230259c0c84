import { listOwnPrices, type WrittenPrice } from '@bike-repair/core/contract/price-list';
import { matcherFor } from '@bike-repair/core/rules/search';
import { completeNames } from '@bike-repair/core/rules/price-names';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useApi } from '@/platform/api/use-api';
import { useLanguage } from '@/platform/language';
import { useRole } from '@/platform/session';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { List, Row } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { messages } from './messages';
import { PriceFiles } from './price-files';
import { PriceSheet } from './price-sheet';

export function PriceListScreen() {
  const { t } = useLanguage();
  const manages = useRole() === 'manager';
  const query = useApi(listOwnPrices, {});
  const [editing, setEditing] = useState<{ price?: WrittenPrice }>();
  return (
    <Screen
      title={t(messages.priceList)}
      backTo="/workshop"
      onRefresh={query.refresh}
      footer={
        manages && <Button icon={Plus} label={t(messages.add)} onPress={() => setEditing({})} />
      }
    >
      {manages && <PriceFiles />}
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <Prices
              prices={items}
              onEdit={manages ? (price) => setEditing({ price }) : undefined}
            />
          ) : (
            <EmptyState
              icon={Tags}
              title={t(messages.empty)}
              text={t(manages ? messages.emptyText : messages.emptyForStaff)}
            />
          )
        }
      </Loaded>
      {editing && <PriceSheet price={editing.price} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

interface PricesProps {
  prices: WrittenPrice[];
  onEdit: ((price: WrittenPrice) => void) | undefined;
}

function Prices({ prices, onEdit }: PricesProps) {
  const { t, formats } = useLanguage();
  const [search, setSearch] = useState('');
  const matches = matcherFor(search);
  const found = prices.filter(({ names }) => matches(Object.values(names)));
  return (
    <Column>
      <TextField
        hideLabel
        icon={Search}
        label={t(messages.search)}
        placeholder={t(messages.search)}
        value={search}
        onChangeText={setSearch}
      />
      {found.length === 0 && <Text color="muted">{t(messages.noMatch)}</Text>}
      <List>
        {found.map((price) => {
          const name = t(completeNames(price.names));
          const others = Object.values(price.names).filter((other) => other && other !== name);
          return (
            <Row
              key={price.id}
              role="button"
              title={name}
              subtitle={others.join(' · ')}
              trailing={<Text variant="heading">{formats.money(price.amountOre)}</Text>}
              onPress={onEdit && (() => onEdit(price))}
            />
          );
        })}
      </List>
    </Column>
  );
}

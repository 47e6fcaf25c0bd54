import type { CatalogueMerchant } from '@cashflow/core/merchants/catalogue';
import { PURPOSES } from '@cashflow/core/purposes/purposes';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { LogoAvatar } from '@/components/logos/LogoAvatar';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Empty, Failure, Loading } from '@/components/ui/States';
import { SPACE } from '@/lib/theme/tokens';
import { useCatalogueSearch } from './useCatalogueSearch';

interface Props {
  open: boolean;
  onClose: () => void;
  ledgerId: string;
  chosenId: string | null;
  onChoose: (merchant: CatalogueMerchant) => void;
}

export function CatalogueSheet({ open, ...choice }: Props): ReactNode {
  return (
    <Sheet open={open} onClose={choice.onClose} title="Pick a merchant" tall>
      <CatalogueResults {...choice} />
    </Sheet>
  );
}

function CatalogueResults({ ledgerId, chosenId, onChoose, onClose }: Omit<Props, 'open'>): ReactNode {
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useCatalogueSearch(search);

  function results(): ReactNode {
    if (error) return <Failure error={error} onRetry={() => void refetch()} />;
    if (!data) return <Loading />;
    if (data.merchants.length === 0) {
      return (
        <Empty
          icon="store-search-outline"
          title="Not in the catalogue"
          message="Try fewer letters, or close this and type the name yourself."
        />
      );
    }
    return (
      <Group>
        {data.merchants.map((merchant) => (
          <Row
            key={merchant.id}
            title={merchant.name}
            subtitle={merchant.purpose ? PURPOSES[merchant.purpose].label : undefined}
            leading={
              <LogoAvatar
                ledgerId={ledgerId}
                logoUrl={merchant.logoUrl}
                name={merchant.name}
                category={{ icon: 'storefront-outline' }}
              />
            }
            selected={merchant.id === chosenId}
            onPress={() => {
              onClose();
              onChoose(merchant);
            }}
          />
        ))}
      </Group>
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search merchants" value={search} onChange={setSearch} autoFocus />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {results()}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.screen, paddingTop: 4, paddingBottom: SPACE.between },
  list: { paddingHorizontal: SPACE.screen, paddingBottom: SPACE.screen },
});

import type { ArtworkCredit, CreditsReply, SourceCredit } from '@cashflow/core/merchants/catalogue';
import { countOf } from '@cashflow/core/text/plural';
import { openBrowserAsync } from 'expo-web-browser';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Group } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { InViewFirst } from '@/components/ui/InViewFirst';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Failure, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useServerQuery } from '@/hooks/useServerQuery';
import { showError } from '@/lib/feedback/toast';
import { SPACE } from '@/lib/theme/tokens';

export function CreditsScreen(): ReactNode {
  const { data, error, refetch } = useServerQuery<CreditsReply>('/merchants/credits');
  return (
    <Screen title="Logo credits">
      <Text tone="muted">
        Merchant logos come from these open icon sets. We set each mark on its brand’s colour, thicken fine
        outlines, and share the result under the same licence. A well-known chain with no mark gets its
        initials.
      </Text>
      <InViewFirst after={170} each={190}>
        {[...(data?.credits ?? []), ...(data?.sources ?? [])].map((credit) => (
          <CreditCard key={credit.title + credit.licence} credit={credit} />
        ))}
      </InViewFirst>
      {!data && (error ? <Failure error={error} onRetry={() => void refetch()} /> : <Loading />)}
      <Text variant="caption" tone="muted">
        Names and logos are their owners’ trademarks. They are shown only to say who was paid, and imply no
        endorsement.
      </Text>
    </Screen>
  );
}

function CreditCard({ credit }: { credit: ArtworkCredit | SourceCredit }): ReactNode {
  const linkTo = (url: string): object => ({
    role: 'link',
    trailing: <Icon name="open-in-new" size={18} tone="muted" />,
    onPress: () => void openBrowserAsync(url).catch(showError),
  });
  return (
    <Group>
      <Row title={credit.title} subtitle={`By ${credit.author}`} {...linkTo(credit.url)} />
      <Row
        title="Licence"
        value={credit.licence.replaceAll('-', ' ').replace('BY SA', 'BY-SA')}
        {...linkTo(credit.licenceUrl)}
      />
      {'gives' in credit ? <Row title={credit.gives} /> : <Logos names={credit.merchantNames} />}
    </Group>
  );
}

function Logos({ names }: { names: string[] }): ReactNode {
  const [isListed, setListed] = useState(false);
  return (
    <>
      <Row
        title={countOf(names.length, 'logo')}
        trailing={<Icon name={isListed ? 'chevron-up' : 'chevron-down'} size={20} tone="muted" />}
        onPress={() => setListed(!isListed)}
      />
      {isListed && (
        <Text variant="caption" tone="muted" style={styles.names}>
          {names.join(', ')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ names: { padding: SPACE.rowX } });

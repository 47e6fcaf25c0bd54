import type { Ledger } from '@cashflow/core/model/rows';
import type { GuestRole, Member } from '@cashflow/core/sharing/members';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROLE_LABELS } from '@/components/ledgers/LedgerRow';
import { Button } from '@/components/ui/Button';
import { ChipFace } from '@/components/ui/Chip';
import { PickerTarget } from '@/components/forms/PickerField';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/useLedgers';
import { useServerAction } from '@/hooks/useServerAction';
import { askToConfirm } from '@/lib/feedback/confirm';
import { SPACE, WRAPPING_ROW } from '@/lib/theme/tokens';
import { hasLargeText } from '@/lib/theme/typography';
import { GUEST_ROLES } from './roles';

const UNDER_NAME = SPACE.rowX + 40 + SPACE.between;

export function MemberRow({ ledger, member }: { ledger: Ledger; member: Member }): ReactNode {
  const { run } = useServerAction();
  const { userId, displayName, email, role } = member;
  const path = `/ledgers/${ledger.id}/members/${userId}`;
  const person = {
    icon: 'account',
    iconColor: ledger.color,
    title: userId === useUser().id ? `${displayName} (you)` : displayName,
    subtitle: email ?? undefined,
  };
  if (ledger.role !== 'owner' || role === 'owner')
    // Beside the role, an ordinary address would break in two.
    return <Row {...person} stacked value={<Text variant="label">{ROLE_LABELS[role]}</Text>} />;

  async function remove(): Promise<void> {
    const agreed = await askToConfirm({
      title: `Remove ${displayName}?`,
      message: `They lose access to ${ledger.name} at once. The transactions they added stay.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) await run((api) => api.delete(path));
  }

  return (
    <View>
      <Row {...person} />
      <View style={styles.controls}>
        <View style={styles.role}>
          <ChipFace label={ROLE_LABELS[role]} trailingIcon="chevron-down" />
          <PickerTarget<GuestRole>
            label={`Role of ${displayName}`}
            options={GUEST_ROLES}
            value={role}
            onChange={(chosen) => run((api) => api.put(path, { role: chosen }))}
          />
        </View>
        <Button
          compact
          destructive
          kind="text"
          label="Remove"
          aria-label={`Remove ${displayName}`}
          onPress={remove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...WRAPPING_ROW,
    justifyContent: 'space-between',
    marginTop: -SPACE.tight,
    paddingLeft: hasLargeText() ? SPACE.rowX : UNDER_NAME,
    paddingBottom: SPACE.tight,
  },
  role: { paddingVertical: 4 },
});

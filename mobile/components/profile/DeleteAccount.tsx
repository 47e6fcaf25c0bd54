import type { DeletionPreview } from '@cashflow/core/sharing/members';
import { sameName } from '@cashflow/core/text/fold';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { ExportRows } from '@/components/export/ExportRows';
import { Banner } from '@/components/ui/Banner';
import { FormPage } from '@/components/forms/FormPage';
import { TextField } from '@/components/forms/TextField';
import { useZodForm } from '@/components/forms/useZodForm';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Failure, Loading } from '@/components/ui/States';
import { useDevice } from '@/hooks/useDevice';
import { useServerQuery } from '@/hooks/useServerQuery';
import { deleteAccountOnServer } from '@/lib/session/deleteAccount';
import { endSession, SESSION_ENDS } from '@/lib/session/lifecycle';

const TITLE = 'Delete account';
const schema = z.object({
  typed: z.string().refine((typed) => sameName(typed, 'delete'), 'Type “delete” to confirm'),
});

export function DeleteAccount(): ReactNode {
  const { api } = useDevice();
  const { data, error, refetch } = useServerQuery<DeletionPreview>('/account/deletion');
  const form = useZodForm(schema, { typed: '' });
  if (!data)
    return <Screen title={TITLE}>{error ? <Failure error={error} onRetry={refetch} /> : <Loading />}</Screen>;

  async function deleteAccount(): Promise<void> {
    await deleteAccountOnServer(api);
    await endSession(SESSION_ENDS.accountDeleted);
    router.dismissTo('/');
  }

  return (
    <FormPage
      destructive
      form={form}
      title={TITLE}
      submitLabel={TITLE}
      onSubmit={deleteAccount}
      onDone={() => undefined}
    >
      <Banner
        tone="warning"
        title="This cannot be undone"
        message="Your ledgers, sessions and bank connections are erased at once. Transactions you added to other people’s ledgers stay, without your name."
      />
      {data.ledgers.length > 0 && (
        <>
          <SectionHeading title="Ledgers that will be erased" />
          <Group>
            {data.ledgers.map(({ name, otherMembers }, place) => (
              <Row
                key={place}
                icon="book-remove-outline"
                title={name}
                subtitle={otherMembers.length > 0 ? `${otherMembers.join(', ')} will lose access` : undefined}
              />
            ))}
          </Group>
        </>
      )}
      <Group>
        <TextField
          control={form.control}
          name="typed"
          label="Type “delete” to confirm"
          placeholder="Type here"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Group>
      <SectionHeading title="Keep a copy first" />
      <ExportRows />
    </FormPage>
  );
}

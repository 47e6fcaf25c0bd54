import type { StatementChoices } from '@cashflow/core/statements/choices';
import type { StatementQuestion } from '@cashflow/core/statements/replies';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Group } from '@/components/ui/Group';
import { Row } from '@/components/ui/Row';

interface Props {
  questions: readonly StatementQuestion[];
  onAnswer: (answer: StatementChoices) => void;
}

/** Asks one at a time, since an answer can settle the next. */
export function Questions({ questions: [question], onAnswer }: Props): ReactNode {
  if (!question) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="help-circle-outline"
        title="A question about this file"
        message={question.message}
      />
      <Group>
        {question.options.map(({ value, label }) => (
          <Row key={value} title={label} onPress={() => onAnswer({ [question.choice]: value })} />
        ))}
      </Group>
    </>
  );
}

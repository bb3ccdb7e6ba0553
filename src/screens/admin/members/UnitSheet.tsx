import * as v from 'valibot';

import { requests } from '@domain/contract/requests';
import type { Membership } from '@domain/model/people';

import { Input } from '@/components/Input';
import { useCallable } from '@/hooks/useAction';
import { closing, useForm } from '@/hooks/useForm';
import { useWords } from '@/i18n/Words';
import { FormSheet } from '@/screens/common/FormSheet';

const schema = v.pick(requests.setUnit, ['unit']);

export function UnitSheet({ member, onClose }: { member: Membership; onClose(): void }) {
  const { condoId, userId } = member;
  const { t } = useWords();
  const save = useCallable('setUnit');
  const form = useForm({
    schema,
    initialValues: { unit: member.unit ?? '' },
    onSubmit: ({ unit }) =>
      save.run({ condoId, userId, unit }).then(closing(onClose, t('member.unit.done'))),
  });
  return (
    <FormSheet
      title={t('member.unit.action')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <Input
        {...form.input('unit')}
        label={t('field.unit')}
        hint={t('member.unit.hint')}
        icon="home-outline"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

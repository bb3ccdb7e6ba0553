import { useRef } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';

import { name, plate } from '@domain/contract/fields';
import type { User } from '@domain/model/people';

import { Input } from '@/components/Input';
import { closing, useForm } from '@/hooks/useForm';
import { useUpdateProfile } from '@/hooks/useProfileChanges';
import { useWords } from '@/i18n/Words';
import { NameInput } from '@/screens/common/AccountInputs';
import { FormSheet } from '@/screens/common/FormSheet';

const schema = v.object({ name, plate });

export type Detail = keyof typeof schema.entries;

interface DetailsSheetProps {
  user: User;
  focus: Detail;
  onClose(): void;
}

export function DetailsSheet({ user, focus, onClose }: DetailsSheetProps) {
  const { t } = useWords();
  const update = useUpdateProfile();
  const plateInput = useRef<TextInput>(null);
  const form = useForm({
    schema,
    initialValues: { name: user.name, plate: user.plate ?? '' },
    onSubmit: (details) => update.run(details).then(closing(onClose, t('profile.saved'))),
  });

  return (
    <FormSheet
      title={t('profile.edit')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <NameInput
        {...form.input('name')}
        autoFocus={focus === 'name'}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => plateInput.current?.focus()}
      />
      <Input
        {...form.input('plate')}
        ref={plateInput}
        label={t('profile.plate')}
        optional
        hint={t('profile.plateHint')}
        icon="car-sport-outline"
        autoFocus={focus === 'plate'}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

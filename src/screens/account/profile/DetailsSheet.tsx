import { useRef } from 'react';
import type { TextInput } from 'react-native';
import * as v from 'valibot';

import { name, plate } from '@domain/contract/fields';
import type { User } from '@domain/model/people';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Input } from '@/components/Input';
import { Sheet } from '@/components/Sheet';
import { useForm } from '@/hooks/useForm';
import { useUpdateProfile } from '@/hooks/useProfileChanges';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

const schema = v.object({ name, plate });

export type Detail = keyof typeof schema.entries;

interface DetailsSheetProps {
  user: User;
  focus: Detail;
  onClose(): void;
}

export function DetailsSheet({ user, focus, onClose }: DetailsSheetProps) {
  const { t } = useWords();
  const isOffline = useOffline();
  const update = useUpdateProfile();
  const plateInput = useRef<TextInput>(null);
  const form = useForm({
    schema,
    initialValues: { name: user.name, plate: user.plate ?? '' },
    async onSubmit(details) {
      const outcome = await update.run(details);
      if (!outcome.ok) return outcome;
      onClose();
      showToast(t('profile.saved'));
    },
  });

  return (
    <Sheet
      title={t('profile.edit')}
      holdsTyping={form.dirty}
      onClose={onClose}
      footer={
        <>
          <FailureNote failure={isOffline ? { reason: 'offline' } : form.failure} />
          <Button
            label={t('common.save')}
            needsConnection
            pending={form.pending}
            onPress={form.submit}
          />
        </>
      }
    >
      <Input
        {...form.input('name')}
        label={t('field.name')}
        icon="person-outline"
        autoFocus={focus === 'name'}
        autoComplete="name"
        autoCapitalize="words"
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
    </Sheet>
  );
}

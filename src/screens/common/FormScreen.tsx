import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Column } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { Screen } from '@/screens/common/Screen';
import { space } from '@/theme';

interface FormScreenProps extends ComponentProps<typeof FailureNote> {
  title: string;
  heading: string;
  intro: string;
  submit: Pick<ButtonProps, 'label' | 'pending' | 'disabled' | 'onPress'>;
  onBack?: () => void;
}

/** One question on the way in: what is asked and why, its fields, and the button that sends them. */
export function FormScreen(props: PropsWithChildren<FormScreenProps>) {
  return (
    <Screen
      title={props.title}
      onBack={props.onBack}
      footer={
        <>
          <FailureNote failure={props.failure} />
          <Button {...props.submit} needsConnection />
        </>
      }
    >
      <Column gap={1} style={styles.lead}>
        <Txt kind="title" role="heading" aria-level={2}>
          {props.heading}
        </Txt>
        <Txt colour="quiet">{props.intro}</Txt>
      </Column>
      <Column gap={4}>{props.children}</Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ lead: { paddingVertical: space[2] } });

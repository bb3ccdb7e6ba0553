import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useWords } from '@/i18n/Words';
import { corner, size, space, textStyles, themed, usePalette } from '@/theme';

import { useSpoken } from './Callout';
import { Icon, type IconName } from './Icon';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

export interface InputProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit or a button at the end of the box. */
  trail?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps) {
  const { label, hideLabel, optional, hint, error, icon, trail, ...input } = props;
  const { t } = useWords();
  const styles = useInputStyles();
  const [isFocused, setFocused] = useState(false);
  useSpoken(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Txt kind="label">
          {label}
          {optional && <Txt kind="small">{` (${t('common.optional')})`}</Txt>}
        </Txt>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={18} colour="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={usePalette().quiet}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.text, input.multiline && styles.multiline, input.style]}
        />
        {typeof trail === 'string' ? (
          <Txt kind="small" style={styles.unit}>
            {trail}
          </Txt>
        ) : (
          trail
        )}
      </View>
      {error ? (
        <Txt kind="small" colour="danger" role="alert">
          {error}
        </Txt>
      ) : (
        hint !== undefined && <Txt kind="small">{hint}</Txt>
      )}
    </View>
  );
}

export function PasswordInput(props: InputProps) {
  const { t } = useWords();
  const [isShown, setShown] = useState(false);
  return (
    <Input
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trail={
        <RoundButton
          look="bare"
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}

export function SearchInput(props: InputProps & { onChangeText(text: string): void }) {
  const { t } = useWords();
  return (
    <Input
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      trail={
        Boolean(props.value) && (
          <RoundButton
            look="bare"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

export const useInputStyles = themed((palette) => ({
  field: { gap: 6 },
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    paddingLeft: space[3],
    paddingRight: 2,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  invalid: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button - 2,
    paddingVertical: space[3],
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.heading,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  unit: { paddingRight: space[3] },
}));

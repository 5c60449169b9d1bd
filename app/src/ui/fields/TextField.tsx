import type { ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { IconButton, type IconButtonProps } from '../controls/IconButton';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../theme';
import { Field } from './Field';

export interface TextFieldProps extends Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  error?: string;
  /** A button inside the field's end. */
  action?: IconButtonProps;
}

export function TextField({ label, onChange, error, action, ...props }: TextFieldProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Field label={label} error={error}>
      <View style={styles.container}>
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          onChangeText={onChange}
          style={{ backgroundColor: colors.surface }}
          outlineStyle={styles.outline}
          contentStyle={[
            styles.content,
            props.multiline && styles.multiline,
            action && styles.besideAction,
          ]}
          {...props}
        />
        {action && (
          <View style={styles.action}>
            <IconButton {...action} />
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  outline: { borderRadius: radius.control },
  content: { minHeight: 48, minWidth: 0, paddingHorizontal: spacing.md },
  multiline: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
  besideAction: { marginRight: MIN_TOUCH_SIZE - spacing.md },
  action: { position: 'absolute', right: 0 },
});

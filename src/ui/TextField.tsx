import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { createStyles, RADIUS, SPACE, TARGET_SIZE, TEXT_VARIANTS, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionStrong" color="danger">
      {message}
    </Text>
  );
}

export function TextField({ label, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textMuted" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web has no submitBehavior.
        blurOnSubmit={props.submitBehavior !== 'submit'}
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={2}
        style={[styles.input, Boolean(error) && styles.invalid]}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACE.xs },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  invalid: { borderColor: colors.danger },
}));

import { clsx } from 'clsx';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/hooks/use-colors';
import { MAX_FONT_SCALES, Text, textStyle, type TextVariant } from './text';

interface TextBoxProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  invalid?: boolean;
}

/** The bare box, for where its purpose is plain and the label is only spoken. */
export function TextBox({ label, variant = 'body', invalid, className, ...props }: TextBoxProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      placeholderTextColor={colors.muted}
      // A line height pushes the text of an iOS field off centre.
      style={{ ...textStyle(variant), lineHeight: undefined, color: colors.foreground }}
      className={clsx(
        'min-h-[52px] min-w-0 rounded-control border-2 bg-raised px-3.5 py-2 web:outline-none',
        invalid ? 'border-error focus:border-error' : 'border-border focus:border-primary',
        className,
      )}
      {...props}
    />
  );
}

export function FieldError({ text }: { text: string | undefined }) {
  return text ? (
    <Text role="alert" aria-live="polite" variant="tag" color="errorInk">
      {text}
    </Text>
  ) : null;
}

export function TextField({ error, ...props }: TextBoxProps & { error?: string }) {
  return (
    <View className="gap-2">
      <Text variant="label">{props.label}</Text>
      <TextBox invalid={Boolean(error)} {...props} />
      <FieldError text={error} />
    </View>
  );
}

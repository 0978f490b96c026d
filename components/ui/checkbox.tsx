import { Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3"
    >
      <Icon
        name={checked ? 'check-box' : 'check-box-outline-blank'}
        size="large"
        color={checked ? 'primaryInk' : 'outline'}
      />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
    </Tappable>
  );
}

import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

interface SideButtonProps {
  icon: IconName;
  label: string;
  isFilled?: boolean;
  onPress: () => void;
}

/** Stands beside the round microphone. */
export function SideButton({ icon, label, isFilled, onPress }: SideButtonProps) {
  return (
    <Tappable onPress={onPress} className="items-center gap-1">
      <View
        className={`h-14 w-14 items-center justify-center rounded-control ${isFilled ? 'bg-englishFill' : 'bg-englishSoft'}`}
      >
        <Icon name={icon} color={isFilled ? 'onFill' : 'englishInk'} />
      </View>
      <Text variant="tag" color="englishInk" className="text-center">
        {label}
      </Text>
    </Tappable>
  );
}

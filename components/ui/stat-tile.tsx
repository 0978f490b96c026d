import { useWindowDimensions } from 'react-native';
import { Card } from './card';
import { Text } from './text';

/** One big figure over its name. Several stand in a wrapping row, where a long figure takes the room it needs. */
export function StatTile({ value, label }: { value: string | number; label: string }) {
  const { fontScale } = useWindowDimensions();
  const isContentSized = `${value}`.length > 2 || fontScale > 1;
  return (
    <Card accessible className={isContentSized ? 'grow' : 'grow basis-20'}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

import { Card } from './card';
import { Text } from './text';

/** One big figure over its name. Several stand in a wrapping row, where a long figure takes the room it needs. */
export function StatTile({ value, label }: { value: string | number; label: string }) {
  return (
    <Card accessible className={`${value}`.length > 2 ? 'grow' : 'grow basis-20'}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

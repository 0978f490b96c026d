import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';
import { Section } from './section';
import { Tappable, type TappableProps } from './tappable';
import { MAX_FONT_SCALES, Text } from './text';

/** One of several things to choose from. The chosen one has a heavier edge as well as another colour. */
export function OptionTile({ selected, className, ...props }: TappableProps & { selected: boolean }) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      className={clsx(
        'items-center justify-center rounded-control',
        selected
          ? 'border-2 border-b-4 border-primary bg-primarySoft p-2'
          : 'border border-b-[3px] border-border bg-surface p-[9px]',
        className,
      )}
      {...props}
    />
  );
}

/** Fits a label of seven letters at font scale 1. */
const MIN_TILE_WIDTH = 88;

interface OptionGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Tiles under a title, three to a row at most, of which one is chosen. */
export function OptionGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_TILE_WIDTH * Math.min(fontScale, MAX_FONT_SCALES.label);
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <OptionTile
              key={option.value}
              selected={selected}
              onPress={() => onChange(option.value)}
              className="grow basis-[30%]"
              style={{ minWidth }}
            >
              <Text variant="label" color={selected ? 'primaryInk' : 'foreground'} className="text-center">
                {option.label}
              </Text>
              {option.detail ? (
                <Text variant="caption" color={selected ? 'primaryInk' : 'muted'} className="text-center">
                  {option.detail}
                </Text>
              ) : null}
            </OptionTile>
          );
        })}
      </View>
    </Section>
  );
}

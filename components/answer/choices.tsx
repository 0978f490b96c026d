import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureView } from '@/components/board/figure-view';
import { MathsText } from '@/components/ui/maths-text';
import { OptionTile } from '@/components/ui/option-tile';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useLanguage } from '@/hooks/use-store';
import type { ChoiceOption } from '@/shared/answer';
import { inLanguage } from '@/shared/language';
import { choiceLetter, choiceText } from '@/shared/marking';
import { Picture } from './picture';

/** In Latin letters; a Chinese character is as wide as two. */
const widthOf = (label: string) => label.replace(/[\u3000-\uffef]/g, '..').length;

const LONGEST_IN_A_TILE = { 2: 14, 3: 8 };
const FULL_WIDTH_FIGURE_HEIGHT = 76;

/** By its letter, so that a pick outlasts a change of language. */
export const isPicked = (value: string, index: number) => value.split('.')[0] === choiceLetter(index);

function Letter({ index, selected }: { index: number; selected: boolean }) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full',
        selected ? 'bg-primaryFill' : 'bg-neutralSoft',
      )}
    >
      <Text variant="tag" color={selected ? 'onFill' : 'muted'} maxFontSizeMultiplier={1}>
        {choiceLetter(index)}
      </Text>
    </View>
  );
}

interface ChoicesProps {
  options: ChoiceOption[];
  ruledOut?: string;
  value: string;
  /** `label` is the option's own words, for reading aloud. A picture's would give the answer away. */
  onChange: (value: string, label?: string) => void;
  /** The height of a tile's picture. */
  pictureHeight: number;
  isCompact?: boolean;
}

/** Short choices stand side by side as tiles, and longer ones in rows. */
export function Choices({ options, ruledOut, value, onChange, pictureHeight, isCompact }: ChoicesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isNarrow, isShort } = useScreenSize();
  const columns = options.length % 3 === 0 ? 3 : 2;
  const asTiles = options.every(
    ({ figure, picture, label }) =>
      figure ?? picture ?? widthOf(inLanguage(label, language)) <= LONGEST_IN_A_TILE[columns] - (isNarrow ? 4 : 0),
  );
  const widest = Math.max(...options.map(({ label }) => widthOf(inLanguage(label, language))));
  // Three to a row, all but the shortest would run under the letter.
  const isTight = asTiles && columns === 3 && isShort && widest > 3;
  // A single row can grow in height, so its figures go below the letter and take the tile's full width.
  const hasFullWidthFigures = isShort && !isCompact && options.length <= columns;
  const figureInset = isShort ? 'pl-5' : 'px-2';
  return (
    <View
      role="radiogroup"
      aria-label={t('answer.choices')}
      className={clsx('gap-1.5', asTiles && 'flex-row flex-wrap')}
    >
      {options.map((option, index) => {
        const label = inLanguage(option.label, language);
        const selected = isPicked(value, index);
        const isRuledOut = choiceLetter(index) === ruledOut;
        return (
          <OptionTile
            key={index}
            aria-label={`${choiceLetter(index)}. ${label}`}
            selected={selected}
            disabled={isRuledOut}
            onPress={() => onChange(choiceText(options, index, language), option.picture ? undefined : label)}
            className={clsx(
              asTiles
                ? ['grow', columns === 3 ? 'basis-1/4' : 'basis-2/5']
                : ['flex-row', isShort ? 'gap-1.5' : 'gap-2.5'],
              isRuledOut && 'opacity-30',
            )}
            style={asTiles && { minHeight: Math.max(56, pictureHeight) }}
          >
            <View className={clsx(asTiles && 'absolute left-1 top-1 z-10')}>
              <Letter index={index} selected={selected} />
            </View>
            {option.picture ? (
              <Picture name={option.picture} size={isNarrow ? 'small' : 'medium'} label={label} />
            ) : option.figure ? (
              <View
                aria-hidden
                className={clsx(
                  'shrink grow justify-center self-stretch',
                  hasFullWidthFigures ? '-mx-1.5 pt-5' : figureInset,
                )}
              >
                <FigureView
                  figure={option.figure}
                  language={language}
                  maxHeight={hasFullWidthFigures ? FULL_WIDTH_FIGURE_HEIGHT : pictureHeight}
                />
              </View>
            ) : (
              <MathsText
                variant={asTiles && widest <= 5 && !isTight ? 'heading' : 'label'}
                color={selected ? 'primaryInk' : 'foreground'}
                centred={asTiles}
                className={clsx(!asTiles && ['flex-1', isShort && '-my-2 -mr-1'], isTight && 'pt-3')}
              >
                {label}
              </MathsText>
            )}
          </OptionTile>
        );
      })}
    </View>
  );
}

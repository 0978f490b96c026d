import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useReadToYoungChild } from '@/hooks/use-voice';
import { tileJoint } from '@/lib/tiles';
import { Tile, TILE_BOX } from './tile';
import { useTiles } from './use-tiles';

interface TilesProps {
  tiles: string[];
  value: string;
  onChange: (value: string) => void;
}

/** Builds a word from letters or a sentence from words, by tapping or dragging. */
export function Tiles({ tiles, value, onChange }: TilesProps) {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useScreenSize();
  const readOut = useReadToYoungChild();
  const { order, toggle, drop, keepView } = useTiles(tiles, value, onChange);

  function tile(index: number) {
    const text = tiles[index] ?? '';
    const isPlaced = order.includes(index);
    function press() {
      toggle(index);
      if (!isPlaced) readOut(text, 'en');
    }
    return (
      <Tile
        key={index}
        ref={keepView(index)}
        text={text}
        isPlaced={isPlaced}
        onPress={press}
        onDrop={(moved) => drop(index, moved)}
      />
    );
  }

  return (
    <View className={isShort ? 'gap-2' : 'gap-4'}>
      <View
        ref={keepView('line')}
        role="group"
        aria-label={t('answer.yours')}
        className={clsx(
          'flex-row flex-wrap content-center items-center justify-center rounded-control border-2 border-dashed border-english',
          isShort ? 'min-h-[68px] gap-1 p-1' : 'min-h-20 gap-1.5 p-2',
        )}
      >
        {order.map(tile)}
        {order.length === 0 && (
          <Text color="muted" className="text-center">
            {t(tileJoint(tiles) ? 'answer.placeWords' : 'answer.placeLetters')}
          </Text>
        )}
      </View>
      <View
        role="group"
        aria-label={t('answer.tiles')}
        className={clsx('flex-row flex-wrap justify-center', isNarrow ? '-mx-2 gap-[3px]' : 'gap-2')}
      >
        {tiles.map((text, index) =>
          order.includes(index) ? (
            <View key={index} aria-hidden className={clsx(TILE_BOX, 'border-neutralSoft bg-neutralSoft')}>
              <Text variant="heading" className="opacity-0">
                {text}
              </Text>
            </View>
          ) : (
            tile(index)
          ),
        )}
      </View>
    </View>
  );
}

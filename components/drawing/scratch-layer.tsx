import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import type { Point } from '@/shared/figures';
import { InkSurface } from './ink-surface';
import { useStroke } from './use-stroke';

const PEN_WIDTH = 3;

/** A clear sheet over its parent, for working by finger. */
export function ScratchLayer() {
  const { t } = useTranslation();
  // Every state of the sheet is kept, newest first, so that rubbing out can be undone too.
  const [sheets, setSheets] = useState<Point[][][]>([]);
  const [strokes = []] = sheets;
  const finger = useStroke((stroke) => setSheets([[...strokes, stroke], ...sheets]));
  return (
    <View className="absolute inset-0">
      <InkSurface label={t('board.scratch')} strokes={strokes} finger={finger} penWidth={PEN_WIDTH} />
      <View className="absolute bottom-2 right-2 flex-row gap-2">
        <IconButton
          icon="undo"
          tone="primary"
          label={t('board.undo')}
          repeats
          disabled={sheets.length === 0}
          onPress={() => setSheets(sheets.slice(1))}
        />
        <IconButton
          icon="delete-outline"
          tone="primary"
          label={t('board.clear')}
          disabled={strokes.length === 0}
          onPress={() => setSheets([[], ...sheets])}
        />
      </View>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { TouchArea } from '@/components/touch/touch-area';
import { Card, TappableCard } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { IconTile } from '@/components/ui/tinted';
import { useWidth } from '@/hooks/use-size';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { PAPER_MARKS } from '@/shared/paper';
import { BADGE_SIZE, MarkBadge } from './mark-badge';
import { PhotoMark } from './photo-mark';
import { useReport } from './use-report';
import { useZoom } from './use-zoom';

function Legend({ questions }: { questions: ReportQuestion[] }): ReactNode {
  const { t } = useTranslation();
  return PAPER_MARKS.map((mark) => {
    const { length } = questions.filter((question) => question.mark === mark);
    return (
      length > 0 && (
        <View
          key={mark}
          accessible
          role="img"
          aria-label={`${t(`report.marks.${mark}`)} ${length}`}
          className="flex-row items-center gap-1"
        >
          <MarkBadge mark={mark} />
          <Text variant="tag">{length}</Text>
        </View>
      )
    );
  });
}

function MarkedPhoto({ number, aspectRatio }: { number: number; aspectRatio: number }) {
  const { t } = useTranslation();
  const { report, photos } = useReport();
  const [width, onLayout] = useWidth();
  const size = { width, height: width / aspectRatio };
  const { zoom, touches, style, canZoomIn, zoomIn, zoomOut } = useZoom(size.width, size.height);
  const uri = photos[number - 1];
  const questions = report.questions.filter(({ page }) => page === number);
  const scale = Math.min(
    1 / Math.round(zoom),
    ...questions.map(({ box }) => Math.max(0.45, (box.height * size.height) / BADGE_SIZE)),
  );
  return (
    <Card className="overflow-hidden !p-0">
      <TouchArea {...touches} onLayout={onLayout} className="overflow-hidden bg-neutralSoft" style={{ aspectRatio }}>
        {uri && (
          <View style={style}>
            <Image aria-label={t('report.photo', { number })} source={{ uri }} resizeMethod="scale" style={size} />
            {questions.map((question) => (
              <PhotoMark key={question.id} question={question} scale={scale} {...size} />
            ))}
          </View>
        )}
      </TouchArea>
      <View className="flex-row items-center pl-3.5 pr-1">
        <View className="flex-1 flex-row flex-wrap gap-x-3 gap-y-1 py-1">
          <Legend questions={questions} />
        </View>
        <IconButton
          repeats
          icon="zoom-out"
          color="primaryInk"
          label={t('report.zoomOut')}
          disabled={zoom === 1}
          onPress={zoomOut}
        />
        <IconButton
          repeats
          icon="zoom-in"
          color="primaryInk"
          label={t('report.zoomIn')}
          disabled={!canZoomIn}
          onPress={zoomIn}
        />
      </View>
    </Card>
  );
}

export function MarkedPhotos() {
  const { t } = useTranslation();
  const { report, photos, reloadPhotos } = useReport();
  const [shown, setShown] = useState(report.pages.findIndex(({ state }) => state === 'read'));
  return (
    <>
      {report.pages.length > 1 && (
        <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
          {report.pages.map((_, index) => (
            <Chip
              key={index}
              label={t('papers.page', { number: index + 1 })}
              selected={index === shown}
              onPress={() => setShown(index)}
            />
          ))}
        </View>
      )}
      {photos[shown] === null ? (
        <TappableCard onPress={reloadPhotos} className="flex-row items-center gap-3">
          <IconTile icon="hide-image" tone="neutral" />
          <Text color="muted" className="flex-1">
            {t('report.noPhoto')}
          </Text>
        </TappableCard>
      ) : (
        <MarkedPhoto key={shown} number={shown + 1} aspectRatio={report.pages[shown]?.aspectRatio ?? 1} />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { MathsText } from '@/components/ui/maths-text';
import { useWidth } from '@/hooks/use-size';
import type { ReportQuestion } from '@/shared/contracts/papers';
import { spacedSum } from '@/shared/spaced-sum';
import { useReport } from './use-report';

const TALLEST = 150;
/** In points. Enlarged further, a photo only blurs. */
const WIDEST_PAGE = 1400;
/** As a share of the page, since a stray stroke beside the box may be what makes the answer plain. */
const MARGIN = 0.012;

/** The question's own part of the photo, or its words when there is no photo. */
export function Crop({ question: { page, box, text } }: { question: ReportQuestion }) {
  const { t } = useTranslation();
  const { report, photos } = useReport();
  const [room, onLayout] = useWidth();
  const uri = photos[page - 1];
  const aspectRatio = report.pages[page - 1]?.aspectRatio ?? 1;
  const [left, top] = [Math.max(0, box.x - MARGIN), Math.max(0, box.y - MARGIN / 2)];
  const [across, down] = [
    Math.min(1, box.x + box.width + MARGIN) - left,
    Math.min(1, box.y + box.height + MARGIN / 2) - top,
  ];
  const width = Math.min(WIDEST_PAGE * Math.max(1, aspectRatio), room / across, (TALLEST / down) * aspectRatio);
  const height = width / aspectRatio;
  return (
    <View onLayout={onLayout} className="items-center">
      {uri ? (
        <View className="overflow-hidden rounded-tile" style={{ width: across * width, height: down * height }}>
          <Image
            aria-label={t('report.question')}
            source={{ uri }}
            resizeMethod="scale"
            style={{ position: 'absolute', width, height, left: -left * width, top: -top * height }}
          />
        </View>
      ) : (
        <MathsText variant="label">{spacedSum(text)}</MathsText>
      )}
    </View>
  );
}

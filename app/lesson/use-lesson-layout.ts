import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CHAT_PADDING } from '@/components/chat/chat';
import { useScreenSize } from '@/hooks/use-screen-size';
import { useHeight } from '@/hooks/use-size';
import type { Board } from '@/shared/contracts/tutor';
import {
  getFigureHeight,
  getMaxBoardHeight,
  getMinBoardHeight,
  getSpareHeight,
  type BoardContent,
} from './height-budget';

const BOARD_SPACING = {
  short: { paddingHorizontal: 10, paddingVertical: 6, gap: 2 },
  regular: { paddingHorizontal: 14, paddingVertical: 10, gap: 6 },
  wide: { paddingHorizontal: 24, paddingVertical: 24, gap: 16 },
};
const BOARD_BORDER_WIDTH = 1;
const SCRATCH_SHARE = 0.82;

interface LessonLayoutOptions {
  board: Board | null | undefined;
  isHandsOn: boolean;
  isScratching: boolean;
  /** The id of the tutor's newest message. */
  replyId: string | undefined;
}

/**
 * Divides the page between the board, the chat and the composer. When a reply cannot be read in full beside the
 * composer, the composer collapses to one row until the child expands it.
 */
export function useLessonLayout({ board, isHandsOn, isScratching, replyId }: LessonLayoutOptions) {
  const { isWide, isShort } = useScreenSize();
  const { fontScale } = useWindowDimensions();
  const [pageHeight, measurePage] = useHeight();
  const [sharedHeight, measureShared] = useHeight();
  const [promptHeight, measurePrompt] = useHeight();
  const [workingHeight, measureWorking] = useHeight();
  const [lastLineHeight, measureLastLine] = useHeight();
  const [replyContentHeight, measureReply] = useHeight();
  const [expandedComposerHeight, measureComposer] = useHeight();
  const [expandedReplyId, setExpandedReplyId] = useState<string>();

  const spacing = BOARD_SPACING[isWide ? 'wide' : isShort ? 'short' : 'regular'];
  const hasWorking = Boolean(board?.lines.length);
  const content: BoardContent = {
    figureKind: !board?.figure ? 'none' : isHandsOn ? 'handsOn' : 'still',
    fixedHeight: promptHeight + 2 * (BOARD_BORDER_WIDTH + spacing.paddingVertical + spacing.gap),
    workingHeight: hasWorking ? workingHeight : 0,
    lastLineHeight: hasWorking ? lastLineHeight : 0,
    fontScale,
  };
  const replyHeight = replyContentHeight + 2 * CHAT_PADDING;

  const isEnlarged = isWide || isScratching;
  const enlargedHeight = isWide ? pageHeight : sharedHeight * SCRATCH_SHARE;
  const boardHeight = isEnlarged ? enlargedHeight : getMaxBoardHeight(content, sharedHeight, replyHeight);

  const requiredHeight = (board && !isWide ? getMinBoardHeight(content) : 0) + replyHeight + expandedComposerHeight;
  const isExpanded = expandedReplyId === replyId;

  return {
    measurePage,
    measureShared,
    board: {
      size: isEnlarged ? { height: boardHeight } : { maxHeight: boardHeight },
      figureHeight: getFigureHeight(content, boardHeight, isEnlarged),
      spacing,
      measurePrompt,
      measureWorking,
      measureLastLine,
    },
    // A reply ends with its question, which a child who is answering needs most.
    chat: { readsFromStart: !isExpanded, measureReply },
    composer: {
      isCollapsed: pageHeight > 0 && requiredHeight > pageHeight && !isExpanded,
      spareHeight: isWide ? pageHeight : getSpareHeight(content, pageHeight),
      onExpand: () => setExpandedReplyId(replyId),
      measureExpanded: measureComposer,
    },
  };
}

export type LessonLayout = ReturnType<typeof useLessonLayout>;

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import type { ScreenProps } from '@/app/navigation/routes';
import { ReportSheet } from '@/components/chat/report-sheet';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useLanguage } from '@/hooks/use-store';
import { useTranscriptQuery } from '@/lib/api/dashboard';
import { notesOn } from '@/lib/conversation';
import type { TutorMessage } from '@/shared/contracts/tutor';
import { TranscriptMessage } from './transcript-message';

/** Room for the question that led up to the message. */
const LEAD_IN = 220;

export function TranscriptScreen({ route: { params } }: ScreenProps<'Transcript'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const transcript = useTranscriptQuery(params.sessionId);
  const [reported, setReported] = useState<TutorMessage>();
  const page = useRef<ScrollView>(null);
  const bringIntoView = ({ nativeEvent }: LayoutChangeEvent) =>
    page.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - LEAD_IN), animated: false });
  return (
    <Screen
      scrollRef={page}
      header={
        <Header
          title={transcript.currentData?.title ?? t('parent.transcript.title')}
          detail={t('parent.transcript.aiNotice')}
        />
      }
    >
      <QueryView query={transcript} skeleton={['card', 'line', 'row', 'line', 'card']}>
        {({ messages, scene }) =>
          messages.map((message, index) => (
            <View key={message.id} onLayout={message.id === params.messageId ? bringIntoView : undefined}>
              <TranscriptMessage
                message={message}
                opensTurn={messages[index - 1]?.role !== message.role}
                partner={scene?.partner}
                chinese={language === 'zh' ? notesOn(message, { messages, scene })?.chinese : undefined}
                onReport={() => setReported(message)}
              />
            </View>
          ))
        }
      </QueryView>
      {reported && (
        <ReportSheet sessionId={params.sessionId} message={reported} onClose={() => setReported(undefined)} />
      )}
    </Screen>
  );
}

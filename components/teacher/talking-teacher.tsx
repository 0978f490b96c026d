import type { ComponentProps } from 'react';
import { useNowSaying } from '@/hooks/use-voice';
import { TeacherBadge } from './teacher';

/** Moves her mouth while this text is being played. */
export function TalkingTeacher({ text, ...badge }: { text: string } & ComponentProps<typeof TeacherBadge>) {
  return <TeacherBadge {...badge} speaking={useNowSaying() === text} />;
}

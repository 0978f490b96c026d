import type { ComponentProps } from 'react';
import { ConfirmSheet } from '@/components/ui/sheet';
import { useOnceFor } from '@/hooks/use-once-for';
import { useReadToYoungChild } from '@/hooks/use-voice';

/** Reads its question out to a child who may not read yet. */
export function ChildConfirmSheet(props: ComponentProps<typeof ConfirmSheet>) {
  const readOut = useReadToYoungChild();
  useOnceFor(props.title, () => readOut(`${props.title}\n${props.text}`));
  return <ConfirmSheet {...props} />;
}

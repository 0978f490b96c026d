import { useState } from 'react';
import { ParentGate } from '@/components/parent-gate';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorCallout } from '@/components/ui/tinted';
import { useChild } from '@/hooks/use-child';
import { useSetSchoolPlaceMutation } from '@/lib/api/courses';
import type { SchoolPlace } from '@/shared/contracts/courses';

interface SchoolPlaceButtonProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon'> {
  courseId: string;
  place: SchoolPlace;
  onSet?: () => void;
}

/** Says how far the class has got at school, once a parent has passed the gate. */
export function SchoolPlaceButton({ courseId, place, onSet, ...button }: SchoolPlaceButtonProps) {
  const childId = useChild().id;
  const [isAtGate, setIsAtGate] = useState(false);
  const [setSchoolPlace, { isLoading, error }] = useSetSchoolPlaceMutation();

  async function apply() {
    setIsAtGate(false);
    const result = await setSchoolPlace({ childId, courseId, place });
    if (!result.error) onSet?.();
  }

  if (isAtGate) return <ParentGate onPassed={apply} />;
  return (
    <>
      <ErrorCallout error={error} />
      <Button {...button} busy={isLoading} onPress={() => setIsAtGate(true)} />
    </>
  );
}

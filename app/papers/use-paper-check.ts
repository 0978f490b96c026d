import { useRef, useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useChild } from '@/hooks/use-child';
import { useOnceFor } from '@/hooks/use-once-for';
import { useOpen } from '@/hooks/use-open';
import { useAppDispatch } from '@/hooks/use-store';
import { attachFile } from '@/lib/api/attach-file';
import { paperReceived, useSendPaperMutation } from '@/lib/api/papers';
import type { Photo } from '@/lib/photos/photo';
import { randomUUID } from '@/lib/uuid';
import { LIMITS } from '@/shared/limits';
import { fromCamera, fromGallery, fromInterruptedPicker, readyToSend, type Refusal } from './pick-photos';

interface Page extends Photo {
  /** Degrees clockwise. The server turns the photo itself. */
  turn: number;
}

/** Another try with the same pages is the same sending. */
interface Sending {
  id: string;
  pages: Page[];
}

async function formOf(childId: string, { id, pages }: Sending): Promise<FormData> {
  const form = new FormData();
  form.append('childId', childId);
  form.append('sendingId', id);
  form.append('turns', pages.map(({ turn }) => turn).join());
  for (const { uri, mimeType: type = '' } of pages)
    await attachFile(form, 'images', { uri, type, name: type.replace('/', '.') });
  return form;
}

export function usePaperCheck() {
  const childId = useChild().id;
  const dispatch = useAppDispatch();
  const open = useOpen();
  const [sendPaper] = useSendPaperMutation();
  const [pages, setPages] = useState<Page[]>([]);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [isPreparing, setIsPreparing] = useState(false);
  const [sentShare, setSentShare] = useState(0);
  const sending = useRef<Sending>(null);
  const { attempt, isBusy: isSending, error, clearError } = useAttempt();

  async function add(picking: Promise<Photo[] | Refusal>) {
    const picked = await picking;
    clearError();
    if (typeof picked === 'string') return setRefusal(picked);
    setRefusal(null);
    setIsPreparing(true);
    let room = LIMITS.paperPages - pages.length;
    for (const photo of picked) {
      const ready = room > 0 ? await readyToSend(photo) : 'tooManyPages';
      if (typeof ready === 'string') setRefusal(ready);
      else {
        setPages((earlier) => [...earlier, { ...ready, turn: 0 }]);
        room--;
      }
    }
    setIsPreparing(false);
  }

  async function send(chosen: Page[]) {
    setPages(chosen);
    setRefusal(null);
    setSentShare(0);
    if (sending.current?.pages !== chosen) sending.current = { id: randomUUID(), pages: chosen };
    const form = await formOf(childId, sending.current);
    const paper = await sendPaper({ form, onUploadProgress: ({ progress = 0 }) => setSentShare(progress) }).unwrap();
    dispatch(paperReceived(paper));
    setPages([]);
    open({ name: 'Report', params: { paperId: paper.id } });
  }

  useOnceFor(childId, () => add(fromInterruptedPicker()));

  return {
    pages,
    refusal,
    error,
    isPreparing,
    isSending,
    sentShare,
    openCamera: () => add(fromCamera()),
    openGallery: () => add(fromGallery(LIMITS.paperPages - pages.length)),
    turn: (turned: Page) =>
      setPages(pages.map((page) => (page === turned ? { ...page, turn: (page.turn + 90) % 360 } : page))),
    remove(removed: Page) {
      setPages(pages.filter((page) => page !== removed));
      setRefusal(null);
      clearError();
    },
    send: () => attempt(() => send(pages)),
    sendSample: (load: () => Promise<Photo>) => attempt(async () => send([{ ...(await load()), turn: 0 }])),
  };
}

export type PaperCheck = ReturnType<typeof usePaperCheck>;

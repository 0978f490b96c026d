import type { Settings } from '@/server/settings';
import { createFileStore, type FileStore } from './file-store';
import { createLanguageModel, type LanguageModel } from './language-model';
import { createMailer, type Mailer } from './mail';
import { createSmsSender, type SmsSender } from './sms';
import { createTranscriber, type Transcriber } from './transcriber';
import { createVoice, type Voice } from './voice';

/** Every outside service. One that the operator may leave out is null when it has no settings. */
export interface Adapters {
  mailer: Mailer;
  sms: SmsSender | null;
  files: FileStore;
  model: LanguageModel;
  transcriber: Transcriber | null;
  voice: Voice | null;
}

export async function createAdapters(settings: Settings): Promise<Adapters> {
  const { TRANSCRIBER_BASE_URL, VOICE_BASE_URL } = settings;
  return {
    mailer: createMailer(settings),
    sms: createSmsSender(settings),
    files: await createFileStore(settings),
    model: createLanguageModel(settings),
    transcriber: TRANSCRIBER_BASE_URL ? createTranscriber({ ...settings, TRANSCRIBER_BASE_URL }) : null,
    voice: VOICE_BASE_URL ? createVoice({ ...settings, VOICE_BASE_URL }) : null,
  };
}

import type { Deliver } from '@/dev/outbox';
import type { Environment } from '@/server/settings';
import { startMailServer } from './mail';
import { startModel } from './model';
import { startPaperReader } from './paper-reader';
import { startSmsGateway } from './sms';
import { startTranscriber } from './transcriber';

/** Null where the real service has its settings. */
export async function startStandIns(given: Environment, deliver: Deliver) {
  return {
    mail: given.SMTP_HOST ? null : await startMailServer(deliver),
    sms: given.SMS_URL ? null : await startSmsGateway(deliver),
    model: given.MODEL_BASE_URL ? null : await startModel(),
    transcriber: given.TRANSCRIBER_BASE_URL ? null : await startTranscriber(),
    paperReader: await startPaperReader(given),
  };
}

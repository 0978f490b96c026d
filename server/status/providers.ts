import type { Settings } from '@/server/settings';
import type { SignInOptions } from '@/shared/contracts/auth';

const hostOf = (address: string) => new URL(address).hostname;

/** Whoever receives a child's words or voice is always named to the guardian, if only by their address. */
export function providerNames(settings: Settings): SignInOptions['providers'] {
  const speechAddress = settings.TRANSCRIBER_BASE_URL ?? settings.VOICE_BASE_URL;
  return {
    model: settings.MODEL_PROVIDER ?? hostOf(settings.MODEL_BASE_URL),
    speech: speechAddress ? (settings.SPEECH_PROVIDER ?? hostOf(speechAddress)) : null,
  };
}

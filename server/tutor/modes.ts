import { ApiError } from '@/server/http/api-error';
import type { TutorMode } from '@/shared/enums';
import { mathsMode } from './maths/mode';
import type { Mode } from './mode';

const MODES: Partial<Record<TutorMode, Mode>> = { mathsLesson: mathsMode };

export function modeNamed(name: TutorMode): Mode {
  const mode = MODES[name];
  if (!mode) throw new ApiError('badRequest', `This server does not offer the mode "${name}".`);
  return mode;
}

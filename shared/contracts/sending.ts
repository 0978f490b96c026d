import { z } from 'zod';

/** Made up by the phone, so that a request sent again after its reply was lost makes nothing twice. */
export const SendingId = z.uuid().optional();

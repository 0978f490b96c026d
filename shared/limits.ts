/** Fixed limits on input, checked by the phone and the server alike. Rate and daily limits are settings. */
export const LIMITS = {
  jsonBytes: 64 * 1024,
  identifierLength: 254,
  codeLength: 6,
  codeMinutes: 10,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  activationCodeLength: 64,
  nicknameLength: 20,
  childrenPerAccount: 8,
  bookPages: 200,
  dialogueTurns: 12,
  messageLength: 300,
  answerLength: 120,
  practicePoints: 8,
  recordingSeconds: 30,
  recordingBytes: 5 * 2 ** 20,
  paperPages: 4,
  pageBytes: 10 * 2 ** 20,
  pagePixels: 64_000_000,
  /** A page is shrunk to this many pixels on its longer side, since larger photos read no better. */
  pageSide: 2400,
  paperSeconds: 120,
  questionLength: 400,
  /** The most Mistake Book entries in one printout. Paper Check recognises as many in a photo. */
  printedMistakes: 500,
} as const;

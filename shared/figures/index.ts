export type Figure = { kind: string };

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const FOLDER = path.resolve('shared/contracts');

export type ContractNames = Map<unknown, string>;

/** Each contract goes by the name that it is exported under. */
export async function contractNames(): Promise<ContractNames> {
  const modules: object[] = await Promise.all(readdirSync(FOLDER).map((file) => import(path.join(FOLDER, file))));
  const exported = modules.flatMap((module) => Object.entries(module));
  return new Map(exported.filter(([, value]) => value instanceof z.ZodType).map(([name, schema]) => [schema, name]));
}

export function nameOf(schema: unknown, names: ContractNames): string | undefined {
  const element = schema instanceof z.ZodArray ? names.get(schema.element) : undefined;
  return element ? `${element}[]` : names.get(schema);
}

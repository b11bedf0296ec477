import * as v from 'valibot';

/** The value that `text` holds as JSON, or undefined where it is missing, not JSON or not of the schema. */
export function decode<T>(schema: v.GenericSchema<unknown, T>, text: string | undefined): T | undefined {
  if (text === undefined) return undefined;
  try {
    return v.parse(schema, JSON.parse(text), { abortEarly: true });
  } catch {
    return undefined;
  }
}

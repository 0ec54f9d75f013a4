import { readFile } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import { kebabCase } from 'es-toolkit';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';

const FRONT_MATTER_PATTERN = /^\s*---\s*?\n(?<fields>.*?)\n---\s*?\n(?<body>.*)$/s;

/**
 * Reads one item from a YAML or JSON file, or from Markdown with YAML front matter.
 * The id defaults to the file's name.
 */
export async function readItemFile(path: string): Promise<Record<string, unknown>> {
  const { name, ext } = parsePath(path);
  const text = new TextDecoder().decode(await readFile(path));
  const isMarkdown = /^\.(md|markdown)$/i.test(ext);
  const parts = isMarkdown ? FRONT_MATTER_PATTERN.exec(text)?.groups : { fields: text };
  if (!parts) throw new Error('Expected front matter, between two lines of "---", at the start');

  const fields = z
    .record(z.string(), z.unknown())
    .safeParse(parseYaml((parts.fields ?? '').trimEnd()));
  if (!fields.success) throw new Error('Expected lines of the form "field: value"');
  return { id: kebabCase(name), ...('body' in parts && { body: parts.body }), ...fields.data };
}

import { readFileSync } from 'node:fs';
import ts from 'typescript';

const SUBSTITUTION = '*';
const KEY_TEMPLATE = /^\w+\.[\w.*]+$/;

/** The strings under `node`, with `SUBSTITUTION` for each `${…}` of a template. */
function listStrings(node: ts.Node): string[] {
  const strings: string[] = [];
  if (ts.isStringLiteralLike(node)) {
    strings.push(node.text);
  }
  if (ts.isTemplateExpression(node)) {
    const tails = node.templateSpans.map(span => span.literal.text);
    strings.push([node.head.text, ...tails].join(SUBSTITUTION));
  }
  node.forEachChild(child => {
    strings.push(...listStrings(child));
  });
  return strings;
}

function parseFile(path: string): ts.SourceFile {
  const source = readFileSync(path, 'utf8');
  return ts.createSourceFile(path, source, ts.ScriptTarget.Latest);
}

/** A substitution matches within one segment of a key, never across a dot. */
function compileKeyTemplate(template: string): RegExp {
  const pattern = template
    .replaceAll('.', '\\.')
    .replaceAll(SUBSTITUTION, '[^.]+');
  return new RegExp(`^${pattern}$`);
}

/** The dotted strings and templates in the source under `directories`. */
export function listKeyTemplates(directories: string[]): string[] {
  const strings = directories
    .flatMap(directory => ts.sys.readDirectory(directory, ['.ts', '.tsx']))
    .flatMap(path => listStrings(parseFile(path)));
  return [...new Set(strings)].filter(text => KEY_TEMPLATE.test(text));
}

export function findUnusedKeys(keys: string[], templates: string[]): string[] {
  const patterns = templates.map(compileKeyTemplate);
  return keys.filter(key => !patterns.some(pattern => pattern.test(key)));
}

export function findUnmatchedTemplates(
  keys: string[],
  templates: string[],
): string[] {
  return templates.filter(template => {
    const pattern = compileKeyTemplate(template);
    return !keys.some(key => pattern.test(key));
  });
}

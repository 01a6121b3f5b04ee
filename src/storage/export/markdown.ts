const INLINE_SYNTAX = /[\\`*_[\]<>#|~&$]/g;
/** List markers, heading underlines and table delimiters. */
const BLOCK_SYNTAX = /^[-+=:]/;
const ORDERED_LIST_MARKER = /^(\d+)([.)])(?=\s|$)/;
const HARD_LINE_BREAK = '  \n';

function escapeLine(line: string): string {
  // Indentation would start a code block, or hide a block marker from the patterns.
  const indentation = '&nbsp;'.repeat(line.length - line.trimStart().length);
  const text = line
    .trim()
    .replace(INLINE_SYNTAX, '\\$&')
    .replace(BLOCK_SYNTAX, '\\$&')
    .replace(ORDERED_LIST_MARKER, '$1\\$2');
  return text && indentation + text;
}

/** Markdown that renders as `text` itself, with its paragraphs and line breaks. */
export function escapeMarkdown(text: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map(escapeLine)
    .join('\n')
    .trim()
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replaceAll('\n', HARD_LINE_BREAK))
    .join('\n\n');
}

import { parseSourceSegments, type SourceSegment } from '../../../../domain/formulas';

/** Inline syntax of CommonMark, GitHub (`~`, `|`, `$`) and Obsidian (`#tag`, `==`, `%%`). */
const INLINE_SYNTAX = /[\\`*_[\]<>&~|$#]|=(?==)|%(?=%)/g;
/** A bare address would become a link, in which the backslash of an escape is visible. */
const AUTOLINK_PREFIX = /(?=:\/\/)|www(?=\.)/gi;
/** The text before the punctuation that starts a list, a rule, an underline or a table. */
const BLOCK_PREFIX = /^(?:\d+(?=[.)](?:\s|$))|(?=[-+=:]))/gm;
const INDENTATION = /^[ \t]+/gm;
const SINGLE_LINE_BREAK = /(.)(?=\n.)/g;
/** Starts an HTML tag or a link in a renderer that does not support formulas. */
const MARKUP_IN_TEX = /<(?=[a-z/!?])|\](?=\()/gi;

/** Escapes text that continues a line, such as a name, so that it renders as typed. */
export function escapeMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(AUTOLINK_PREFIX, '$&\\');
}

/** Converts text to Markdown that renders as typed, with its formulas as TeX in dollar signs. */
export function convertToMarkdown(text: string): string {
  return parseSourceSegments(text.replace(/\r\n?/g, '\n'))
    .map((segment) =>
      segment.type === 'formula' ? formatFormula(segment) : escapeMarkdown(segment.source),
    )
    .join('')
    .replace(BLOCK_PREFIX, '$&\\')
    .replace(INDENTATION, (indentation) => '&nbsp;'.repeat(indentation.length))
    .replace(SINGLE_LINE_BREAK, '$1  ');
}

/** Changes only whitespace, which TeX ignores. */
function formatFormula({ value, isDisplay }: SourceSegment): string {
  const delimiter = isDisplay ? '$$' : '$';
  return delimiter + value.replace(/\s+/g, ' ').replace(MARKUP_IN_TEX, '$& ') + delimiter;
}

export interface InstructionPart {
  text: string;
  isDialable: boolean;
}

const NUMBER_FORMS = [
  /\+\d(?:[ .-]?\(?\d(?:\)(?=[ -]?\d))?){6,15}/, // +1 (212) 555-0199
  /0\d{1,4}(?:[ /-]\d{2,8}){1,4}/, // 044 555 01 23
  /(?:\d{3}-){1,2}\d{4}/, // 555-0123
  /\d{3,15}/, // 4410
];
// The context excludes digits that belong to a word, a decimal, a time, a date or an identifier.
const PRECEDING_CONTEXT = /^|[a-z]\.|[\s(:,，：、\u3040-\u9fff]/;
const FOLLOWING_CONTEXT = /(?![\w°%/-]|[.,:]\d)/;
const NUMBER_PATTERN = new RegExp(
  `(${PRECEDING_CONTEXT.source})(${NUMBER_FORMS.map(form => form.source).join('|')})${FOLLOWING_CONTEXT.source}`,
  'g',
);
const UNIT_PATTERN =
  /^ ?(°|%|(k?Pa|m?bar|ppm|rpm|k?[VW]|m?A|Hz|mm|cm|m|ml|l|kg|s|min|h)(?![a-zà-ÿ]))/;

/** Splits an instruction into plain text and the telephone numbers in it. */
export function splitInstruction(instruction: string): InstructionPart[] {
  const parts: InstructionPart[] = [];
  let offset = 0;
  for (const match of instruction.matchAll(NUMBER_PATTERN)) {
    const [, prefix = '', number = ''] = match;
    const startOffset = (match.index ?? 0) + prefix.length;
    const endOffset = startOffset + number.length;
    if (UNIT_PATTERN.test(instruction.slice(endOffset))) continue;
    parts.push({ text: instruction.slice(offset, startOffset), isDialable: false });
    parts.push({ text: number, isDialable: true });
    offset = endOffset;
  }
  parts.push({ text: instruction.slice(offset), isDialable: false });
  return parts.filter(part => part.text !== '');
}

export interface InstructionPart {
  text: string;
  isDialable: boolean;
}

/**
 * An international number, a grouped number with a leading zero, or 3 to 15 plain digits. A number
 * that belongs to a word, a decimal, a time, a date or an identifier is not one.
 */
const NUMBER_PATTERN =
  /(^|[\s(:,，：、\u3040-\u9fff])(\+\d(?:[ .-]?\(?\d\)?){6,15}|0\d{1,4}(?:[ /]\d{2,8}){1,4}|\d{3,15})(?![\w°%/-]|[.,:]\d)/g;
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

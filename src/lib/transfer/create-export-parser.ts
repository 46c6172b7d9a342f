import { JSONParser, TokenType } from "@streamparser/json";

const MAX_NESTING_DEPTH = 64;
// Unbuffered, the parser decodes a string in pieces and drops each U+FEFF as a byte order mark.
const STRING_BUFFER_BYTES = 64 * 1024;

export interface ExportVisitor {
  /** Called for each top-level property. For an array or an object, `value` is "[" or "{". */
  onProperty?: (name: unknown, value: unknown) => void;
  /** Called for each child of a top-level array or object. `key` is its index or its name. */
  onItem: (propertyName: unknown, key: unknown, value: unknown) => void;
}

/** Returns a streaming parser that holds one item in memory at a time. */
export function createExportParser({ onProperty, onItem }: ExportVisitor): JSONParser {
  const parser = new JSONParser({
    paths: ["$.*.*"],
    keepStack: false,
    stringBufferSize: STRING_BUFFER_BYTES,
  });
  parser.onValue = ({ stack, key, value }) => onItem(stack[1]?.key, key, value);

  // Top-level properties are read from tokens, because the path "$.*" would retain whole arrays.
  let depth = 0;
  let propertyName: unknown;
  let previousToken: TokenType | undefined;
  parser.onToken = ({ token, value }) => {
    if (depth === 1 && previousToken === TokenType.COLON) {
      onProperty?.(propertyName, value);
    } else if (depth === 1 && token === TokenType.STRING) {
      propertyName = value;
    }
    previousToken = token;

    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
      depth += 1;
    } else if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) {
      depth -= 1;
    }
    if (depth > MAX_NESTING_DEPTH) {
      throw new RangeError(`nesting depth must be at most ${MAX_NESTING_DEPTH}`);
    }
  };
  return parser;
}

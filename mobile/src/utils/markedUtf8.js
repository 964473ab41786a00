/** UTF-8 with exactly one BOM, so that neither Excel nor the server has to guess the encoding. */
export const markedUtf8 = (text) => new TextEncoder().encode(text.replace(/^\uFEFF?/, '\uFEFF'));

export const MAX_IMPORT_FILE_BYTES = 2_000_000;
export const MAX_IMPORT_ROW_COUNT = 500;

/** The decompressed size of all XML parts of a workbook. */
export const MAX_WORKBOOK_XML_BYTES = 4_000_000;

/** In delimited text, blank rows included. Only blank rows may follow. */
export const MAX_PARSED_ROW_COUNT = 5_000;

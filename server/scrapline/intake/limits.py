MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 100
# 10,000 rows of 30 columns take about 15 MB of XML.
MAX_EXPANDED_BYTES = 30 * 1024 * 1024
# The address space of the process that reads a workbook. One of MAX_EXPANDED_BYTES needs about half of it.
MAX_READER_MEMORY_BYTES = 256 * 1024 * 1024
# Only this many leading non-empty rows are searched for the header.
HEADER_SEARCH_ROW_COUNT = 20
# A reader stops at this many non-empty rows, because they exceed MAX_ROW_COUNT below any header.
MAX_READ_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1
MAX_OWNER_COUNT = 100
# Longer than any field, so that the user can shorten a cell that is too long.
MAX_CORRECTION_LENGTH = 4000
# The preview shows this much of a header, a sample cell or the name in a row that is not imported.
MAX_QUOTED_LENGTH = 40

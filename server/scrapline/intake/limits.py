MAX_FILE_BYTES = 5 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 100
# 10,000 rows of 30 columns take about 15 MB of XML.
MAX_EXPANDED_BYTES = 30 * 1024 * 1024
# Only this many leading non-empty rows are searched for the header.
HEADER_SEARCH_ROW_COUNT = 20
MAX_OWNER_COUNT = 100

MAX_FILE_BYTES = 50 * 1024 * 1024
MAX_PDF_BYTES = 10 * 1024 * 1024
MAX_VIDEO_SECONDS = 60
MAX_PHOTO_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 320
# This limit bounds the memory that decoding one image or video frame can take.
MAX_DECODED_PIXELS = 16_000_000
# Resizing takes memory for each row and column too. This is the largest edge of a JPEG.
MAX_DECODED_EDGE_PIXELS = 65_500

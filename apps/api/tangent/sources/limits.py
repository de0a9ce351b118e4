"""Size limits of imports, in bytes."""

MEGABYTE = 2**20

# An audio or video file, uploaded or downloaded.
MAX_MEDIA_BYTES = 1000 * MEGABYTE
# A feed, transcript, chapter list, book or article, uploaded or downloaded.
MAX_DOCUMENT_BYTES = 50 * MEGABYTE
# The sum of the uncompressed sizes of an EPUB's entries.
MAX_UNPACKED_EPUB_BYTES = 200 * MEGABYTE

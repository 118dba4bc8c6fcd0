"""Limits of the wire contract. Those that an operator may change are in `settings`."""

KIB = 1024
MIB = 1024 * KIB

NONCE_BYTES = 24
MAX_CIPHERTEXT_BYTES = 64 * KIB
MAX_VOTE_IDS_PER_RECEIPT = 256
MAX_EVENTS_PER_BATCH = 500
MAX_VOTE_IDS_PER_QUERY = 1024
MAX_ICON_BYTES = 512 * KIB
MAX_FIELDS_PER_OBJECT = 16

# Applies to an HTTP request body and to a socket message alike.
MAX_REQUEST_BYTES = 1 * MIB

MAX_EVENTS_PER_PAGE = 500
MAX_PAGE_BYTES = 512 * KIB

MAX_SOCKET_QUEUE_BYTES = 4 * MIB
SUBSCRIBE_TIMEOUT_SECONDS = 10

# Number.MAX_SAFE_INTEGER, since the clients parse JSON numbers as doubles.
MAX_JSON_INTEGER = 2**53 - 1

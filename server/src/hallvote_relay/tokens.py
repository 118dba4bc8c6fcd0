"""Relay tokens. A group's id is derived from its token, so the server stores no secret."""

import hashlib
import re
from uuid import UUID

from hallvote_relay.errors import ErrorCode, RelayError

TOKEN_PATTERN = re.compile("[0-9a-f]{64}")


def derive_group_id(token: bytes) -> UUID:
    """Return the first 16 bytes of SHA-256(`token`) as a version 8 UUID."""
    id_bytes = bytearray(hashlib.sha256(token).digest()[:16])
    id_bytes[6] = id_bytes[6] & 0x0F | 0x80
    id_bytes[8] = id_bytes[8] & 0x3F | 0x80
    return UUID(bytes=bytes(id_bytes))


def check_relay_token(group_id: UUID, token: str) -> None:
    if not TOKEN_PATTERN.fullmatch(token):
        raise RelayError(ErrorCode.UNAUTHORIZED, "token: expected 64 lower-case hex characters")
    if derive_group_id(bytes.fromhex(token)) != group_id:
        raise RelayError(ErrorCode.UNAUTHORIZED, "token: does not belong to groupId")

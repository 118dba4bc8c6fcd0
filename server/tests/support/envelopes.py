"""Envelopes with random bytes in place of ciphertext, which the relay cannot tell apart."""

import base64
import os
from typing import Any
from uuid import uuid4

Json = dict[str, Any]

CONTROL_TYPES = [
    "group.update",
    "admin.add",
    "credential.update",
    "poll.upsert",
    "poll.state",
    "poll.result",
]
ADMIN_TYPES = [*CONTROL_TYPES, "vote"]
VOTE_CIPHERTEXT_BYTES = 150


def create_id() -> str:
    return str(uuid4())


def create_base64(byte_count: int) -> str:
    return base64.b64encode(os.urandom(byte_count)).decode()


def create_envelope(event_type: str = "vote", **overrides: object) -> Json:
    return {
        "v": 1,
        "id": create_id(),
        "type": event_type,
        "nonce": create_base64(24),
        "ciphertext": create_base64(VOTE_CIPHERTEXT_BYTES),
        **overrides,
    }


def create_votes(count: int, ciphertext_bytes: int = VOTE_CIPHERTEXT_BYTES) -> list[Json]:
    return [create_envelope(ciphertext=create_base64(ciphertext_bytes)) for _ in range(count)]


def create_receipt(*vote_ids: str) -> Json:
    return create_envelope("vote.receipt", voteIds=list(vote_ids))

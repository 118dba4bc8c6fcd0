"""Follows "Verifying an export" in docs/protocol.md. A failed check raises AssertionError."""

import unicodedata
from collections import Counter, defaultdict
from hashlib import sha256
from uuid import UUID

import msgpack
from nacl.exceptions import BadSignatureError
from nacl.signing import VerifyKey

GRACE_PERIOD_MS = 5_000
MAX_RESULT_WRITE_IN_COUNT = 20
VOIDED_PREFIX_BYTES = 6


def is_signature_valid(public_key, message, signature):
    try:
        VerifyKey(bytes.fromhex(public_key)).verify(message, bytes.fromhex(signature))
    except BadSignatureError:
        return False
    return True


def compute_poll_id(payload):
    digest = bytearray(sha256(payload).digest()[:16])
    digest[6] = digest[6] & 0x0F | 0x80
    digest[8] = digest[8] & 0x3F | 0x80
    return bytes(digest)


def read_signed_polls(group, admin_events):
    """Returns the decoded payloads of each poll's events, by binary poll id."""
    admin_keys = {group["creatorKey"]}
    polls = defaultdict(dict)
    for event in admin_events:
        payload = bytes.fromhex(event["payload"])
        message = f"hallvote/v1/{event['type']}\n{group['id']}\n".encode() + payload
        assert is_signature_valid(event["pubKey"], message, event["sig"]), "admin event signature"
        assert event["pubKey"] in admin_keys, "admin event author"
        match event["type"], msgpack.unpackb(payload):
            case "admin.add", [admin_key, _]:
                admin_keys.add(admin_key.hex())
            case "poll.upsert", definition:
                polls[compute_poll_id(payload)]["definition"] = definition
            case "poll.state", [poll_id, status, timestamp]:
                polls[poll_id].setdefault(status, timestamp)
            case "poll.result", [poll_id, closed_at, _, tally, votes_hash]:
                polls[poll_id].update(closed=closed_at, tally=tally, votes_hash=votes_hash)
    return polls


def verify_credential(group_id, vote, policy):
    assert (policy is None) == (vote["credentialSig"] is None), "credential presence"
    if policy is None:
        return
    _, issuer_keys, voided = policy
    message = f"hallvote/v1/credential\n{group_id}\n{vote['pubKey']}".encode()
    assert any(
        is_signature_valid(key.hex(), message, vote["credentialSig"]) for key in issuer_keys
    ), "credential signature"
    voided_prefixes = tuple(voided.hex(" ", VOIDED_PREFIX_BYTES).split())
    assert not vote["pubKey"].startswith(voided_prefixes), "voided credential"


def verify_vote(group_id, vote, signed_poll):
    fields = [group_id, *(str(vote[name]) for name in ("pollId", "seq", "ts", "kind", "value"))]
    message = "\n".join(["hallvote/v1/vote", *fields]).encode()
    assert is_signature_valid(vote["pubKey"], message, vote["sig"]), "vote signature"
    voter_hash = sha256(UUID(group_id).bytes + bytes.fromhex(vote["pubKey"])).hexdigest()
    assert vote["voterHash"] == voter_hash, "voterHash"

    _, _, labels, allow_write_in, allow_abstain, *_, policy = signed_poll["definition"]
    is_option = vote["value"] in {f"option-{index + 1}" for index in range(len(labels))}
    is_allowed = {"option": is_option, "writein": allow_write_in, "abstain": allow_abstain}
    assert is_allowed[vote["kind"]], "choice"
    verify_credential(group_id, vote, policy)

    is_in_time = vote["ts"] <= signed_poll.get("closed", vote["ts"]) + GRACE_PERIOD_MS
    if vote["status"] == "counted":
        assert is_in_time, "counted status"
    else:
        assert not is_in_time or "tally" in signed_poll, "late status"


def sort_by_count(counts):
    return sorted(counts, key=lambda entry: (-entry[1], entry[0].encode("utf-16-be")))


def count_write_ins(texts):
    groups = defaultdict(Counter)
    for text in texts:
        key = " ".join(unicodedata.normalize("NFKC", text).split()).lower().upper().lower()
        groups[key][" ".join(text.split())] += 1
    return sort_by_count(
        [sort_by_count(spellings.items())[0][0], spellings.total()] for spellings in groups.values()
    )


def verify_counts(poll, counted_votes, signed_poll):
    assert len({vote["pubKey"] for vote in counted_votes}) == len(counted_votes), "duplicate voter"
    _, title, labels, *_ = signed_poll["definition"]
    values = defaultdict(list)
    for vote in counted_votes:
        values[vote["kind"]].append(vote["value"])
    option_counts = [values["option"].count(f"option-{index + 1}") for index in range(len(labels))]
    write_ins = count_write_ins(values["writein"])

    if "tally" in signed_poll:
        signatures = sorted(bytes.fromhex(vote["sig"]) for vote in counted_votes)
        assert sha256(b"".join(signatures)).digest() == signed_poll["votes_hash"], "votesHash"
        listed_write_ins = write_ins[:MAX_RESULT_WRITE_IN_COUNT]
        tally = [option_counts, listed_write_ins, len(values["writein"]), len(values["abstain"])]
        assert tally == signed_poll["tally"], "signed tally"

    assert poll["title"] == title, "title"
    assert [option["label"] for option in poll["options"]] == labels, "option labels"
    assert [option["count"] for option in poll["options"]] == option_counts, "option counts"
    assert [[entry["text"], entry["count"]] for entry in poll["writeIns"]] == write_ins, "writeIns"
    assert poll["abstainCount"] == len(values["abstain"]), "abstainCount"
    assert poll["voterCount"] == len(counted_votes), "voterCount"


def verify_export(export):
    """Returns the number of verified votes."""
    signed_polls = read_signed_polls(export["group"], export["adminEvents"])
    vote_count = 0
    for poll in export["polls"]:
        signed_poll = signed_polls[UUID(poll["id"]).bytes]
        assert {"definition", "open"} <= signed_poll.keys(), "poll opening"
        assert (poll["status"] == "published") == ("tally" in signed_poll), "poll status"
        votes = [vote for vote in export["votes"] if vote["pollId"] == poll["id"]]
        for vote in votes:
            verify_vote(export["group"]["id"], vote, signed_poll)
        verify_counts(poll, [vote for vote in votes if vote["status"] == "counted"], signed_poll)
        vote_count += len(votes)
    return vote_count

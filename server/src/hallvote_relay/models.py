"""The database tables. None holds a token, a key or a client address."""

from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, MetaData, Text, Uuid, func, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

# A literal, because PostgreSQL must match a query's condition to the partial index's.
IS_CONTROL_EVENT = text("type NOT IN ('vote', 'vote.receipt')")


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        int: BigInteger,
        str: Text,
        datetime: DateTime(timezone=True),
    }


class Group(Base):
    """Created by a group's first upload, and kept when its data is deleted."""

    __tablename__ = "groups"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    event_count: Mapped[int] = mapped_column(server_default="0")
    stored_bytes: Mapped[int] = mapped_column(server_default="0")
    is_blocked: Mapped[bool] = mapped_column(server_default="false")
    is_quota_warning_sent: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_upload_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        # Lets a late joiner read a group's polls without scanning its votes.
        Index("ix_events_control", "group_id", "sequence", postgresql_where=IS_CONTROL_EVENT),
    )

    # No foreign key: it would run a trigger for each row, and a group's row is never deleted.
    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    event_id: Mapped[UUID]
    type: Mapped[str]
    nonce: Mapped[bytes]
    ciphertext: Mapped[bytes]
    vote_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    envelope_hash: Mapped[bytes] = mapped_column(unique=True)
    size_bytes: Mapped[int]
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ReceiptVote(Base):
    """Maps each id in `Event.vote_ids` to the sequence number of that receipt."""

    __tablename__ = "receipt_votes"

    group_id: Mapped[UUID] = mapped_column(primary_key=True)
    vote_id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)


class Icon(Base):
    __tablename__ = "icons"

    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id), primary_key=True)
    sha256: Mapped[bytes] = mapped_column(primary_key=True)
    ciphertext: Mapped[bytes]


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]

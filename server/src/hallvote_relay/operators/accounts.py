"""Operator accounts. Email addresses are stored and compared in lower case."""

from argon2 import PasswordHasher
from pydantic import BaseModel, EmailStr, Field
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from hallvote_relay.database import Database
from hallvote_relay.errors import ErrorCode, RelayError
from hallvote_relay.models import Operator

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256

password_hasher = PasswordHasher()


class NewOperator(BaseModel):
    email: EmailStr
    password: str = Field(
        min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False
    )


async def create_operator(database: Database, operator: NewOperator) -> None:
    password_hash = password_hasher.hash(operator.password)
    async with database.begin() as connection:
        result = await connection.execute(
            insert(Operator)
            .values(email=operator.email.lower(), password_hash=password_hash)
            .on_conflict_do_nothing()
        )
    if result.rowcount == 0:
        raise RelayError(ErrorCode.INVALID_REQUEST, f"email: {operator.email} already exists")


async def delete_operator(database: Database, email: str) -> None:
    async with database.begin() as connection:
        result = await connection.execute(delete(Operator).where(Operator.email == email.lower()))
    if result.rowcount == 0:
        raise RelayError(ErrorCode.NOT_FOUND, f"email: no operator {email}")
